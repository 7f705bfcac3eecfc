import { DAY_MS, getSessionThreadId } from '@crosscourt/domain';

import { leaveAllSessions } from '../../../backend/src/openPlay/leaveAllSessions';
import { buildSessionDetails, createFullSession, createSession, readSession } from '../../support/openPlay';
import {
  createPlayer,
  createPlayers,
  createTestContext,
  readCollection,
  readDocument,
  readNotificationKinds,
} from '../../support/server';

describe('creating', () => {
  function buildInput(sessionId) {
    return { sessionId, details: buildSessionDetails(), weekCount: 1, timeZone: 'UTC' };
  }

  it('keeps the roster when the command is repeated', async () => {
    const [creator, player] = await createPlayers(2);
    const sessionId = await createSession(creator, { joiners: [player] });

    await creator.runCommand('createSession', buildInput(sessionId));

    expect((await readSession(sessionId)).players).toEqual([creator.id, player.id]);
  });

  it('refuses the id of a session that someone else created', async () => {
    const [creator, stranger] = await createPlayers(2);
    const input = buildInput(await createSession(creator));

    await expect(stranger.runCommand('createSession', input)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

describe('editing', () => {
  it('promotes and notifies the first two of three waiting when 4 slots become 6', async () => {
    const { sessionId, creator, waitlist } = await createFullSession(3);

    await creator.runCommand('updateSession', { sessionId, details: buildSessionDetails({ slots: 6 }) });

    expect((await readSession(sessionId)).players.slice(4)).toEqual([waitlist[0].id, waitlist[1].id]);
    expect(await Promise.all(waitlist.map(readNotificationKinds))).toEqual([
      ['session_updated', 'waitlist_promoted'],
      ['session_updated', 'waitlist_promoted'],
      ['session_updated'],
    ]);
  });

  it('notifies nobody of an edit that changes nothing', async () => {
    const { sessionId, creator, players } = await createFullSession();

    await creator.runCommand('updateSession', { sessionId, details: buildSessionDetails() });

    expect(await readNotificationKinds(players[0])).toEqual([]);
  });
});

describe('the thread', () => {
  function readThread(sessionId) {
    return readDocument(`threads/${getSessionThreadId(sessionId)}`);
  }

  it('replaces a player who leaves with the one who is promoted', async () => {
    const { sessionId, creator, players, waitlist } = await createFullSession(1);

    await players[0].runCommand('leaveSession', { sessionId });

    expect((await readThread(sessionId)).memberIds).toEqual([
      creator.id,
      players[1].id,
      players[2].id,
      waitlist[0].id,
    ]);
  });

  it('follows a change of time and place', async () => {
    const creator = await createPlayer();
    const sessionId = await createSession(creator);
    const changes = { place: 'Glasshouse', start: Date.now() + 3 * DAY_MS };

    await creator.runCommand('updateSession', { sessionId, details: buildSessionDetails(changes) });

    expect((await readThread(sessionId)).session).toMatchObject(changes);
  });
});

describe('cancelling', () => {
  it('notifies the roster and the waitlist', async () => {
    const { sessionId, creator, players, waitlist } = await createFullSession(1);

    await creator.runCommand('cancelSession', { sessionId, scope: 'this_date' });

    expect(await readNotificationKinds(players[0])).toEqual(['session_cancelled']);
    expect(await readNotificationKinds(waitlist[0])).toEqual(['session_cancelled']);
  });

  it.each([
    ['this_date', [false, true, false]],
    ['this_and_later', [false, true, true]],
  ])('applies scope %s to the second of three weeks', async (scope, expectedFlags) => {
    const creator = await createPlayer();
    const seriesId = await createSession(creator, { weekCount: 3 });

    await creator.runCommand('cancelSession', { sessionId: `${seriesId}-week2`, scope });

    const series = await readCollection('openSessions', { seriesId });
    expect(series.map((session) => session.isCancelled)).toEqual(expectedFlags);
  });
});

it.each(['updateSession', 'cancelSession', 'approveSessionRequest', 'declineSessionRequest'])(
  'refuses %s from a player who is not the creator',
  async (commandName) => {
    const [creator, player] = await createPlayers(2);
    const sessionId = await createSession(creator, { joiners: [player] });
    const input = { sessionId, details: buildSessionDetails(), scope: 'this_date', userId: player.id };

    await expect(player.runCommand(commandName, input)).rejects.toMatchObject({
      code: 'not_session_creator',
    });
  },
);

describe('leaveAllSessions', () => {
  it('passes a session to its first remaining player, who is notified', async () => {
    const { sessionId, creator, players } = await createFullSession();

    await leaveAllSessions(createTestContext(), creator.id);

    expect((await readSession(sessionId)).creatorId).toBe(players[0].id);
    expect(await readNotificationKinds(players[0])).toEqual(['session_transferred']);
  });

  it('promotes one player, however often it runs', async () => {
    const { sessionId, players, waitlist } = await createFullSession(2);

    await leaveAllSessions(createTestContext(), players[0].id);
    await leaveAllSessions(createTestContext(), players[0].id);

    expect((await readSession(sessionId)).waitlist).toEqual([waitlist[1].id]);
  });

  it('removes the invitations, approvals and requests of the account', async () => {
    const [creator, leaver] = await createPlayers(2);
    await creator.runCommand('inviteToSession', {
      sessionId: await createSession(creator),
      userId: leaver.id,
    });
    await leaver.runCommand('requestToJoinSession', {
      sessionId: await createSession(creator, { maxLevel: 3 }),
    });

    await leaveAllSessions(createTestContext(), leaver.id);

    expect(JSON.stringify(await readCollection('openSessions', { creatorId: creator.id }))).not.toContain(
      leaver.id,
    );
  });
});
