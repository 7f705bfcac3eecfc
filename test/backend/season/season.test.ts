import { playSeason } from './playSeason';
import { readCollection, readDocument } from '../../support/server';

const SEASON_TIMEOUT_MS = 30 * 60_000;

const isFullSeason = process.env.SEASON_LENGTH === 'full';
const SETTINGS = {
  ...(isFullSeason ? { playerCount: 60, actionCount: 2000 } : { playerCount: 12, actionCount: 150 }),
  seed: process.env.SEASON_SEED ?? '1',
};

let season;

beforeAll(async () => {
  season = await playSeason(SETTINGS);
  if (isFullSeason) process.stdout.write(`Successful commands: ${JSON.stringify(season.successCounts)}\n`);
}, SEASON_TIMEOUT_MS);

/** The rating formula, written independently of the domain package. */
function replayMatch(ratings, { teamA, teamB, winner }) {
  const [meanA, meanB] = [teamA, teamB].map(
    (team) => team.reduce((sum, id) => sum + ratings[id].rating, 0) / team.length,
  );
  const surpriseA = (winner === 'A' ? 1 : 0) - 1 / (1 + 10 ** ((meanB - meanA) / 1.5));

  for (const userId of [...teamA, ...teamB]) {
    const { rating, matchesCounted } = ratings[userId];
    const change = (matchesCounted < 10 ? 0.3 : 0.15) * (teamA.includes(userId) ? surpriseA : -surpriseA);
    const clampedRating = Math.min(7, Math.max(1, rating + change));
    ratings[userId] = {
      rating: Math.round(clampedRating * 100 + 1e-7) / 100,
      matchesCounted: matchesCounted + 1,
    };
  }
}

function replayMatches(matches) {
  const ratings = Object.fromEntries(
    season.accounts.map(({ id }) => [id, { rating: 3.5, matchesCounted: 0 }]),
  );
  const remaining = [...matches].sort((first, second) => first.confirmedAt - second.confirmedAt);

  // One deadline run confirms several matches at the same instant. Their stored starting ratings order them.
  function isNext(match) {
    return (
      match.confirmedAt === remaining[0].confirmedAt &&
      Object.entries(match.ratingChanges).every(([id, { before }]) => ratings[id].rating === before)
    );
  }
  while (remaining.length > 0)
    replayMatch(ratings, remaining.splice(Math.max(0, remaining.findIndex(isNext)), 1)[0]);
  return ratings;
}

async function readMemberIds() {
  return (await readCollection('memberships', { groupId: season.groupId })).map(({ userId }) => userId);
}

it('exercises every area', () => {
  expect(Object.keys(season.successCounts)).toEqual(
    expect.arrayContaining([
      'confirmMatch',
      'acceptChallenge',
      'joinSession',
      'startTournament',
      'deleteAccount',
    ]),
  );
});

it('leaves every rating equal to a replay of the confirmed matches', async () => {
  const matches = (await season.readMatches('confirmed')).map(({ match }) => match);
  const users = (await Promise.all(season.accounts.map(({ id }) => readDocument(`users/${id}`)))).filter(
    Boolean,
  );

  const expectedRatings = replayMatches(
    matches.filter((match) => match.completion === 'completed' && !match.isExcludedFromRating),
  );

  expect(users.map(({ ratings }) => ratings.tennis)).toMatchObject(
    users.map(({ id }) => expectedRatings[id]),
  );
});

it('leaves every summary in step with its activity', async () => {
  const activities = [...(await season.readMatches('confirmed')), ...(await season.readMatches('void'))];

  for (const { id: userId } of season.accounts.filter(({ id }) => !season.deletedIds.includes(id))) {
    const summaries = (await readCollection(`users/${userId}/activitySummaries`)).flatMap((year) =>
      Object.values(year.activities ?? {}),
    );
    const ownActivities = activities.filter(({ participantIds }) => participantIds.includes(userId));
    const [actual, expected] = [summaries, ownActivities].map((items) =>
      items.map(({ id, status }) => `${id} ${status}`).sort(),
    );
    expect(actual).toEqual(expected);
  }
});

it('leaves only current members on the ladder, each once', async () => {
  const entryIds = (await season.readLadder()).entries.map(({ id }) => id);

  expect(entryIds.sort()).toEqual(
    (await readMemberIds()).filter((userId) => entryIds.includes(userId)).sort(),
  );
});

it('pairs every played challenge with one confirmed result', async () => {
  const challenges = await readCollection('challenges', { ladderId: season.ladderId });
  const results = (await season.readMatches('confirmed')).filter(
    ({ match }) => Object.keys(match.ladderChanges).length > 0,
  );

  const playedResultIds = challenges
    .filter(({ state }) => state === 'played')
    .map(({ activityId }) => activityId);
  expect(playedResultIds.sort()).toEqual(results.map(({ id }) => id).sort());
});

it('leaves no roster overfull, with a player twice or with a deleted player', async () => {
  const sessions = (
    await Promise.all(season.sessionIds.map((id) => readDocument(`openSessions/${id}`)))
  ).filter(Boolean);

  const inconsistentSessions = sessions.filter(({ players, waitlist, slots }) => {
    const userIds = [...players, ...waitlist];
    return (
      players.length > slots ||
      new Set(userIds).size < userIds.length ||
      userIds.some((id) => season.deletedIds.includes(id))
    );
  });
  expect(inconsistentSessions).toEqual([]);
});

it('leaves every session thread with the members of its roster', async () => {
  for (const sessionId of season.sessionIds) {
    const [session, thread] = await Promise.all([
      readDocument(`openSessions/${sessionId}`),
      readDocument(`threads/session_${sessionId}`),
    ]);
    expect(thread?.memberIds).toEqual(session?.players);
  }
});

it('leaves no match, challenge or draw unfinished', async () => {
  const challenges = await readCollection('challenges', { ladderId: season.ladderId });

  expect([
    ...(await season.readUnconfirmedMatches()),
    ...challenges.filter(({ state }) => state === 'pending' || state === 'accepted'),
    ...(await season.readLadder()).openChallenges,
    ...(await readCollection('tournaments', { groupId: season.groupId, state: 'running' })),
  ]).toEqual([]);
});
