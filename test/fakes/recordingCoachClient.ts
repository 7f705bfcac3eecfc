const CANNED_REPLY = ['1. **Go high.** ', 'He drops it short.'];

/**
 * Records each request, and answers it with the next of `scripts`, or else with a canned reply. In a
 * script a string is streamed, an `Error` is thrown and a function is awaited.
 */
export function createRecordingCoachClient(...scripts) {
  const requests = [];

  return {
    requests,
    /** Returns the decoded last message of the latest request. */
    getLatestPrompt: () => JSON.parse(requests.at(-1).messages.at(-1).content),
    async *streamReply(request) {
      const script = scripts[requests.length] ?? CANNED_REPLY;
      requests.push(request);

      for (const step of script) {
        if (step instanceof Error) throw step;
        if (typeof step === 'function') await step();
        else yield step;
      }
    },
  };
}
