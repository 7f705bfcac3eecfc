import type { AppLink } from '@crosscourt/domain';

// STARTER
export function LinkCard(_props: { link: AppLink }): null {
  return null;
}
