import type { Ladder } from '@crosscourt/domain';

import type { DocumentSpec } from './querySpecs';

export function getLadderSpec(ladderId: string): DocumentSpec<Ladder> {
  return { path: `ladders/${ladderId}` };
}
