import { type ErrorCode, SECOND_MS } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getErrorCode, getErrorMessage } from '../../utils/errorMessages';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Notice } from '../Notice';

const SLOW_REQUEST_DELAY_MS = 6 * SECOND_MS;

const RETRYABLE_ERROR_CODES: (ErrorCode | null)[] = ['offline', 'unreachable', 'email_not_sent', null];

interface RequestStatusProps {
  request: { isPending: boolean; error: Error | null };
  onRetry: () => void;
}

/** Explains a sign-in request that is slow or has failed, with Retry where that can help. */
export function RequestStatus({
  request: { isPending, error },
  onRetry,
}: RequestStatusProps): ReactElement | null {
  const isSlow = useDebouncedValue(isPending, SLOW_REQUEST_DELAY_MS) && isPending;

  if (error && !RETRYABLE_ERROR_CODES.includes(getErrorCode(error)))
    return <FieldError message={getErrorMessage(error)} />;
  if (!error && !isSlow) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={error ? getErrorMessage(error) : 'This is taking longer than usual.'}
    >
      <Button isSmall label="Retry" icon="refresh" onPress={onRetry} />
    </Notice>
  );
}
