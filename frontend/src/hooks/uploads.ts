import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Mutation } from './useOnlineMutation';
import { useAccount } from '../context/AccountContext';
import type { UploadItem, UploadOperation } from '../offline/uploadItems';
import { showToast } from '../utils/feedback';

export function useUploadItems(): UploadItem[] {
  const { uploadQueue } = useAccount();
  return useSyncExternalStore(uploadQueue.subscribe, uploadQueue.getItems);
}

/** Succeeds once the operations are stored on the phone, online or not. */
export function useEnqueueOperations(): Mutation<UploadOperation[]> {
  const { uploadQueue } = useAccount();

  return useMutation({
    async mutationFn(operations: UploadOperation[]) {
      for (const operation of operations) await uploadQueue.enqueueOperation(operation);
    },
    onError: () => showToast('error', 'Couldn’t save on this phone. Free up some storage and try again.'),
  });
}
