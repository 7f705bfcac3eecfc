import type { CoachClient } from '../../backend/src/coach/coachClient';
import { createDemoCoachClient } from '../fakes/demoCoachClient';

const DEMO_WORD_DELAY_MS = 45;

/** Returns the production client if `COACH_BASE_URL` is set, and the demo coach otherwise. */
export function createDevCoachClient(
  environment: Record<string, string | undefined> = process.env,
): CoachClient {
  const { COACH_BASE_URL: baseUrl, COACH_MODEL: model, COACH_API_KEY: apiKey } = environment;
  if (!baseUrl) return createDemoCoachClient(DEMO_WORD_DELAY_MS);
  if (!model) throw new Error('COACH_MODEL must be set when COACH_BASE_URL is set');

  return {
    async *streamReply(request) {
      // Every test file imports this module, and the `ai` package is slow to load.
      const { createChatCompletionsClient } = await import('../../backend/src/coach/chatCompletionsClient');
      yield* createChatCompletionsClient({ baseUrl, model, apiKey }).streamReply(request);
    },
  };
}
