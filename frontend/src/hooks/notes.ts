// STARTER
/** Returns the summary of the viewer's notes on `opponentIds`, or null if there are none. */
export function useCoachReminder(_opponentIds: readonly string[]): { summary: string } | null {
  return null;
}
