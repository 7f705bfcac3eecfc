// STARTER
export function BlockedPlayersScreen(): null {
  return null;
}
