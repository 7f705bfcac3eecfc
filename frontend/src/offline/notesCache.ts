import type { QueryClient } from '@tanstack/react-query';

import type { FirebaseServices } from '../api/firebaseServices';

// STARTER
export async function prefetchNotes(
  _firebase: FirebaseServices,
  _queryClient: QueryClient,
  _userId: string,
): Promise<void> {}
