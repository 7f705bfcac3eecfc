// STARTER
export function SportLevelsScreen(): null {
  return null;
}
