import type { Activity } from '@crosscourt/domain';

// STARTER
export function ActivityHealthCard(_props: { activity: Activity }): null {
  return null;
}
