import type { ActivityType, Sport } from '@crosscourt/domain';

import type { DemoPlayerId } from './demoClub';
import { createConfirmedMatchSteps, createLogMatchStep } from './matchSteps';
import { createCommandStep, getDayTime, type SeedStep } from './steps';

/** Maya's friendly singles: days ago, opponent and her score. The activity id is `tennis-{days ago}`. */
const TENNIS_RESULTS: [number, DemoPlayerId, string][] = [
  [168, 'priya', '6-3 6-4'],
  [150, 'diego', '3-6 4-6'],
  [133, 'kenji', '4-6 6-3 6-2'],
  [118, 'tom', '5-7 3-6'],
  [101, 'priya', '6-7 4-6'],
  [86, 'kenji', '6-2 6-4'],
  [74, 'diego', '2-6 6-4 4-6'],
  [65, 'lena', '4-6 5-7'],
  [57, 'priya', '7-5 6-3'],
  [48, 'max', '6-4 7-6'],
  [40, 'tom', '6-4 3-6 4-6'],
  [31, 'kenji', '6-1 6-4'],
  [24, 'lena', '3-6 6-4 10-8'],
  [17, 'priya', '4-6 4-6'],
  [10, 'tom', '7-6 6-4'],
  [3, 'diego', '6-4 3-6 7-5'],
];

/** Maya and Kenji against Tom and Priya. The activity id is `padel-{days ago}`. */
const PADEL_RESULTS: [number, string][] = [
  [96, '6-4 6-4'],
  [68, '3-6 5-7'],
  [44, '6-4 7-5'],
  [20, '6-3 4-6 6-4'],
  [6, '4-6 6-7'],
];

/** Days ago, sport, type and minutes. The activity id is `{type}-{days ago}`. */
const TRAINING: [number, Sport, ActivityType, number][] = [
  [140, 'tennis', 'lesson', 60],
  [110, 'tennis', 'practice', 90],
  [80, 'tennis', 'practice', 90],
  [62, 'padel', 'lesson', 60],
  [52, 'tennis', 'practice', 120],
  [36, 'tennis', 'lesson', 60],
  [27, 'tennis', 'rally', 45],
  [13, 'padel', 'practice', 60],
  [8, 'tennis', 'practice', 90],
  [4, 'tennis', 'lesson', 60],
];

function createTrainingStep([daysAgo, sport, type, durationMin]: (typeof TRAINING)[number]): SeedStep {
  const start = getDayTime(-daysAgo, 8);
  return createCommandStep(getDayTime(-daysAgo, 11), 'maya', 'saveActivity', {
    activityId: `${type}-${daysAgo}`,
    editedAt: start,
    sport,
    type,
    start,
    durationMin,
    location: 'Riverside, court 2',
    match: null,
    source: null,
    isDistinctMatch: false,
  });
}

export function createActivitySteps(): SeedStep[] {
  return [
    ...TENNIS_RESULTS.flatMap(([daysAgo, opponentId, score]) =>
      createConfirmedMatchSteps({
        activityId: `tennis-${daysAgo}`,
        start: getDayTime(-daysAgo, 12, 30),
        teamA: ['maya'],
        teamB: [opponentId],
        score,
      }),
    ),
    ...PADEL_RESULTS.flatMap(([daysAgo, score]) =>
      createConfirmedMatchSteps({
        activityId: `padel-${daysAgo}`,
        sport: 'padel',
        location: 'Glasshouse Club',
        start: getDayTime(-daysAgo, 19),
        teamA: ['maya', 'kenji'],
        teamB: ['tom', 'priya'],
        score,
      }),
    ),
    ...TRAINING.map(createTrainingStep),
    createLogMatchStep({
      activityId: 'pending-priya',
      start: getDayTime(-1, 17),
      teamA: ['priya'],
      teamB: ['maya'],
      score: '4-6 5-7',
    }),
    createLogMatchStep({
      activityId: 'disputed-lena',
      start: getDayTime(-5, 18),
      teamA: ['maya'],
      teamB: ['lena'],
      score: '6-4 6-3',
    }),
    createCommandStep(getDayTime(-4, 9), 'lena', 'disputeMatch', {
      activityId: 'disputed-lena',
      revision: 1,
      reason: 'The second set was 7–5, I think.',
    }),
  ];
}
