import { DAY_MS } from '@crosscourt/domain';

import { buildSessionDetails, createSession, readSession } from '../../support/openPlay';
import {
  createPlayer,
  createPlayers,
  createTestContext,
  readCollection,
  readNotificationKinds,
} from '../../support/server';

it('settles 20 simultaneous joins for the last 3 slots with 3 in and 17 waiting', async () => {
  const [creator, ...joiners] = await createPlayers(21);
  const sessionId = await createSession(creator);

  await Promise.all(joiners.map((joiner) => joiner.runCommand('joinSession', { sessionId })));

  const { players, waitlist } = await readSession(sessionId);
  expect([players.length, waitlist.length]).toEqual([4, 17]);
  expect([...players, ...waitlist].sort()).toEqual([creator, ...joiners].map(({ id }) => id).sort());
});

describe('a 4.01 player and a 3.0 to 4.0 session', () => {
  let creator;
  let player;
  let sessionId;

  beforeEach(async () => {
    [creator, player] = await Promise.all([createPlayer(), createPlayer('Diego Ramos', { tennis: 4.01 })]);
    sessionId = await createSession(creator);
  });

  it('refuses the join', async () => {
    await expect(player.runCommand('joinSession', { sessionId })).rejects.toMatchObject({
      code: 'session_level_out_of_range',
    });
  });

  it('admits the player once the creator approves', async () => {
    await player.runCommand('requestToJoinSession', { sessionId });

    await creator.runCommand('approveSessionRequest', { sessionId, userId: player.id });

    expect((await readSession(sessionId)).players).toEqual([creator.id, player.id]);
  });

  it('tells the player when the creator declines', async () => {
    await player.runCommand('requestToJoinSession', { sessionId });

    await creator.runCommand('declineSessionRequest', { sessionId, userId: player.id });

    expect(await readNotificationKinds(player)).toEqual(['session_request_declined']);
  });

  it('accepts the join after an invitation from the creator', async () => {
    await creator.runCommand('inviteToSession', { sessionId, userId: player.id });

    expect(await player.runCommand('joinSession', { sessionId })).toEqual({ isWaitlisted: false });
  });
});

describe('with a creator, a player and an outsider', () => {
  let users;
  let input;

  beforeEach(async () => {
    const [creator, player, outsider] = await createPlayers(3);
    users = { creator, player, outsider };
    input = { sessionId: await createSession(creator, { joiners: [player] }), userId: outsider.id };
  });

  it.each([
    ['creator', 'outsider', 'outsider', 'joinSession', 'session_unavailable'],
    ['outsider', 'creator', 'outsider', 'joinSession', 'session_unavailable'],
    ['player', 'outsider', 'outsider', 'joinSession', 'session_unavailable'],
    ['creator', 'outsider', 'outsider', 'requestToJoinSession', 'session_unavailable'],
    ['outsider', 'player', 'player', 'inviteToSession', 'player_unavailable'],
    ['creator', 'outsider', 'player', 'inviteToSession', 'player_unavailable'],
  ])(
    'after the %s blocks the %s, the %s cannot run %s',
    async (blocker, blocked, caller, commandName, code) => {
      await users[blocker].runCommand('blockPlayer', { userId: users[blocked].id });

      await expect(users[caller].runCommand(commandName, input)).rejects.toMatchObject({ code });
    },
  );

  it('does not send an edit to an invitee who has since blocked the creator', async () => {
    await users.creator.runCommand('inviteToSession', input);
    await users.outsider.runCommand('blockPlayer', { userId: users.creator.id });

    await users.creator.runCommand('updateSession', {
      ...input,
      details: buildSessionDetails({ place: 'Glasshouse' }),
    });

    expect(await readNotificationKinds(users.outsider)).not.toContain('session_updated');
  });

  it('counts a repeated invitation once towards the daily limit', async () => {
    await users.creator.runCommand('inviteToSession', input);
    await users.creator.runCommand('inviteToSession', input);

    expect(await readCollection(`users/${users.creator.id}/dailyUsage`)).toMatchObject([{ count: 1 }]);
  });

  it('refuses an invitation past the daily limit', async () => {
    const { firestore, now } = createTestContext();
    await firestore
      .doc(`users/${users.creator.id}/dailyUsage/outreach_${Math.floor(now / DAY_MS)}`)
      .set({ count: 100 });

    await expect(users.creator.runCommand('inviteToSession', input, { now })).rejects.toMatchObject({
      code: 'daily_limit_outreach',
    });
  });
});
