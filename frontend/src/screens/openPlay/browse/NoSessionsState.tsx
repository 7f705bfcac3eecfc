import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { EmptyState } from '../../../components/states/EmptyState';
import type { SessionFilters } from '../../../hooks/openPlayFilters';

interface NoSessionsStateProps {
  filters: SessionFilters;
  onClearFilters: () => void;
  onCreate: () => void;
}

export function NoSessionsState({ filters, onClearFilters, onCreate }: NoSessionsStateProps): ReactElement {
  const { sport, date, maxDistance, level } = filters;
  const hasFilters = sport !== null || date !== 'any' || maxDistance !== null || level !== 'any';

  return (
    <EmptyState
      sport={sport ?? undefined}
      title={hasFilters ? 'No sessions found' : 'No sessions yet'}
      message={hasFilters ? 'Widen the search, or host a game.' : 'Host one, and players nearby can join.'}
    >
      <Row gap={8} justify="center" canWrap>
        {hasFilters && <Button isSmall label="Show all" variant="tinted" onPress={onClearFilters} />}
        <Button isSmall label="Create session" icon="add" onPress={onCreate} />
      </Row>
    </EmptyState>
  );
}
