// STARTER
export function CoachScreen(): null {
  return null;
}
