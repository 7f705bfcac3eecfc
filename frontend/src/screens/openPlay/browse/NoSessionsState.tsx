import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import type { SessionFilters } from '../../../hooks/openPlayFilters';

export function NoSessionsState({
  filters,
  onClearFilters,
}: {
  filters: SessionFilters;
  onClearFilters: () => void;
}): ReactElement {
  const { sport, date, maxDistance, level } = filters;
  const hasFilters = sport !== null || date !== 'any' || maxDistance !== null || level !== 'any';

  if (!hasFilters)
    return (
      <EmptyState title="No sessions yet" message="Create the first one, and players nearby can join you." />
    );
  return (
    <EmptyState
      sport={sport ?? undefined}
      title="No sessions found"
      message="Look further afield, or create one for players nearby to join."
    >
      <Button label="Show all sessions" variant="tinted" onPress={onClearFilters} />
    </EmptyState>
  );
}
