import type { PropsWithChildren, ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../Button';
import { EmptyState } from './EmptyState';
import { BareScreen } from '../screen/Screen';

export function CrashFallback({
  resetErrorBoundary,
  children,
}: PropsWithChildren<FallbackProps>): ReactElement {
  return (
    <BareScreen>
      <EmptyState
        icon="alert"
        title="Something went wrong"
        message="This screen stopped working. Everything you saved is safe."
      >
        <Button label="Retry" icon="refresh" onPress={resetErrorBoundary} />
        {children}
      </EmptyState>
    </BareScreen>
  );
}
