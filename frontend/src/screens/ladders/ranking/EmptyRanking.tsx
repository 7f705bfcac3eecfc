import type { Ladder } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { useIsLadderAdmin } from '../../../hooks/ladders';
import { AddEntriesButton } from '../entries/AddEntriesButton';

export function EmptyRanking({ ladder }: { ladder: Ladder }): ReactElement {
  const canAddEntries = useIsLadderAdmin(ladder) && ladder.active;

  return (
    <ScrollContent>
      <EmptyState
        icon="podium"
        sport={ladder.sport}
        title="Nobody on the ladder"
        message={
          canAddEntries
            ? 'Add members now, or let them join by themselves.'
            : 'The first to join starts at the top.'
        }
      >
        {canAddEntries && <AddEntriesButton ladder={ladder} />}
      </EmptyState>
    </ScrollContent>
  );
}
