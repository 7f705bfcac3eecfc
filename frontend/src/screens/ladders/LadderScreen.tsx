// STARTER
export function LadderScreen(): null {
  return null;
}
