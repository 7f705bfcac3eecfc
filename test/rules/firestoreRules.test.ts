import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  DOCUMENTS,
  getClientFirestore,
  listAllowedUsers,
  MEMBERS,
  NOBODY,
  NOTE,
  OWNER,
  SIGNED_IN,
  writeDocuments,
} from './club';
import { isAllowed } from '../support/rules';

const SETTINGS_PATH = 'users/owner/private/settings';
const NOTE_PATH = 'users/owner/notes/n';
const NOTIFICATION_PATH = 'users/owner/notifications/n';

function getCollectionPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

describe('reading', () => {
  it.each(DOCUMENTS)('limits who can get %s', async (path, _, expectedReaders) => {
    expect(await listAllowedUsers((firestore) => getDoc(doc(firestore, path)))).toEqual(expectedReaders);
  });

  const LISTERS = {
    users: SIGNED_IN,
    openSessions: SIGNED_IN,
    'users/owner/notes': OWNER,
    'users/owner/notifications': OWNER,
    'users/owner/activitySummaries': OWNER,
    'users/owner/healthSamples': OWNER,
    'users/owner/coachMessages': OWNER,
    'threads/t/messages': OWNER,
    'groups/club/removedMembers': ['admin'],
  };

  it.each([...new Set(DOCUMENTS.map(([path]) => getCollectionPath(path)))])(
    'limits who can list all of %s',
    async (path) => {
      expect(await listAllowedUsers((firestore) => getDocs(collection(firestore, path)))).toEqual(
        LISTERS[path] ?? NOBODY,
      );
    },
  );

  it.each([
    ['activities', [['participantIds', 'array-contains', 'owner']], OWNER],
    [
      'activities',
      [
        ['type', '==', 'match'],
        ['status', '==', 'confirmed'],
      ],
      NOBODY,
    ],
    ['posts', [['groupId', '==', 'club']], MEMBERS],
    ['memberships', [['userId', '==', 'owner']], OWNER],
    ['tournaments', [['groupId', '==', 'club']], ['admin']],
    [
      'tournaments',
      [
        ['groupId', '==', 'club'],
        ['state', '==', 'running'],
      ],
      MEMBERS,
    ],
    ['tournaments', [['entrants', 'array-contains', 'owner']], NOBODY],
  ])('limits who can query %s with %j', async (path, filters, expectedReaders) => {
    const constraints = filters.map((filter) => where(...filter));

    expect(
      await listAllowedUsers((firestore) => getDocs(query(collection(firestore, path), ...constraints))),
    ).toEqual(expectedReaders);
  });

  it.each(['notes', 'healthSamples', 'coachMessages', 'messages'])(
    'denies a query across every %s collection',
    async (name) => {
      expect(await listAllowedUsers((firestore) => getDocs(collectionGroup(firestore, name)))).toEqual(
        NOBODY,
      );
    },
  );

  it.each(['activities', 'groups', 'posts', 'ladders', 'challenges', 'tournaments', 'proposals'])(
    'reports a missing document of %s to signed-in players only',
    async (path) => {
      expect(await listAllowedUsers((firestore) => getDoc(doc(firestore, path, 'missing')))).toEqual(
        SIGNED_IN,
      );
    },
  );

  it('reports a missing membership to its own user only', async () => {
    expect(
      await listAllowedUsers((firestore) => getDoc(doc(firestore, 'memberships/club_nonMember'))),
    ).toEqual(['nonMember']);
  });
});

describe('writing', () => {
  const CREATORS = { [NOTE_PATH]: OWNER };
  const UPDATERS = { [SETTINGS_PATH]: OWNER, [NOTE_PATH]: OWNER, [NOTIFICATION_PATH]: OWNER };
  const DELETERS = { [NOTE_PATH]: OWNER, [NOTIFICATION_PATH]: OWNER, 'users/owner/coachMessages/m': OWNER };

  it.each(DOCUMENTS)('limits who can create a document like %s', async (path, data) => {
    const newPath = `${getCollectionPath(path)}/new`;

    expect(
      await listAllowedUsers((firestore) => setDoc(doc(firestore, newPath), { ...data, id: 'new' })),
    ).toEqual(CREATORS[path] ?? NOBODY);
  });

  it.each(DOCUMENTS)('limits who can update %s', async (path, data) => {
    expect(await listAllowedUsers((firestore) => updateDoc(doc(firestore, path), data))).toEqual(
      UPDATERS[path] ?? NOBODY,
    );
  });

  it.each(DOCUMENTS)('limits who can delete %s', async (path, data) => {
    const deleters = await listAllowedUsers((firestore) => deleteDoc(doc(firestore, path)));
    if (deleters.length > 0) await writeDocuments({ [path]: data });

    expect(deleters).toEqual(DELETERS[path] ?? NOBODY);
  });

  it.each([
    ['a rating', 'users/owner', { 'ratings.tennis.rating': 7 }],
    ['a plan on a profile', 'users/owner', { plan: 'pro' }],
    ['a match status', 'activities/pending', { status: 'confirmed' }],
    ['a role on a membership', 'memberships/club_owner', { role: 'admin' }],
    ['a role in the settings', SETTINGS_PATH, { role: 'admin' }],
    ['a plan in the settings', SETTINGS_PATH, { plan: 'pro' }],
    ['a home area of 121 characters', SETTINGS_PATH, { homeArea: 'x'.repeat(121) }],
    ['a latitude of 91', SETTINGS_PATH, { homeLat: 91 }],
    ['a longitude of -181', SETTINGS_PATH, { homeLng: -181 }],
    ['an unknown unit', SETTINGS_PATH, { distanceUnit: 'yd' }],
    ['an unknown notification category', SETTINGS_PATH, { mutedCategories: ['ads'] }],
    ['text as the e-mail switch', SETTINGS_PATH, { isEmailEnabled: 'yes' }],
    ['text as the coach consent', SETTINGS_PATH, { hasCoachConsent: 'yes' }],
    ['a plan in a note', NOTE_PATH, { plan: 'pro' }],
    ['another owner in a note', NOTE_PATH, { ownerId: 'member' }],
    ['another id in a note', NOTE_PATH, { id: 'other' }],
    ['a note title of 121 characters', NOTE_PATH, { title: 'x'.repeat(121) }],
    ['a note body of 20,001 characters', NOTE_PATH, { body: 'x'.repeat(20_001) }],
    ['21 tags', NOTE_PATH, { tags: Array(21).fill('tag') }],
    ['an oversized tag', NOTE_PATH, { tags: ['x'.repeat(2401)] }],
    ['a number as the player of a note', NOTE_PATH, { playerId: 7 }],
    ['a number as the activity of a note', NOTE_PATH, { activityId: 7 }],
    ['text as the time of a note', NOTE_PATH, { updatedAt: 'now' }],
    ['the kind of a notification', NOTIFICATION_PATH, { kind: 'match_confirmed' }],
    ['text as the read flag', NOTIFICATION_PATH, { isRead: 'yes' }],
  ])('lets nobody write %s', async (_, path, changes) => {
    expect(await listAllowedUsers((firestore) => updateDoc(doc(firestore, path), changes))).toEqual(NOBODY);
  });

  it('lets the owner write a note at the size limits in a non-Latin script', async () => {
    const note = { ...NOTE, body: '球'.repeat(20_000), tags: Array(20).fill('球'.repeat(120)) };

    expect(await listAllowedUsers((firestore) => setDoc(doc(firestore, NOTE_PATH), note))).toEqual(OWNER);
  });
});

describe.each([
  ['a token issued before its revocation', { revokedAtSeconds: 100 }, 99],
  ['the token of a deleted account', { isDeleted: true }, 200],
])('%s', (_, accountState, authTimeSeconds) => {
  beforeAll(() => writeDocuments({ 'accountStates/owner': accountState }));

  it.each([NOTE_PATH, 'threads/t/messages/m', 'posts/p'])('cannot read %s', async (path) => {
    expect(await isAllowed(getDoc(doc(getClientFirestore('owner', authTimeSeconds), path)))).toBe(false);
  });

  it('cannot write a note', async () => {
    expect(await isAllowed(setDoc(doc(getClientFirestore('owner', authTimeSeconds), NOTE_PATH), NOTE))).toBe(
      false,
    );
  });
});
