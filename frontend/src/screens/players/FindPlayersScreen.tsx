// STARTER
export function FindPlayersScreen(): null {
  return null;
}
