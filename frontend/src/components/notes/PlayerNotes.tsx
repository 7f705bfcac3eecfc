// STARTER
export function PlayerNotes(_props: { playerId: string }): null {
  return null;
}
