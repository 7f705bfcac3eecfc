import { getLadderOrder, hasLadderOrder, type Ladder, type LadderEntry } from '@crosscourt/domain';
import { useState } from 'react';

import { useCommand } from '../../../hooks/useCommand';
import { getErrorCode } from '../../../utils/errorMessages';
import { showErrorToast } from '../../../utils/feedback';

export interface OrderDraft {
  /** The ladder's entries, in the unsaved order if there is one. */
  entries: LadderEntry[];
  hasChanges: boolean;
  isSaving: boolean;
  moveEntry: (entryId: string, position: number) => void;
  saveOrder: () => void;
  discardOrder: () => void;
}

/** Collects an admin's moves, so that they are saved, and announced in the feed, as one change. */
export function useOrderDraft(ladder: Ladder): OrderDraft {
  const [draft, setDraft] = useState<{ previousEntryIds: string[]; entryIds: string[] } | null>(null);
  const reorderLadder = useCommand('reorderLadder', {
    successMessage: 'Order saved',
    onSuccess: () => setDraft(null),
    onError(error) {
      showErrorToast(error);
      if (getErrorCode(error) === 'ladder_order_outdated') setDraft(null);
    },
  });

  function moveEntry(entryId: string, position: number): void {
    const previousEntryIds = draft?.previousEntryIds ?? getLadderOrder(ladder);
    const entryIds = (draft?.entryIds ?? previousEntryIds).filter((id) => id !== entryId);
    entryIds.splice(position - 1, 0, entryId);
    setDraft(hasLadderOrder(ladder, entryIds) ? null : { previousEntryIds, entryIds });
  }

  function saveOrder(): void {
    if (draft) reorderLadder.mutate({ ladderId: ladder.id, ...draft });
  }

  const entriesById = new Map(ladder.entries.map((entry) => [entry.id, entry]));
  return {
    entries: draft?.entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []) ?? ladder.entries,
    hasChanges: draft !== null,
    isSaving: reorderLadder.isPending,
    moveEntry,
    saveOrder,
    discardOrder: () => setDraft(null),
  };
}
