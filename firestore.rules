rules_version = '2';

// A client writes only its own settings, notes and read flags. Every other write is a server command,
// so no rule below allows it, and a path without a rule is denied altogether.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isTokenAccepted(accountState) {
      return !accountState.get('isDeleted', false)
        && request.auth.token.auth_time >= accountState.get('revokedAtSeconds', 0);
    }

    // An ID token outlives revocation and deletion by up to an hour.
    function isActive() {
      let statePath = /databases/$(database)/documents/accountStates/$(request.auth.uid);
      return isSignedIn() && (!exists(statePath) || isTokenAccepted(get(statePath).data));
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId && isActive();
    }

    function isListedIn(userIds) {
      return isSignedIn() && request.auth.uid in userIds && isActive();
    }

    function getMembershipPath(groupId) {
      return /databases/$(database)/documents/memberships/$(groupId + '_' + request.auth.uid);
    }

    function isGroupMember(groupId) {
      return isActive() && exists(getMembershipPath(groupId));
    }

    function isGroupAdmin(groupId) {
      return isGroupMember(groupId) && get(getMembershipPath(groupId)).data.role == 'admin';
    }

    // Lets the app show "No longer available" for a deleted document.
    function isMissing() {
      return isSignedIn() && resource == null;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalId(value) {
      return value == null || isText(value, 128);
    }

    function isOptionalCoordinate(value, maxDegrees) {
      return value == null || (value is number && math.abs(value) <= maxDegrees);
    }

    function isValidSettings(settings) {
      let categories = ['matches', 'ladders', 'tournaments', 'openPlay', 'messages', 'groups', 'contacts'];
      let mutedCategories = settings.get('mutedCategories', []);
      return settings.keys().hasOnly([
          'homeArea', 'homeLat', 'homeLng', 'distanceUnit', 'mutedCategories', 'isEmailEnabled', 'hasCoachConsent'
        ])
        && isText(settings.get('homeArea', ''), 120)
        && isOptionalCoordinate(settings.get('homeLat', null), 90)
        && isOptionalCoordinate(settings.get('homeLng', null), 180)
        && settings.get('distanceUnit', 'km') in ['km', 'mi']
        && mutedCategories is list && mutedCategories.size() <= categories.size() && mutedCategories.hasOnly(categories)
        && settings.get('isEmailEnabled', true) is bool
        && settings.get('hasCoachConsent', false) is bool;
    }

    // Rules cannot iterate, so the 20 tags of 120 characters are bounded by their total length.
    function isValidNote(note, userId, noteId) {
      return note.keys().hasOnly(['id', 'ownerId', 'title', 'body', 'tags', 'playerId', 'activityId', 'updatedAt'])
        && note.id == noteId
        && note.ownerId == userId
        && isText(note.title, 120)
        && isText(note.body, 20000)
        && note.tags is list && note.tags.size() <= 20 && note.tags.join('').size() <= 2400
        && isOptionalId(note.playerId)
        && isOptionalId(note.activityId)
        && note.updatedAt is int;
    }

    match /users/{userId} {
      allow read: if isSignedIn();

      match /private/settings {
        allow get: if isUser(userId);
        allow create, update: if isUser(userId) && isValidSettings(request.resource.data);
      }

      match /private/connections {
        allow get: if isUser(userId);
      }

      match /notes/{noteId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidNote(request.resource.data, userId, noteId);
      }

      match /notifications/{notificationId} {
        allow read, delete: if isUser(userId);
        allow update: if isUser(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
          && request.resource.data.isRead is bool;
      }

      match /activitySummaries/{year} {
        allow read: if isUser(userId);
      }

      match /healthSamples/{recordingId} {
        allow read: if isUser(userId);
      }

      match /coachMessages/{messageId} {
        allow read, delete: if isUser(userId);
      }
    }

    match /activities/{activityId} {
      allow get: if isMissing()
        || (isSignedIn() && resource.data.type == 'match' && resource.data.status == 'confirmed');
      allow read: if isListedIn(resource.data.participantIds)
        || (resource.data.groupId != null && isGroupAdmin(resource.data.groupId));
    }

    match /groups/{groupId} {
      allow get: if isMissing() || isGroupMember(groupId);
      allow read: if isSignedIn() && resource.data.isListed == true;

      match /removedMembers/{userId} {
        allow read: if isGroupAdmin(groupId);
      }
    }

    // A missing membership is readable by its own user only, or anyone could probe who is in a group.
    match /memberships/{membershipId} {
      allow get: if isMissing() && membershipId.matches('.*_' + request.auth.uid);
      allow read: if isUser(resource.data.userId) || isGroupMember(resource.data.groupId);
    }

    match /posts/{postId} {
      allow get: if isMissing();
      allow read: if isGroupMember(resource.data.groupId);
    }

    match /comments/{commentId} {
      allow read: if isGroupMember(resource.data.groupId);
    }

    match /ladders/{ladderId} {
      allow get: if isMissing();
      allow read: if isListedIn(resource.data.playerIds)
        || isListedIn(resource.data.invitedPlayerIds)
        || isGroupMember(resource.data.groupId);
    }

    match /challenges/{challengeId} {
      allow get: if isMissing();
      allow read: if isListedIn(resource.data.playerIds) || isGroupMember(resource.data.groupId);
    }

    match /tournaments/{tournamentId} {
      function isPublished() {
        return resource.data.state in ['open', 'running', 'finished'];
      }

      allow get: if isMissing() || (isSignedIn() && isPublished());
      allow list: if isPublished() && (
        isListedIn(resource.data.entrants)
        || isListedIn(resource.data.invitedPlayerIds)
        || isGroupMember(resource.data.groupId)
      );
      allow read: if isGroupAdmin(resource.data.groupId);
    }

    match /openSessions/{sessionId} {
      allow read: if isSignedIn();
    }

    match /threads/{threadId} {
      allow read: if isListedIn(resource.data.memberIds) || isListedIn(resource.data.unreadMemberIds);

      match /messages/{messageId} {
        allow read: if isListedIn(get(/databases/$(database)/documents/threads/$(threadId)).data.memberIds);
      }
    }

    match /proposals/{proposalId} {
      allow get: if isMissing();
      allow read: if isListedIn(resource.data.memberIds);
    }
  }
}
