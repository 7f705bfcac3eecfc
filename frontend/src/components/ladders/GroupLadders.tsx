// STARTER
export function GroupLadders(_props: { groupId: string }): null {
  return null;
}
