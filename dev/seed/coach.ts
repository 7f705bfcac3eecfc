import {
  type AskCoachInput,
  COACH_PLAN_PROMPT,
  COACH_REVIEW_PROMPT,
  type Instant,
  SECOND_MS,
} from '@crosscourt/domain';

import { getDayTime, getHoursAgo, type SeedStep } from './steps';
import { askCoach } from '../../backend/src/coach/askCoach';
import { createDemoCoachClient } from '../fakes/demoCoachClient';

function createQuestionStep(time: Instant, input: AskCoachInput): SeedStep {
  const caller = { userId: 'maya', authTimeSeconds: Math.floor(time / SECOND_MS) };
  return {
    time,
    run: (context) => askCoach({ ...context, ...caller, coachClient: createDemoCoachClient(0) }, input),
  };
}

export function createCoachSteps(): SeedStep[] {
  return [
    {
      time: getDayTime(-2, 19),
      run: ({ collections }) =>
        collections.getSettingsRef('maya').set({ hasCoachConsent: true }, { merge: true }),
    },
    createQuestionStep(getDayTime(-2, 20), {
      id: 'coach-review',
      kind: 'review',
      text: COACH_REVIEW_PROMPT,
      opponentId: null,
      sport: null,
    }),
    createQuestionStep(getHoursAgo(2), {
      id: 'coach-plan-diego',
      kind: 'plan',
      text: COACH_PLAN_PROMPT,
      opponentId: 'diego',
      sport: 'tennis',
    }),
  ];
}
