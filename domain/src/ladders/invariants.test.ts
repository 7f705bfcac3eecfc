import fc from 'fast-check';

import { HOUR_MS, removeDuplicates } from '../common';
import { endAwayMode, startAwayMode } from './away';
import {
  acceptLadderChallenge,
  declineLadderChallenge,
  issueLadderChallenge,
  withdrawLadderChallenge,
} from './challenges';
import { applyChallengeDeadlines, extendChallengeDeadline } from './deadlines';
import { appendLadderEntries, removeLadderPlayer } from './entries';
import { applyLadderOrder } from './ordering';
import {
  applyChallengeResult,
  attachChallengeResult,
  isChallengeAwaitingResult,
  releaseChallengeResult,
} from './results';
import { getChallengeDeadline, getLadderOrder } from './selectors';
import { buildTestLadder, catchErrorCode } from './testSupport';

const PLAYER_IDS = [...'abcdefgh'];
const INITIAL_ORDER = 'abcdef';
const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 100 };

function pickItem(items, index) {
  return items[index % items.length];
}

/** Each returns a `LadderUpdate`. */
const PLAYER_OPERATIONS = {
  join: (ladder, actor) => appendLadderEntries(ladder, [[actor.userId]], actor),
  leave: removeLadderPlayer,
  goAway: (ladder, actor, index) => startAwayMode(ladder, index + 1, actor),
  comeBack: (ladder, actor) => endAwayMode(ladder, actor.userId, actor),
  challenge(ladder, actor, index) {
    const order = getLadderOrder(ladder);
    const entryId = order[order.indexOf(actor.userId) - (index % 5)];
    return issueLadderChallenge(ladder, { challengeId: `challenge-${actor.now}`, entryId }, actor);
  },
  reorder(ladder, _, index) {
    const order = getLadderOrder(ladder);
    return applyLadderOrder(ladder, {
      previousEntryIds: order,
      entryIds: [...order.slice(index), ...order.slice(0, index)],
    });
  },
};

/** Each returns a `LadderUpdate`, or false where the backend would not call the rule. */
const CHALLENGE_OPERATIONS = {
  accept: (ladder, { id, challengedId }, now) =>
    acceptLadderChallenge(ladder, id, { userId: challengedId, now }),
  decline: (ladder, { id, challengedId }, now) =>
    declineLadderChallenge(ladder, id, { userId: challengedId, now }),
  withdraw: (ladder, { id, challengerId }, now) =>
    withdrawLadderChallenge(ladder, id, { userId: challengerId, now }),
  extend: (ladder, challenge, now) =>
    extendChallengeDeadline(
      ladder,
      { challengeId: challenge.id, deadline: getChallengeDeadline(challenge) + 24 * HOUR_MS },
      { userId: 'admin', now },
    ),
  record: (ladder, challenge, now) =>
    isChallengeAwaitingResult(challenge, now) && attachChallengeResult(ladder, challenge.id, 'activity'),
  release: (ladder, { id, activityId }, now) =>
    activityId !== null && releaseChallengeResult(ladder, id, now),
  confirm: (ladder, { id, activityId, playerIds }, now, index) =>
    activityId !== null &&
    applyChallengeResult(
      ladder,
      { challengeId: id, winnerPlayerIds: [pickItem(playerIds, index)], scoreText: '', selfResolvedBy: null },
      now,
    ),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      fc.constantFrom(...Object.keys(PLAYER_OPERATIONS), ...Object.keys(CHALLENGE_OPERATIONS)),
      fc.constantFrom('challenge', 'accept', 'record', 'confirm'),
    ),
    userId: fc.constantFrom(...PLAYER_IDS),
    index: fc.nat(7),
    elapsedHours: fc.integer({ min: 1, max: 30 }),
  }),
  { minLength: 40, maxLength: 120 },
);

function applyStep(ladder, { name, userId, index }, now) {
  if (name in PLAYER_OPERATIONS) return PLAYER_OPERATIONS[name](ladder, { userId, now }, index);

  const challenge = pickItem(ladder.openChallenges, PLAYER_IDS.indexOf(userId));
  return challenge !== undefined && CHALLENGE_OPERATIONS[name](ladder, challenge, now, index);
}

/** Runs `steps` as the backend does, and returns the ladder, every stored challenge and when each player last joined. */
function simulateSeason(options, steps) {
  const season = {
    ladder: buildTestLadder(INITIAL_ORDER, options),
    challenges: new Map(),
    joinTimes: new Map([...INITIAL_ORDER].map((userId) => [userId, 0])),
  };
  function commitUpdate(update) {
    if (!update) return;
    season.ladder = update.ladder;
    for (const { challenge } of update.effects) if (challenge) season.challenges.set(challenge.id, challenge);
  }

  let now = 0;
  for (const step of steps) {
    now += step.elapsedHours * HOUR_MS;
    commitUpdate(applyChallengeDeadlines(season.ladder, now));
    catchErrorCode(() => commitUpdate(applyStep(season.ladder, step, now)));
    if (step.name === 'leave') season.joinTimes.delete(step.userId);
    if (step.name === 'join' && !season.joinTimes.has(step.userId)) season.joinTimes.set(step.userId, now);
  }
  return { ...season, challenges: [...season.challenges.values()] };
}

function calculateAwardedPoints({ challenges, joinTimes }, userId) {
  const ownChallenges = challenges.filter(
    ({ playerIds, createdAt }) => playerIds.includes(userId) && createdAt > joinTimes.get(userId),
  );
  const winCount = ownChallenges.filter(({ winnerId }) => winnerId === userId).length;
  const playedLossCount = ownChallenges.filter(
    ({ state, winnerId }) => state === 'played' && winnerId !== userId,
  ).length;
  return 3 * winCount + playedLossCount;
}

describe.each([
  ['off', {}],
  ['on', { cooldownDays: 7, hasStrictForfeits: true }],
])('after any season with the options %s', (_, options) => {
  function assertForEverySeason(checkSeason) {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => checkSeason(simulateSeason(options, steps))),
      PROPERTY_OPTIONS,
    );
  }

  it('each player who joined and has not left appears once', () => {
    assertForEverySeason(({ ladder, joinTimes }) => {
      expect(getLadderOrder(ladder).sort()).toEqual([...joinTimes.keys()].sort());
    });
  });

  it('each entry has at most one open challenge', () => {
    assertForEverySeason(({ ladder, challenges }) => {
      const busyIds = challenges
        .filter(({ state }) => ['pending', 'accepted'].includes(state))
        .flatMap(({ playerIds }) => playerIds);

      expect(busyIds).toEqual(
        removeDuplicates(busyIds).filter((userId) => ladder.playerIds.includes(userId)),
      );
    });
  });

  it('each entry holds the points it was awarded', () => {
    assertForEverySeason((season) => {
      const { entries } = season.ladder;

      expect(entries.map(({ points }) => points)).toEqual(
        entries.map(({ id }) => calculateAwardedPoints(season, id)),
      );
    });
  });

  it('the generated seasons include results, forfeits, expiries and cancellations', () => {
    const challenges = fc
      .sample(stepsArbitrary, PROPERTY_OPTIONS)
      .flatMap((steps) => simulateSeason(options, steps).challenges);

    expect(removeDuplicates(challenges.map(({ state }) => state))).toEqual(
      expect.arrayContaining(['played', 'forfeited', 'expired', 'cancelled']),
    );
  });
});
