import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { buildDemoReply } from './demoCoachReply';
import type { CoachPrompt } from '../../backend/src/coach/buildCoachRequest';
import type { CoachClient } from '../../backend/src/coach/coachClient';

/** Returns a coach that needs no model. It streams one word every `wordDelayMs`. */
export function createDemoCoachClient(wordDelayMs: number): CoachClient {
  return {
    async *streamReply({ messages }) {
      const { context } = JSON.parse(messages.at(-1)?.content ?? '') as CoachPrompt;

      for (const word of buildDemoReply(context).split(/(?<= )/)) {
        if (wordDelayMs > 0) await waitForTimeout(wordDelayMs);
        yield word;
      }
    },
  };
}
