import { DAY_MS, HOUR_MS } from '@crosscourt/domain';

import { processMatchDeadlines } from '../../../backend/src/activities/processMatchDeadlines';
import { buildMatch, createOpponents, logMatch, playMatch, readActivity } from '../../support/matches';
import {
  connectPlayers,
  createPlayer,
  createTestContext,
  readDocument,
  readRating,
} from '../../support/server';

async function createRatedPlayer(rating, matchesCounted) {
  const player = await createPlayer('Test Player', { tennis: rating });
  await createTestContext()
    .collections.users.doc(player.id)
    .update({ 'ratings.tennis.matchesCounted': matchesCounted });
  return player;
}

function readRatings(...players) {
  return Promise.all(players.map((player) => readRating(player)));
}

async function readStatusAfterDeadlines(activityId) {
  await processMatchDeadlines(createTestContext());
  return (await readActivity(activityId)).status;
}

describe('ratings', () => {
  it('rates doubles from team means with the K factor of each player', async () => {
    const players = await Promise.all([
      createRatedPlayer(4, 12),
      createRatedPlayer(3, 2),
      createRatedPlayer(3.6, 0),
      createRatedPlayer(4, 10),
    ]);
    await connectPlayers(...players);

    await playMatch(players.slice(0, 2), players.slice(2));

    expect(await readRatings(...players)).toEqual([4.09, 3.18, 3.42, 3.91]);
  });

  it('changes ratings once for ten simultaneous confirmations', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego);

    await Promise.all(
      Array.from({ length: 10 }, () => diego.runCommand('confirmMatch', { activityId, revision: 1 })),
    );

    expect(await readRatings(maya, diego)).toEqual([3.65, 3.35]);
  });

  it('changes ratings once when a confirmation races the deadline', async () => {
    const { maya, diego } = await createOpponents();
    const deadline = Date.now();
    const activityId = await logMatch(maya, diego, { now: deadline - 72 * HOUR_MS });

    await Promise.all([
      diego.runCommand('confirmMatch', { activityId, revision: 1 }, { now: deadline - 1 }),
      processMatchDeadlines(createTestContext()),
    ]);

    expect(await readRatings(maya, diego)).toEqual([3.65, 3.35]);
  });

  it('leaves a match unrated if a player has no rating in its sport', async () => {
    const [maya, diego] = await Promise.all([
      createPlayer('Maya', { tennis: 3.5 }),
      createPlayer('Diego', { padel: 3 }),
    ]);
    await connectPlayers(maya, diego);

    await playMatch(maya, diego);

    expect((await readDocument(`users/${maya.id}`)).ratings.tennis).toMatchObject({
      rating: 3.5,
      matchesCounted: 0,
    });
  });
});

describe('answers', () => {
  it('refuses a confirmation by the creator', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego);

    await expect(maya.runCommand('confirmMatch', { activityId, revision: 1 })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('refuses to confirm a score that was corrected after the opponent saw it', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego);
    await maya.runCommand('saveActivity', buildMatch(maya, diego, { activityId, score: '6-0 6-0' }));

    await expect(diego.runCommand('confirmMatch', { activityId, revision: 1 })).rejects.toMatchObject({
      code: 'match_revision_outdated',
    });
  });

  it('refuses a dispute after 72 hours even if deadlines have not run', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego, { now: Date.now() - 72 * HOUR_MS });

    await expect(diego.runCommand('disputeMatch', { activityId, revision: 1 })).rejects.toMatchObject({
      code: 'match_already_settled',
    });
  });
});

describe('deadlines', () => {
  it('keeps a match pending for its first 72 hours', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego, { now: Date.now() - 71 * HOUR_MS });

    expect(await readStatusAfterDeadlines(activityId)).toBe('pending');
  });

  it('restarts the 72 hours when the score is corrected', async () => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego, { now: Date.now() - 71 * HOUR_MS });
    const now = Date.now();

    await logMatch(maya, diego, { activityId, score: '6-1 6-1', now });

    expect((await readActivity(activityId)).deadline - now).toBe(72 * HOUR_MS);
  });

  it.each([
    [6, 'disputed'],
    [7, 'void'],
  ])('leaves a friendly match that was disputed %i days ago %s', async (dayCount, expectedStatus) => {
    const { maya, diego } = await createOpponents();
    const activityId = await logMatch(maya, diego);
    await diego.runCommand(
      'disputeMatch',
      { activityId, revision: 1 },
      { now: Date.now() - dayCount * DAY_MS },
    );

    expect(await readStatusAfterDeadlines(activityId)).toBe(expectedStatus);
  });
});
