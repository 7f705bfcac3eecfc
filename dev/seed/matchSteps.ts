import { HOUR_MS } from '@crosscourt/domain';

import { buildMatchInput, type MatchDescription } from './matchInput';
import { createCommandStep, type SeedStep } from './steps';

/** Returns the step in which the first player of team A logs `match`, two hours after its start. */
export function createLogMatchStep(match: MatchDescription): SeedStep {
  const input = { ...buildMatchInput({ location: 'Riverside, court 4', ...match }), isDistinctMatch: true };
  return createCommandStep(match.start + 2 * HOUR_MS, match.teamA[0] ?? '', 'saveActivity', input);
}

/** Returns the steps in which `match` is logged and, an hour later, confirmed by team B. */
export function createConfirmedMatchSteps(match: MatchDescription): SeedStep[] {
  const { activityId, start, teamB } = match;
  return [
    createLogMatchStep(match),
    createCommandStep(start + 3 * HOUR_MS, teamB[0] ?? '', 'confirmMatch', { activityId, revision: 1 }),
  ];
}
