import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import type { QueryState } from '../../hooks/useLiveQuery';
import { useIsOnline } from '../../hooks/useNetwork';
import { ScrollContent } from '../screen/ScrollContent';

interface QueryPlaceholderProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactElement;
}

/** Stands in for data that has not loaded: the skeleton, an error with Retry, or the offline state. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps<unknown>): ReactElement {
  const isOnline = useIsOnline();
  return query.error || !isOnline ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

/** Fills a screen with its content once there is data, and with a `QueryPlaceholder` until then. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryPlaceholderProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  if (query.data !== undefined) return children(query.data);

  return (
    <ScrollContent>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </ScrollContent>
  );
}
