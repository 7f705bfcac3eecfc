// STARTER
export function GroupTournaments(_props: { groupId: string }): null {
  return null;
}
