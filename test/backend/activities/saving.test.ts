import { MINUTE_MS } from '@crosscourt/domain';

import { createAcceptedChallenge, createLadderClub } from '../../support/ladders';
import {
  buildMatch,
  buildPractice,
  createOpponents,
  logMatch,
  playMatch,
  readActivity,
} from '../../support/matches';
import { createSession } from '../../support/openPlay';
import {
  createGroup,
  createPlayer,
  createPlayers,
  readCollection,
  readNotificationKinds,
} from '../../support/server';

async function readSummaryYears(player) {
  const summaries = await readCollection(`users/${player.id}/activitySummaries`);
  return summaries.filter(({ activities = {} }) => Object.keys(activities).length > 0).map(({ id }) => id);
}

describe('who a match may name', () => {
  it('refuses a stranger', async () => {
    const [maya, stranger] = await createPlayers(2);

    await expect(logMatch(maya, stranger)).rejects.toMatchObject({ code: 'player_not_eligible' });
  });

  it('accepts a member of a shared group', async () => {
    const [maya, member] = await createPlayers(2);
    await createGroup(maya, [member]);

    expect(await readActivity(await logMatch(maya, member))).toMatchObject({ status: 'pending' });
  });

  it('accepts a player from a session of the same day that the match does not name', async () => {
    const [maya, stranger] = await createPlayers(2);
    await createSession(maya, { joiners: [stranger], start: Date.now() + MINUTE_MS });

    expect(await readActivity(await logMatch(maya, stranger))).toMatchObject({ status: 'pending' });
  });

  it('refuses a friendly match that its creator did not play in', async () => {
    const [admin, first, second] = await createPlayers(3);
    await createGroup(admin, [first, second]);

    await expect(admin.runCommand('saveActivity', buildMatch(first, second))).rejects.toMatchObject({
      code: 'creator_not_in_match',
    });
  });

  it('refuses a 21st pending match against the same player', async () => {
    const { maya, diego } = await createOpponents();
    for (let matchCount = 0; matchCount < 20; matchCount++) await logMatch(maya, diego);

    await expect(logMatch(maya, diego)).rejects.toMatchObject({ code: 'too_many_pending_matches' });
  });
});

describe('guests', () => {
  it('confirms a match against a guest at once, unrated', async () => {
    const maya = await createPlayer();

    const activity = await readActivity(await logMatch(maya, [], { match: { guestsB: ['Sam'] } }));

    expect([activity.status, activity.match.ratingChanges]).toEqual(['confirmed', {}]);
  });

  it('makes the match pending when an edit names a registered opponent', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, [], { match: { guestsB: ['Diego'] } });

    await logMatch(maya, diego, { activityId });

    expect((await readActivity(activityId)).status).toBe('pending');
  });
});

describe('repeats', () => {
  it('notifies the opponent once when an upload is repeated', async () => {
    const { maya, diego } = await createOpponents();
    const input = buildMatch(maya, diego);

    await maya.runCommand('saveActivity', input);
    await maya.runCommand('saveActivity', input);

    expect((await readNotificationKinds(diego)).filter((kind) => kind.startsWith('match'))).toEqual([
      'match_logged',
    ]);
  });

  it('ignores an earlier edit that arrives late', async () => {
    const maya = await createPlayer();
    const input = buildPractice({ editedAt: 1000, durationMin: 30 });

    await maya.runCommand('saveActivity', { ...input, editedAt: 2000, durationMin: 45 });
    await maya.runCommand('saveActivity', input);

    expect((await readActivity(input.activityId)).durationMin).toBe(45);
  });

  it('offers the friendly match that a challenge result would repeat', async () => {
    const {
      ladderId,
      players: [defender, challenger],
    } = await createLadderClub(2);
    const activityId = await logMatch(challenger, defender);
    const source = {
      type: 'challenge',
      challengeId: await createAcceptedChallenge(ladderId, challenger, defender),
    };

    await expect(logMatch(defender, challenger, { source })).rejects.toMatchObject({
      details: { activityId },
    });
  });

  it('offers the match that the opponent has already logged', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego);

    await expect(logMatch(diego, maya)).rejects.toMatchObject({
      code: 'duplicate_match',
      details: { activityId },
    });
  });
});

describe('editing and deleting', () => {
  it('refuses a start more than 15 minutes ahead', async () => {
    const maya = await createPlayer();

    await expect(
      maya.runCommand('saveActivity', buildPractice({ start: Date.now() + 16 * MINUTE_MS })),
    ).rejects.toMatchObject({ code: 'start_in_future' });
  });

  it('refuses to overwrite the activity of another player', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego);

    await expect(diego.runCommand('saveActivity', buildPractice({ activityId }))).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('refuses to delete a confirmed match', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await playMatch(maya, diego);

    await expect(maya.runCommand('deleteActivity', { activityId })).rejects.toMatchObject({
      code: 'match_already_settled',
    });
  });

  it('removes a deleted match from the summaries of the opponent', async () => {
    const { maya, diego } = await createOpponents();

    await maya.runCommand('deleteActivity', { activityId: await logMatch(maya, diego) });

    expect(await readSummaryYears(diego)).toEqual([]);
  });

  it('moves the summary when an edit changes the year', async () => {
    const maya = await createPlayer();
    const input = buildPractice({ editedAt: 1, start: Date.UTC(2025, 11, 31) });
    await maya.runCommand('saveActivity', input);

    await maya.runCommand('saveActivity', { ...input, editedAt: 2, start: Date.UTC(2026, 0, 1) });

    expect(await readSummaryYears(maya)).toEqual(['2026']);
  });
});
