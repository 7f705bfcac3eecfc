// STARTER
export function GroupFormScreen(): null {
  return null;
}
