import type { ErrorCode } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useNetwork';
import { getErrorCode, getErrorMessage } from '../../utils/errorMessages';

const CONNECTION_ERROR_CODES: (ErrorCode | null)[] = [null, 'offline', 'unreachable', 'coach_unavailable'];

/** `error` is null for a reply that stalled, or that failed in an earlier session. */
export function FailedReplyNotice({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  const retryButton = <Button isSmall icon="refresh" label="Retry" onPress={onRetry} />;

  if (!CONNECTION_ERROR_CODES.includes(getErrorCode(error))) {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title="Not answered"
        message={getErrorMessage(error)}
      >
        {retryButton}
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title="Coach needs a connection"
      message={
        isOnline
          ? 'The answer didn’t come through. Your question is kept.'
          : 'Your question is kept. Retry when you’re back online.'
      }
    >
      {retryButton}
    </Notice>
  );
}
