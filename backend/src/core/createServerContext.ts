import type { Instant } from '@crosscourt/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createCollections } from './collections';
import type { BackendServices, ServerContext } from './context';

export function createServerContext(services: BackendServices, now: Instant): ServerContext {
  const firestore = getFirestore();
  return { ...services, auth: getAuth(), firestore, collections: createCollections(firestore), now };
}
