// STARTER
export function LatestPostsSection(): null {
  return null;
}
