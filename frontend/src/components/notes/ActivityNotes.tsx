// STARTER
export function ActivityNotes(_props: { activityId: string }): null {
  return null;
}
