// STARTER
export function TournamentFormScreen(): null {
  return null;
}
