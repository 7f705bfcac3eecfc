import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { COACH_STALL_TIMEOUT_MS, SECOND_MS } from '@crosscourt/domain';
import { streamText } from 'ai';

import type { CoachClient } from './coachClient';

/** Ends an attempt before the app reports it as stalled and offers a retry. */
const DEFAULT_IDLE_TIMEOUT_MS = COACH_STALL_TIMEOUT_MS - 5 * SECOND_MS;

/** Leaves `askCoach` time to record the failure before the function's own timeout. */
const TOTAL_TIMEOUT_MS = 150 * SECOND_MS;

const MAX_OUTPUT_TOKEN_COUNT = 4096;

interface ChatCompletionsSettings {
  /** The URL under which the server has `/chat/completions`, such as "https://llm.example.com/v1". */
  baseUrl: string;
  model: string;
  /** Sent as a bearer token unless it is empty. */
  apiKey?: string;
  /** The longest wait for the first or the next piece of text. */
  idleTimeoutMs?: number;
}

/** Returns a client for any server that implements streaming Chat Completions. */
export function createChatCompletionsClient({
  baseUrl,
  model,
  apiKey,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
}: ChatCompletionsSettings): CoachClient {
  const provider = createOpenAICompatible({ name: 'coach', baseURL: baseUrl, apiKey });

  return {
    async *streamReply({ messages }) {
      const controller = new AbortController();
      let idleTimer = setTimeout(() => controller.abort(), idleTimeoutMs);
      const totalTimer = setTimeout(() => controller.abort(), TOTAL_TIMEOUT_MS);

      try {
        const { fullStream } = streamText({
          model: provider.chatModel(model),
          messages,
          allowSystemInMessages: true,
          maxOutputTokens: MAX_OUTPUT_TOKEN_COUNT,
          maxRetries: 0,
          abortSignal: controller.signal,
          // The default handler logs the error together with the request body, which holds private notes.
          onError: () => undefined,
        });

        // The stream reports failures as parts, and ends without throwing.
        let finishReason = 'timeout';
        for await (const part of fullStream) {
          if (part.type === 'error') throw part.error;
          if (part.type === 'finish') finishReason = part.finishReason;
          if (part.type === 'text-delta') {
            clearTimeout(idleTimer);
            idleTimer = setTimeout(() => controller.abort(), idleTimeoutMs);
            yield part.text;
          }
        }
        if (finishReason !== 'stop') {
          throw Object.assign(new Error(`reply ended with finishReason ${finishReason}`), {
            code: finishReason,
          });
        }
      } finally {
        clearTimeout(idleTimer);
        clearTimeout(totalTimer);
        controller.abort();
      }
    },
  };
}
