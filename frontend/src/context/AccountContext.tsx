import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import type { FirebaseServices } from '../api/firebaseServices';
import { createQueryClient, persistQueryCache } from '../offline/queryCache';
import { uploadOperation } from '../offline/uploadOperation';
import { UploadQueue } from '../offline/UploadQueue';

interface Account {
  userId: string;
  queryClient: QueryClient;
  uploadQueue: UploadQueue;
}

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
export { useAccount };

export function useUserId(): string {
  return useAccount().userId;
}

function createAccount(firebase: FirebaseServices, userId: string): Account {
  const queryClient = createQueryClient();
  const uploadQueue = new UploadQueue(userId, (operation) =>
    uploadOperation({ firebase, queryClient, userId }, operation),
  );
  return { userId, queryClient, uploadQueue };
}

/** Owns one account's cache and upload queue. Render it with `key={userId}`, so that accounts share neither. */
export function AccountProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>): ReactElement | null {
  const { firebase } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [account] = useState(() => createAccount(firebase, userId));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const [stopPersisting, cacheRestoration] = persistQueryCache(account.queryClient, account.userId);
    Promise.all([cacheRestoration, account.uploadQueue.startUploading()]).then(
      () => setIsRestored(true),
      showBoundary,
    );

    return () => {
      stopPersisting();
      account.uploadQueue.stopUploading();
    };
  }, [account, showBoundary]);

  if (!isRestored) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
