import { getAwayUntil, getLadderPosition, type Ladder, type LadderEntry } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import type { OrderDraft } from './useOrderDraft';
import { IconButton } from '../../../components/IconButton';
import { formatShortDate } from '../../../components/ladders/ladderText';
import { Row } from '../../../components/Layout';
import { ActionSheet, type SheetAction } from '../../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MovePositionSheet } from '../../../components/sheets/MovePositionSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useCommand } from '../../../hooks/useCommand';
import { useNow } from '../../../hooks/useNow';
import { useTeamName } from '../../../hooks/users';
import { EntryRow } from '../ranking/EntryRow';

interface ManagedEntryRowProps {
  ladder: Ladder;
  entry: LadderEntry;
  position: number;
  draft: OrderDraft;
}

export function ManagedEntryRow({ ladder, entry, position, draft }: ManagedEntryRowProps): ReactElement {
  const showSheet = useShowSheet();
  const name = useTeamName(entry.playerIds, { isViewerNamed: true });
  const awayUntil = getAwayUntil(entry, useNow());
  const endAway = useCommand('endLadderAway', { successMessage: 'Time away ended' });
  const removeEntry = useCommand('removeLadderEntry', { successMessage: 'Removed from the ladder' });
  const input = { ladderId: ladder.id, entryId: entry.id };

  function moveTo(newPosition: number): void {
    draft.moveEntry(entry.id, newPosition);
  }

  const actions: (SheetAction | false)[] = [
    {
      title: 'Move to a position',
      icon: 'swap-vertical',
      onPress: () =>
        showSheet(
          <MovePositionSheet
            title={`Move ${name}`}
            currentPosition={position}
            positionCount={draft.entries.length}
            onSubmit={moveTo}
          />,
        ),
    },
    awayUntil !== null && {
      title: 'End time away',
      subtitle: 'They can be challenged again at once.',
      icon: 'airplane-outline',
      tone: 'warning',
      onPress: () => endAway.mutate(input),
    },
    // A removal would make the unsaved order stale.
    !draft.hasChanges && {
      title: 'Remove from ladder',
      icon: 'person-remove-outline',
      tone: 'danger',
      onPress: () =>
        showSheet(
          <ConfirmSheet
            title={`Remove ${name}?`}
            message="They lose their place and points, and any open challenge is cancelled. Everyone below moves up one."
            confirmLabel="Remove"
            onConfirm={() => removeEntry.mutateAsync(input)}
          />,
        ),
    },
  ];
  return (
    <EntryRow
      entry={entry}
      position={position}
      movement={getLadderPosition(ladder, entry.id) - position}
      subtitle={awayUntil === null ? undefined : `Away until ${formatShortDate(awayUntil)}`}
      control={
        <Row gap={4}>
          <IconButton
            icon="arrow-up"
            label={`Move ${name} up`}
            isDisabled={position === 1}
            onPress={() => moveTo(position - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${name} down`}
            isDisabled={position === draft.entries.length}
            onPress={() => moveTo(position + 1)}
          />
        </Row>
      }
      onPress={() => showSheet(<ActionSheet title={name} actions={actions} />)}
    />
  );
}
