import {
  DAY_MS,
  DEFAULT_LADDER_RULES,
  getLadderEntryId,
  HOUR_MS,
  type Instant,
  type LadderSettings,
} from '@crosscourt/domain';

import { DEMO_GROUP_ID, type DemoPlayerId } from './demoClub';
import type { MatchDescription } from './matchInput';
import { createConfirmedMatchSteps, createLogMatchStep } from './matchSteps';
import { createCommandStep, getDayTime, getHoursAgo, type SeedStep } from './steps';

const ORGANISER_ID = 'sofia';
const ANSWER_DELAY_MS = 4 * HOUR_MS;

type Team = [DemoPlayerId, ...DemoPlayerId[]];

interface ChallengeDescription {
  ladderId: string;
  challengeId: string;
  /** The challenger. */
  teamA: Team;
  teamB: Team;
  sentAt: Instant;
}

/** Zoë is left out, so that one demo player can join. */
const WINTER_STARTING_ORDER: DemoPlayerId[] = [
  'jonas',
  'sofia',
  'omar',
  'diego',
  'tom',
  'lena',
  'kenji',
  'priya',
  'max',
  'maya',
  'ben',
  'ana',
  'ines',
  'ravi',
  'noah',
];

/** Days ago, challenger, defender and the challenger's score. Maya ends 8th. */
const WINTER_RESULTS: [number, DemoPlayerId, DemoPlayerId, string][] = [
  [112, 'sofia', 'jonas', '6-4 7-5'],
  [98, 'maya', 'max', '6-3 6-4'],
  [91, 'tom', 'diego', '4-6 6-3 6-4'],
  [78, 'priya', 'kenji', '6-2 7-6'],
  [70, 'ana', 'ben', '6-4 6-4'],
  [60, 'omar', 'sofia', '3-6 4-6'],
  [46, 'lena', 'diego', '7-5 6-4'],
  [38, 'maya', 'priya', '6-4 3-6 5-7'],
  [29, 'ravi', 'ben', '6-1 6-3'],
  [15, 'maya', 'kenji', '6-4 6-2'],
  [2, 'lena', 'omar', '6-3 6-4'],
];

function createSetupSteps(
  ladderId: string,
  daysAgo: number,
  settings: Partial<LadderSettings> & { name: string },
  entries: (DemoPlayerId | Team)[],
): SeedStep[] {
  const teams = entries.map((entry) => [entry].flat());
  const createStep = createCommandStep(getDayTime(-daysAgo, 9), ORGANISER_ID, 'createLadder', {
    ladderId,
    groupId: DEMO_GROUP_ID,
    settings: { ...DEFAULT_LADDER_RULES, sport: 'tennis', format: 'singles', ...settings },
  });
  const addStep = createCommandStep(getDayTime(-daysAgo, 10), ORGANISER_ID, 'addLadderEntries', {
    ladderId,
    teams,
  });
  return teams.length > 0 ? [createStep, addStep] : [createStep];
}

function createSendStep({ ladderId, challengeId, teamA, teamB, sentAt }: ChallengeDescription): SeedStep {
  return createCommandStep(sentAt, teamA[0], 'sendChallenge', {
    ladderId,
    challengeId,
    entryId: getLadderEntryId(teamB),
  });
}

function createAcceptedSteps(challenge: ChallengeDescription): SeedStep[] {
  const { challengeId, teamB, sentAt } = challenge;
  return [
    createSendStep(challenge),
    createCommandStep(sentAt + ANSWER_DELAY_MS, teamB[0], 'acceptChallenge', { challengeId }),
  ];
}

/** The challenge is sent three days before `match`, and shares its id. */
function createPlayedSteps(
  ladderId: string,
  match: MatchDescription & { teamA: Team; teamB: Team },
  createMatchSteps: (match: MatchDescription) => SeedStep | SeedStep[] = createConfirmedMatchSteps,
): SeedStep[] {
  const { activityId: challengeId, teamA, teamB, start } = match;
  return [
    createAcceptedSteps({ ladderId, challengeId, teamA, teamB, sentAt: start - 3 * DAY_MS }),
    createMatchSteps({ ...match, source: { type: 'challenge', challengeId } }),
  ].flat();
}

function createWinterLadderSteps(): SeedStep[] {
  const ladderId = 'winter-ladder';

  return [
    ...createSetupSteps(ladderId, 120, { name: 'Winter ladder' }, WINTER_STARTING_ORDER),
    ...WINTER_RESULTS.flatMap(([daysAgo, challengerId, defenderId, score]) =>
      createPlayedSteps(ladderId, {
        activityId: `ladder-${daysAgo}`,
        start: getDayTime(-daysAgo, 17),
        teamA: [challengerId],
        teamB: [defenderId],
        score,
      }),
    ),
    ...createPlayedSteps(
      ladderId,
      {
        activityId: 'ladder-dispute',
        start: getHoursAgo(28),
        teamA: ['max'],
        teamB: ['kenji'],
        score: '6-4 4-6 7-5',
      },
      createLogMatchStep,
    ),
    createCommandStep(getHoursAgo(20), 'kenji', 'disputeMatch', {
      activityId: 'ladder-dispute',
      revision: 1,
      reason: 'We stopped at 5–5 in the third when the lights went off.',
    }),
    createSendStep({
      ladderId,
      challengeId: 'noah-ines',
      teamA: ['noah'],
      teamB: ['ines'],
      sentAt: getDayTime(-9, 12),
    }),
    createCommandStep(getDayTime(-8, 12), 'ines', 'declineChallenge', { challengeId: 'noah-ines' }),
    ...createAcceptedSteps({
      ladderId,
      challengeId: 'ravi-ana',
      teamA: ['ravi'],
      teamB: ['ana'],
      sentAt: getHoursAgo(70),
    }),
    createSendStep({
      ladderId,
      challengeId: 'jonas-sofia',
      teamA: ['jonas'],
      teamB: ['sofia'],
      sentAt: getHoursAgo(9),
    }),
    createCommandStep(getHoursAgo(60), 'ben', 'startLadderAway', { ladderId, dayCount: 14 }),
  ];
}

function createPadelPairsSteps(): SeedStep[] {
  const ladderId = 'padel-pairs';

  return [
    ...createSetupSteps(ladderId, 60, { name: 'Padel pairs', sport: 'padel', format: 'doubles' }, [
      ['sofia', 'jonas'],
      ['lena', 'omar'],
      ['diego', 'ana'],
      ['maya', 'kenji'],
      ['tom', 'priya'],
      ['max', 'ravi'],
    ]),
    ...createPlayedSteps(ladderId, {
      activityId: 'padel-pairs-5',
      sport: 'padel',
      location: 'Glasshouse Club',
      start: getDayTime(-5, 10),
      teamA: ['diego', 'ana'],
      teamB: ['lena', 'omar'],
      score: '6-4 6-3',
    }),
    createSendStep({
      ladderId,
      challengeId: 'tom-maya',
      teamA: ['tom', 'priya'],
      teamB: ['maya', 'kenji'],
      sentAt: getHoursAgo(18),
    }),
    createCommandStep(getHoursAgo(12), 'noah', 'inviteLadderPartner', { ladderId, partnerId: 'zoe' }),
  ];
}

function createBoxLeagueSteps(): SeedStep[] {
  const ladderId = 'box-league';
  const settings = { name: 'Box league', range: 2, cooldownDays: 7, hasStrictForfeits: true };

  return [
    ...createSetupSteps(ladderId, 21, settings, ['tom', 'diego', 'omar', 'maya', 'priya', 'max']),
    ...createAcceptedSteps({
      ladderId,
      challengeId: 'maya-diego',
      teamA: ['maya'],
      teamB: ['diego'],
      sentAt: getHoursAgo(50),
    }),
  ];
}

export function createLadderSteps(): SeedStep[] {
  return [
    ...createWinterLadderSteps(),
    ...createPadelPairsSteps(),
    ...createBoxLeagueSteps(),
    ...createSetupSteps('pickleball-ladder', 1, { name: 'Pickleball ladder', sport: 'pickleball' }, []),
    ...createSetupSteps('last-season', 195, { name: 'Last season' }, [
      'jonas',
      'sofia',
      'omar',
      'diego',
      'tom',
    ]),
    createCommandStep(getDayTime(-121, 18), ORGANISER_ID, 'setLadderActive', {
      ladderId: 'last-season',
      active: false,
    }),
  ];
}
