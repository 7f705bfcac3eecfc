// STARTER
export function PlayerProfileScreen(): null {
  return null;
}
