// STARTER
export function LadderFormScreen(): null {
  return null;
}
