import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useNetwork';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It will load when you’re back online."
      />
    );
  }
  return (
    <EmptyState icon="alert" title="That didn’t load" message={getErrorMessage(error)}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
