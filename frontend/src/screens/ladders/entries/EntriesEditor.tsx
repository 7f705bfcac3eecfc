import { getLadderOrder, type Ladder, SPORT_NAMES } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AddEntriesButton } from './AddEntriesButton';
import { ManagedEntryRow } from './ManagedEntryRow';
import { useOrderDraft } from './useOrderDraft';
import { Button } from '../../../components/Button';
import { formatEntryCount } from '../../../components/ladders/ladderText';
import { Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Footer } from '../../../components/screen/Footer';
import { Toolbar } from '../../../components/screen/ScreenHeader';
import { Section } from '../../../components/Section';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import { useCommand } from '../../../hooks/useCommand';
import { joinDetails } from '../../../utils/joinDetails';
import { EntryList } from '../ranking/EntryList';

export function EntriesEditor({ ladder }: { ladder: Ladder }): ReactElement {
  const showSheet = useShowSheet();
  const draft = useOrderDraft(ladder);
  const orderByRating = useCommand('orderLadderByRating', {
    successMessage: 'Ordered by rating',
    onSuccess: draft.discardOrder,
  });
  useDiscardGuard(draft.hasChanges);

  const orderByRatingSheet = (
    <ConfirmSheet
      title="Order by rating?"
      message="This replaces every position, including those won in challenges. Points stay, and the feed shows who moved."
      confirmLabel="Replace the order"
      onConfirm={() =>
        orderByRating.mutateAsync({ ladderId: ladder.id, previousEntryIds: getLadderOrder(ladder) })
      }
    />
  );
  return (
    <>
      <Toolbar>
        <ListCard>
          <ListRow
            icon="stats-chart"
            tone="success"
            title="Order by rating"
            subtitle={`Highest ${SPORT_NAMES[ladder.sport].toLowerCase()} rating first`}
            onPress={() => showSheet(orderByRatingSheet)}
          />
        </ListCard>
        <Section
          label={joinDetails(
            formatEntryCount(ladder),
            draft.hasChanges ? 'not saved yet' : 'tap one for more',
          )}
        />
      </Toolbar>
      <EntryList
        entries={draft.entries}
        renderEntry={(entry, position) => (
          <ManagedEntryRow ladder={ladder} entry={entry} position={position} draft={draft} />
        )}
      />
      <Footer>
        {draft.hasChanges ? (
          <Row gap={10}>
            <Button isFlexible label="Undo moves" variant="secondary" onPress={draft.discardOrder} />
            <Button isFlexible label="Save order" isBusy={draft.isSaving} onPress={draft.saveOrder} />
          </Row>
        ) : (
          <AddEntriesButton ladder={ladder} />
        )}
      </Footer>
    </>
  );
}
