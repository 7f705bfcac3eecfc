// STARTER
export function SessionFormScreen(): null {
  return null;
}
