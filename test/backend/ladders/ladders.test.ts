import { DAY_MS, HOUR_MS } from '@crosscourt/domain';

import { processChallengeDeadlines } from '../../../backend/src/ladders/processChallengeDeadlines';
import { removeFromLadders } from '../../../backend/src/ladders/removeFromLadders';
import {
  createAcceptedChallenge,
  createLadder,
  createLadderClub,
  readChallenge,
  readStandings,
  sendChallenge,
} from '../../support/ladders';
import { logMatch, playMatch, readActivity } from '../../support/matches';
import { createTestContext, readCollection, readDocument, readNotificationKinds } from '../../support/server';

/** Returns a two-player ladder on which the challenger has logged an unconfirmed win. */
async function createPendingResult({ acceptedAt = Date.now(), loggedAt = Date.now() } = {}) {
  const club = await createLadderClub(2);
  const [defender, challenger] = club.players;
  const challengeId = await createAcceptedChallenge(club.ladderId, challenger, defender, { now: acceptedAt });
  const activityId = await logMatch(challenger, defender, {
    now: loggedAt,
    source: { type: 'challenge', challengeId },
  });
  return { ...club, defender, challenger, challengeId, activityId };
}

describe('challenges', () => {
  it('lets one of two simultaneous challengers succeed, and tells the other why', async () => {
    const {
      ladderId,
      players: [target, ...challengers],
    } = await createLadderClub(3);

    const results = await Promise.allSettled(
      challengers.map((challenger) => sendChallenge(ladderId, challenger, target)),
    );

    expect(results.map(({ status, reason }) => reason?.code ?? status).sort()).toEqual([
      'fulfilled',
      'opponent_busy',
    ]);
  });

  it('notifies the opponent once when sendChallenge is repeated', async () => {
    const {
      ladderId,
      players: [defender, challenger],
    } = await createLadderClub(2);
    const challengeId = await sendChallenge(ladderId, challenger, defender);

    await challenger.runCommand('sendChallenge', { ladderId, challengeId, entryId: defender.id });

    expect((await readNotificationKinds(defender)).sort()).toEqual([
      'challenge_received',
      'ladder_entry_added',
    ]);
  });

  it('refuses a challenge to a player who has blocked the challenger', async () => {
    const {
      ladderId,
      players: [defender, challenger],
    } = await createLadderClub(2);
    await defender.runCommand('blockPlayer', { userId: challenger.id });

    await expect(sendChallenge(ladderId, challenger, defender)).rejects.toMatchObject({
      code: 'player_unavailable',
    });
  });

  it('awards forfeit points once when deadlines run twice', async () => {
    const {
      ladderId,
      players: [defender, challenger],
    } = await createLadderClub(2);
    await sendChallenge(ladderId, challenger, defender, { now: Date.now() - 4 * DAY_MS });

    await processChallengeDeadlines(createTestContext());
    await processChallengeDeadlines(createTestContext());

    expect(await readStandings(ladderId)).toEqual([
      [defender.id, 0],
      [challenger.id, 3],
    ]);
  });

  it('refuses a late acceptance before deadlines have run', async () => {
    const {
      ladderId,
      players: [defender, challenger],
    } = await createLadderClub(2);
    const challengeId = await sendChallenge(ladderId, challenger, defender);

    await expect(
      defender.runCommand('acceptChallenge', { challengeId }, { now: Date.now() + 4 * DAY_MS }),
    ).rejects.toMatchObject({ code: 'challenge_closed' });
  });
});

describe('results', () => {
  it('counts a result that was pending at playBy', async () => {
    const { ladderId, defender, challenger, activityId } = await createPendingResult({
      acceptedAt: Date.now() - 7 * DAY_MS - HOUR_MS,
      loggedAt: Date.now() - 2 * HOUR_MS,
    });

    await processChallengeDeadlines(createTestContext());
    await defender.runCommand('confirmMatch', { activityId, revision: 1 });

    expect(await readStandings(ladderId)).toEqual([
      [challenger.id, 3],
      [defender.id, 1],
    ]);
  });

  it('keeps a result uploaded after playBy as a friendly, and expires the challenge', async () => {
    const { activityId, challengeId } = await createPendingResult({ acceptedAt: Date.now() - 8 * DAY_MS });

    await processChallengeDeadlines(createTestContext());

    expect(await readActivity(activityId)).toMatchObject({ status: 'pending', ladderId: null });
    expect(await readChallenge(challengeId)).toMatchObject({ state: 'expired' });
  });

  it('reopens the challenge when its result is deleted', async () => {
    const { challenger, challengeId, activityId } = await createPendingResult();

    await challenger.runCommand('deleteActivity', { activityId });

    expect(await readChallenge(challengeId)).toMatchObject({ state: 'accepted', activityId: null });
  });

  it('awards nothing for a result confirmed after the opponent left', async () => {
    const { ladderId, defender, challenger, activityId } = await createPendingResult();

    await defender.runCommand('leaveLadder', { ladderId });
    await defender.runCommand('confirmMatch', { activityId, revision: 1 });

    expect(await readStandings(ladderId)).toEqual([[challenger.id, 0]]);
  });

  it('names an admin who settled their own dispute in the ranking post', async () => {
    const {
      admin,
      groupId,
      players: [member],
    } = await createLadderClub(1);
    const ladderId = await createLadder(admin, groupId, [member, admin]);
    const challengeId = await createAcceptedChallenge(ladderId, admin, member);
    const activityId = await logMatch(admin, member, { source: { type: 'challenge', challengeId } });

    await member.runCommand('disputeMatch', { activityId, revision: 1 });
    await admin.runCommand('resolveDispute', { activityId, revision: 1, resolution: { type: 'uphold' } });

    expect(await readCollection('posts', { groupId })).toMatchObject([
      { event: { selfResolvedBy: admin.id } },
    ]);
  });

  it('moves a winning pair up', async () => {
    const { admin, groupId, players } = await createLadderClub(4, { entryCount: 0 });
    const [defenders, challengers] = [players.slice(0, 2), players.slice(2)];
    const ladderId = await createLadder(admin, groupId, [defenders, challengers], { format: 'doubles' });
    const challengeId = await createAcceptedChallenge(ladderId, challengers[1], defenders);

    await playMatch(challengers, defenders, { source: { type: 'challenge', challengeId } });

    expect((await readDocument(`ladders/${ladderId}`)).entries[0]).toMatchObject({
      playerIds: challengers.map(({ id }) => id),
      points: 3,
    });
  });
});

it('removes a departing member from ladders and pair invitations', async () => {
  const {
    admin,
    groupId,
    ladderId,
    players: [leaver, partner],
  } = await createLadderClub(2);
  const doublesId = await createLadder(admin, groupId, [], { format: 'doubles' });
  await leaver.runCommand('inviteLadderPartner', { ladderId: doublesId, partnerId: partner.id });

  await removeFromLadders(createTestContext(), groupId, leaver.id);

  expect(await readStandings(ladderId)).toEqual([[partner.id, 0]]);
  expect(await readDocument(`ladders/${doublesId}`)).toMatchObject({ invitations: [], invitedPlayerIds: [] });
});

it('orders a ladder by the ratings in its sport', async () => {
  const {
    admin,
    ladderId,
    players: [weaker, stronger],
  } = await createLadderClub(2);
  await playMatch(stronger, weaker);

  await admin.runCommand('orderLadderByRating', { ladderId, previousEntryIds: [weaker.id, stronger.id] });

  expect((await readStandings(ladderId))[0]).toEqual([stronger.id, 0]);
});
