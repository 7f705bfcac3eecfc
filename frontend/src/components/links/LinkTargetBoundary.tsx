import type { AppLink } from '@crosscourt/domain';
import type { ReactElement, ReactNode } from 'react';

import type { QueryState } from '../../hooks/useLiveQuery';
import { EmptyState } from '../states/EmptyState';
import { QueryBoundary } from '../states/QueryBoundary';

interface LinkTargetBoundaryProps<Data> {
  link: AppLink;
  query: QueryState<Data | null>;
  skeleton: ReactElement;
  children: (data: Data) => ReactNode;
}

// STARTER: "Members only" is missing.
/** A `QueryBoundary` for a screen that a link can open, adding "No longer available" and "Members only". */
export function LinkTargetBoundary<Data>({
  query,
  skeleton,
  children,
}: LinkTargetBoundaryProps<Data>): ReactElement {
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {(data) =>
        data === null ? (
          <EmptyState icon="unlink" title="No longer available" message="It has been deleted." />
        ) : (
          children(data)
        )
      }
    </QueryBoundary>
  );
}
