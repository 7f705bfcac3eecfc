// STARTER
export function GroupFeed(_props: { groupId: string }): null {
  return null;
}
