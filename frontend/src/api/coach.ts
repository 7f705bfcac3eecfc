import {
  type AskCoachInput,
  askCoachSchema,
  type CoachMessage,
  parseInput,
  SECOND_MS,
} from '@crosscourt/domain';

import { callFunction } from './commands';
import type { FirebaseServices } from './firebaseServices';
import type { ListSpec } from './querySpecs';

/** The call lasts until the reply is complete, so this is the function's own timeout. */
const ASK_COACH_TIMEOUT_MS = 180 * SECOND_MS;

export function getCoachMessagesSpec(userId: string): ListSpec<CoachMessage> {
  return { path: `users/${userId}/coachMessages`, order: [['createdAt', 'desc']], limit: 20 };
}

export function askCoach(firebase: FirebaseServices, input: AskCoachInput): Promise<void> {
  return callFunction(firebase, 'askCoach', parseInput(askCoachSchema, input), ASK_COACH_TIMEOUT_MS);
}
