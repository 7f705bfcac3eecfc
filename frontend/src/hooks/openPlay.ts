import type { OpenSession } from '@crosscourt/domain';

import { type QueryState, useLiveDocument } from './useLiveQuery';
import { getSessionSpec } from '../api/openPlay';

export function useSession(sessionId: string | null): QueryState<OpenSession | null> {
  return useLiveDocument(sessionId === null ? null : getSessionSpec(sessionId));
}
