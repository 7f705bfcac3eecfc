export interface CoachRequest {
  messages: { role: 'system' | 'user' | 'assistant'; content: string }[];
}

export interface CoachClient {
  /** Yields the reply in pieces. Throws if the server refuses, stalls or cuts the reply off. */
  streamReply: (request: CoachRequest) => AsyncIterable<string>;
}
