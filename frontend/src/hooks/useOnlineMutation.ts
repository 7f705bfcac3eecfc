import { DomainError } from '@crosscourt/domain';
import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { showErrorToast, showToast } from '../utils/feedback';

export interface MutationOptions<Input, Output> extends Pick<UseMutationOptions, 'mutationKey' | 'scope'> {
  /** Shown as a toast, with a haptic. */
  successMessage?: string;
  onSuccess?: (output: Output, input: Input) => void;
  /** Replaces the default error toast. Pass null if the screen shows `error` itself. */
  onError?: ((error: Error, input: Input) => void) | null;
}

export type Mutation<Input, Output = void> = UseMutationResult<Output, Error, Input>;

/** A mutation that needs a connection, and fails at once with `offline` when there is none. */
export function useOnlineMutation<Input = void, Output = void>(
  sendRequest: (input: Input) => Promise<Output>,
  { successMessage, onSuccess, onError = showErrorToast, ...options }: MutationOptions<Input, Output> = {},
): Mutation<Input, Output> {
  return useMutation({
    ...options,
    mutationFn(input: Input) {
      if (!onlineManager.isOnline()) throw new DomainError('offline', 'device is offline');
      return sendRequest(input);
    },
    onSuccess(output, input) {
      if (successMessage) showToast('success', successMessage);
      onSuccess?.(output, input);
    },
    onError: (error, input) => onError?.(error, input),
  });
}
