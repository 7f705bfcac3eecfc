// STARTER
export function LadderEntriesScreen(): null {
  return null;
}
