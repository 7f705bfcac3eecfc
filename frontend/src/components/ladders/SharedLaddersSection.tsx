// STARTER
export function SharedLaddersSection(_props: { userId: string }): null {
  return null;
}
