import type { AppLink } from '@crosscourt/domain';

// STARTER
export function ShareSheet(_props: { link: AppLink; title: string }): null {
  return null;
}
