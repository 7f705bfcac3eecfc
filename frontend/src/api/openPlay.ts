import type { OpenSession } from '@crosscourt/domain';

import type { DocumentSpec } from './querySpecs';

export function getSessionSpec(sessionId: string): DocumentSpec<OpenSession> {
  return { path: `openSessions/${sessionId}` };
}
