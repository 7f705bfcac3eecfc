import { readFileSync } from 'node:fs';

import { createRulesEnvironment, isAllowed } from '../support/rules';

/** A project of its own keeps these partial documents away from the other tests. */
export const { getClientFirestore, writeDocuments } = createRulesEnvironment(
  'demo-crosscourt-rules',
  readFileSync('firestore.rules', 'utf8'),
);

/** `owner`, `member` and `admin` belong to the group `club`. */
const USER_IDS = {
  owner: 'owner',
  member: 'member',
  admin: 'admin',
  nonMember: 'nonMember',
  signedOut: null,
};

export const NOBODY = [];
export const OWNER = ['owner'];
export const MEMBERS = ['owner', 'member', 'admin'];
export const SIGNED_IN = [...MEMBERS, 'nonMember'];

export const NOTE = {
  id: 'n',
  ownerId: 'owner',
  title: 'Diego',
  body: 'Lob him',
  tags: ['lob'],
  playerId: 'member',
  activityId: null,
  updatedAt: 1,
};

const match = { type: 'match', ownerId: 'owner', participantIds: ['owner', 'opponent'], groupId: null };
const tournament = { groupId: 'club', entrants: ['owner'], invitedPlayerIds: [] };

/** One document of every collection: its path, its data and who may read it. */
export const DOCUMENTS = [
  ['users/owner', { name: 'Maya', ratings: { tennis: { rating: 3.5 } } }, SIGNED_IN],
  ['users/owner/private/settings', { homeLat: 51.47 }, OWNER],
  ['users/owner/private/connections', { contactIds: [] }, OWNER],
  ['users/owner/private/invite', { code: 'ABCD' }, NOBODY],
  ['users/owner/notes/n', NOTE, OWNER],
  ['users/owner/notifications/n', { kind: 'match_logged', isRead: false }, OWNER],
  ['users/owner/activitySummaries/2027', { activities: {} }, OWNER],
  ['users/owner/healthSamples/s', { activityId: 'a' }, OWNER],
  ['users/owner/coachMessages/m', { role: 'assistant', text: 'Lob him' }, OWNER],
  ['users/owner/dailyUsage/coach_question_1', { count: 50 }, NOBODY],
  ['users/owner/photos/profile', { token: 't' }, NOBODY],
  [
    'activities/practice',
    { ...match, type: 'practice', status: 'confirmed', participantIds: ['owner'] },
    OWNER,
  ],
  ['activities/pending', { ...match, status: 'pending' }, OWNER],
  ['activities/disputed-ladder', { ...match, status: 'disputed', groupId: 'club' }, ['owner', 'admin']],
  ['activities/confirmed', { ...match, status: 'confirmed' }, SIGNED_IN],
  ['groups/club', { isListed: false }, MEMBERS],
  ['groups/listed', { isListed: true }, SIGNED_IN],
  ['groups/club/private/invite', { inviteCode: 'ABCD' }, NOBODY],
  ['groups/club/removedMembers/nonMember', { id: 'nonMember' }, ['admin']],
  ['memberships/club_owner', { groupId: 'club', userId: 'owner', role: 'member' }, MEMBERS],
  ['memberships/club_member', { groupId: 'club', userId: 'member', role: 'member' }, MEMBERS],
  ['memberships/club_admin', { groupId: 'club', userId: 'admin', role: 'admin' }, MEMBERS],
  ['posts/p', { groupId: 'club', authorId: 'owner', reactionUserIds: ['member'] }, MEMBERS],
  ['posts/system', { groupId: 'club', authorId: null, kind: 'ranking' }, MEMBERS],
  ['comments/c', { groupId: 'club', authorId: 'owner' }, MEMBERS],
  ['ladders/l', { groupId: 'club', playerIds: ['owner'], invitedPlayerIds: [] }, MEMBERS],
  ['challenges/c', { groupId: 'club', playerIds: ['owner'] }, MEMBERS],
  ['tournaments/running', { ...tournament, state: 'running' }, SIGNED_IN],
  ['tournaments/draft', { ...tournament, state: 'draft' }, ['admin']],
  ['openSessions/s', { creatorId: 'owner', players: ['owner'] }, SIGNED_IN],
  ['threads/t', { memberIds: ['owner'], unreadMemberIds: [] }, OWNER],
  ['threads/t/messages/m', { senderId: 'owner', text: 'Hi' }, OWNER],
  ['proposals/p', { memberIds: ['owner'], state: 'pending' }, OWNER],
  ['accountStates/owner', { revokedAtSeconds: 100 }, NOBODY],
  ['signInCodes/c', { codeHash: 'h' }, NOBODY],
  ['codeRequests/r', { requestTimes: [] }, NOBODY],
  ['inviteCodes/ABCD', { targetId: 'club' }, NOBODY],
  ['groupDepartures/club_owner', { groupId: 'club', userId: 'owner' }, NOBODY],
  ['deletedGroups/g', { id: 'g' }, NOBODY],
  ['reports/r', { reporterId: 'owner' }, NOBODY],
  ['unknownCollection/u', { ownerId: 'owner' }, NOBODY],
  ['users/owner/unknownCollection/u', { plan: 'pro' }, NOBODY],
];

beforeAll(() => writeDocuments(Object.fromEntries(DOCUMENTS)));

/** Sends the request as each kind of user, and returns the kinds for which the rules allow it. */
export async function listAllowedUsers(sendRequest) {
  const results = await Promise.all(
    Object.values(USER_IDS).map((userId) => isAllowed(sendRequest(getClientFirestore(userId)))),
  );
  return Object.keys(USER_IDS).filter((_, index) => results[index]);
}
