// STARTER
export function InviteToSessionSheet(_props: { userId: string }): null {
  return null;
}
