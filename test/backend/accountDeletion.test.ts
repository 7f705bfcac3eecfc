import { MINUTE_MS } from '@crosscourt/domain';

import { resumeAccountDeletions } from '../../backend/src/account/resumeAccountDeletions';
import { requestSignInCode } from '../../backend/src/auth/requestSignInCode';
import { calculateHash } from '../../backend/src/auth/signInCodes';
import { createRecordingMailer } from '../fakes/recordingMailer';
import { createLadder, readChallenge, readStandings, sendChallenge } from '../support/ladders';
import { buildPractice, logMatch, playMatch, readActivity } from '../support/matches';
import { proposeMatch, sendMessage } from '../support/messages';
import { createSession, readSession } from '../support/openPlay';
import {
  connectPlayers,
  createGroup,
  createId,
  createPlayer,
  createPlayers,
  createTestContext,
  readDocument,
} from '../support/server';
import { createTournament, readTournament } from '../support/tournaments';

/** Appears in the name of the deleted player and in everything they wrote. */
const MARKER = `zq${createId().slice(0, 8)}`;

async function writePersonalContent(leaver, friend, groupId, sessionId) {
  const { collections } = createTestContext();
  const postId = createId();
  const practice = buildPractice({ location: MARKER });
  const samples = [{ kind: 'calories', value: 400, start: practice.start, end: practice.start + MINUTE_MS }];

  await leaver.runCommand('setPhoto', { jpegBase64: '/9j/4AAQ' });
  await leaver.runCommand('saveActivity', practice);
  await leaver.runCommand('saveHealthRecordings', {
    ...practice,
    recordings: [{ source: MARKER, sourceName: MARKER, samples, heartRate: null }],
  });
  await leaver.runCommand('createPost', {
    postId: createId(),
    groupId,
    text: MARKER,
    links: [],
    isPinned: true,
  });
  await friend.runCommand('createPost', { postId, groupId, text: 'Hello', links: [], isPinned: false });
  await leaver.runCommand('createComment', { commentId: createId(), postId, text: MARKER });
  await proposeMatch(leaver, friend, { place: MARKER });
  await sendMessage(leaver, friend, MARKER);
  await sendMessage(leaver, `session_${sessionId}`, MARKER);
  await collections.getNotes(leaver.id).add({ body: MARKER });
  await collections.getCoachMessages(leaver.id).add({ text: MARKER });
  await requestSignInCode(
    createTestContext({ mailer: createRecordingMailer() }),
    { email: leaver.email },
    createId(),
  );
}

/** Returns the path of every document in the database whose path or content includes one of `needles`. */
async function findDocuments(needles) {
  const { firestore } = createTestContext();
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${firestore.formattedName}/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );

  const documents = (await response.json()).flatMap((result) => result.document ?? []);
  return documents
    .filter((document) => needles.some((needle) => JSON.stringify(document).includes(needle)))
    .map(({ name }) => name);
}

describe('deleting an account that takes part in everything', () => {
  let leaver,
    friend,
    waitingPlayer,
    groupId,
    ladderId,
    challengeId,
    sessionId,
    tournamentId,
    confirmedId,
    pendingId,
    earlierTraces;

  beforeAll(async () => {
    [leaver, [friend, waitingPlayer]] = await Promise.all([createPlayer(`Maya ${MARKER}`), createPlayers(2)]);
    await connectPlayers(leaver, friend);
    groupId = await createGroup(leaver, [friend, waitingPlayer]);
    ladderId = await createLadder(leaver, groupId, [leaver, friend]);
    challengeId = await sendChallenge(ladderId, friend, leaver);
    tournamentId = await createTournament(leaver, groupId, { entries: [leaver, friend], state: 'running' });
    sessionId = await createSession(friend, { slots: 2, joiners: [leaver, waitingPlayer] });
    confirmedId = await playMatch(leaver, friend);
    pendingId = await logMatch(leaver, friend);
    await writePersonalContent(leaver, friend, groupId, sessionId);
    earlierTraces = await findDocuments([MARKER]);

    await leaver.runCommand('deleteAccount', {});
  });

  it('leaves no trace of the name, address or content anywhere in the database', async () => {
    expect(earlierTraces.length).toBeGreaterThan(10);
    expect(
      await findDocuments([MARKER, leaver.email, calculateHash(leaver.email), `/users/${leaver.id}`]),
    ).toEqual([]);
  });

  it('deletes the Auth user', async () => {
    expect((await createTestContext().auth.getUsers([{ email: leaver.email }])).users).toEqual([]);
  });

  it('refuses a command with the old ID token', async () => {
    await expect(leaver.runCommand('saveActivity', buildPractice())).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('keeps the confirmed match', async () => {
    expect((await readActivity(confirmedId)).status).toBe('confirmed');
  });

  it('voids the pending match', async () => {
    expect((await readActivity(pendingId)).status).toBe('void');
  });

  it('cancels the open challenge', async () => {
    expect((await readChallenge(challengeId)).state).toBe('cancelled');
  });

  it('moves the ladder up without points', async () => {
    expect(await readStandings(ladderId)).toEqual([[friend.id, 0]]);
  });

  it('gives the session slot to the waiting player', async () => {
    expect(await readSession(sessionId)).toMatchObject({
      players: [friend.id, waitingPlayer.id],
      waitlist: [],
    });
  });

  it('gives the tournament opponent a walkover', async () => {
    expect((await readTournament(tournamentId)).state).toBe('finished');
  });

  it('makes the longest-standing member the admin', async () => {
    expect((await readDocument(`memberships/${groupId}_${friend.id}`)).role).toBe('admin');
  });

  it('removes the contact on the other side', async () => {
    expect((await readDocument(`users/${friend.id}/private/connections`)).contactIds).toEqual([]);
  });
});

it('finishes an interrupted deletion when deadlines run', async () => {
  const player = await createPlayer();
  const unavailableAuth = { getUsers: () => Promise.reject(new Error('Auth is unavailable')) };
  await player.runCommand('deleteAccount', {}, { auth: unavailableAuth });
  expect(await readDocument(`accountStates/${player.id}`)).toMatchObject({ isDeletionPending: true });

  await resumeAccountDeletions(createTestContext());

  expect((await createTestContext().auth.getUsers([{ uid: player.id }])).users).toEqual([]);
});

it('requires a recent sign-in', async () => {
  const player = await createPlayer();
  const authTimeSeconds = Math.floor((Date.now() - 11 * MINUTE_MS) / 1000);

  await expect(player.runCommand('deleteAccount', {}, { authTimeSeconds })).rejects.toMatchObject({
    code: 'recent_sign_in_required',
  });
});
