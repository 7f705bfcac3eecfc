import type {
  Activity,
  AppNotification,
  Challenge,
  CoachMessage,
  Connections,
  Group,
  HealthRecording,
  Ladder,
  Membership,
  Message,
  Note,
  OpenSession,
  Post,
  PostComment,
  Proposal,
  Thread,
  Tournament,
  User,
  UserSettings,
  YearSummary,
} from '@crosscourt/domain';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Collections that clients can read. A server-only collection is declared by the module that owns it. */
export interface Collections {
  users: CollectionReference<User>;
  activities: CollectionReference<Activity>;
  groups: CollectionReference<Group>;
  memberships: CollectionReference<Membership>;
  posts: CollectionReference<Post>;
  comments: CollectionReference<PostComment>;
  ladders: CollectionReference<Ladder>;
  challenges: CollectionReference<Challenge>;
  tournaments: CollectionReference<Tournament>;
  openSessions: CollectionReference<OpenSession>;
  threads: CollectionReference<Thread>;
  proposals: CollectionReference<Proposal>;
  getMessages: (threadId: string) => CollectionReference<Message>;
  getNotes: (userId: string) => CollectionReference<Note>;
  getNotifications: (userId: string) => CollectionReference<AppNotification>;
  getActivitySummaries: (userId: string) => CollectionReference<YearSummary>;
  getHealthSamples: (userId: string) => CollectionReference<HealthRecording>;
  getCoachMessages: (userId: string) => CollectionReference<CoachMessage>;
  getSettingsRef: (userId: string) => DocumentReference<Partial<UserSettings>>;
  getConnectionsRef: (userId: string) => DocumentReference<Partial<Connections>>;
}

export function getCollection<Data>(firestore: Firestore, path: string): CollectionReference<Data> {
  return firestore.collection(path) as CollectionReference<Data>;
}

export function createCollections(firestore: Firestore): Collections {
  return {
    users: getCollection(firestore, 'users'),
    activities: getCollection(firestore, 'activities'),
    groups: getCollection(firestore, 'groups'),
    memberships: getCollection(firestore, 'memberships'),
    posts: getCollection(firestore, 'posts'),
    comments: getCollection(firestore, 'comments'),
    ladders: getCollection(firestore, 'ladders'),
    challenges: getCollection(firestore, 'challenges'),
    tournaments: getCollection(firestore, 'tournaments'),
    openSessions: getCollection(firestore, 'openSessions'),
    threads: getCollection(firestore, 'threads'),
    proposals: getCollection(firestore, 'proposals'),
    getMessages: (threadId) => getCollection(firestore, `threads/${threadId}/messages`),
    getNotes: (userId) => getCollection(firestore, `users/${userId}/notes`),
    getNotifications: (userId) => getCollection(firestore, `users/${userId}/notifications`),
    getActivitySummaries: (userId) => getCollection(firestore, `users/${userId}/activitySummaries`),
    getHealthSamples: (userId) => getCollection(firestore, `users/${userId}/healthSamples`),
    getCoachMessages: (userId) => getCollection(firestore, `users/${userId}/coachMessages`),
    getSettingsRef: (userId) => firestore.doc(`users/${userId}/private/settings`),
    getConnectionsRef: (userId) => firestore.doc(`users/${userId}/private/connections`),
  };
}
