// STARTER
export function PostComposerScreen(): null {
  return null;
}
