// STARTER
export function WearablesScreen(): null {
  return null;
}
