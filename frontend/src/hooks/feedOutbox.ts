import { DomainError } from '@crosscourt/domain';
import { onlineManager, skipToken, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useOnlineMutation } from './useOnlineMutation';
import { getQueryKey, type ListSpec } from '../api/querySpecs';
import { OUTBOX_KEY_PREFIX } from '../offline/outboxKeys';
import { showErrorToast } from '../utils/feedback';

/** The state of an item that the server has not acknowledged. */
export interface Delivery {
  isSending: boolean;
  retrySending: () => void;
  discardItem: () => void;
}

export interface Outbox<Item> {
  /** Items that the server's list does not hold yet, newest first. */
  unsentItems: Item[];
  /** Returns null for an item that has been delivered. */
  getDelivery: (item: Item) => Delivery | null;
  /** Returns true once the outbox holds `item`. Offline it shows a toast and returns false. */
  submitItem: (item: Item) => boolean;
}

/**
 * Holds the viewer's additions to the list `spec` until `sendItem` succeeds. They live in the persisted
 * query cache, so one that fails, or is cut off by the app closing, can still be retried.
 */
export function useFeedOutbox<Item extends { id: string }>(
  spec: ListSpec<Item>,
  sendItem: (item: Item) => Promise<void>,
  successMessage?: string,
): Outbox<Item> {
  const queryClient = useQueryClient();
  const listKey = getQueryKey(spec);
  const outboxKey = [OUTBOX_KEY_PREFIX, spec];
  const { data: listedItems = [] } = useQuery<Item[]>({ queryKey: listKey, queryFn: skipToken });
  const { data: outboxItems = [] } = useQuery<Item[]>({ queryKey: outboxKey, queryFn: skipToken });

  function prependItem(items: Item[], item: Item): Item[] {
    return items.some(({ id }) => id === item.id) ? items : [item, ...items];
  }

  function removeFromOutbox(itemId: string): void {
    queryClient.setQueryData<Item[]>(outboxKey, (items) => items?.filter(({ id }) => id !== itemId));
  }

  const sending = useOnlineMutation(sendItem, {
    mutationKey: outboxKey,
    // Mutations of one scope run in order.
    scope: { id: JSON.stringify(outboxKey) },
    successMessage,
    onSuccess(_output, item) {
      // The response can arrive before the snapshot that holds the item.
      queryClient.setQueryData<Item[]>(listKey, (items) => items && prependItem(items, item));
      removeFromOutbox(item.id);
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey: outboxKey, status: 'pending' },
    select: ({ state }) => (state.variables as Item).id,
  });

  // A request can time out and still reach the server; the snapshot is then its only acknowledgement.
  const listedIds = listedItems.map(({ id }) => id);
  const deliveredId = outboxItems.find(({ id }) => listedIds.includes(id))?.id;
  const removeDeliveredItem = useEffectEvent(removeFromOutbox);
  useEffect(() => {
    if (deliveredId !== undefined) removeDeliveredItem(deliveredId);
  }, [deliveredId]);

  const unsentItems = outboxItems.filter(({ id }) => !listedIds.includes(id));

  function getDelivery(item: Item): Delivery | null {
    if (!unsentItems.includes(item)) return null;
    return {
      isSending: sendingIds.includes(item.id),
      retrySending: () => sending.mutate(item),
      discardItem: () => removeFromOutbox(item.id),
    };
  }

  function submitItem(item: Item): boolean {
    if (!onlineManager.isOnline()) {
      showErrorToast(new DomainError('offline', `cannot send ${spec.path}/${item.id} while offline`));
      return false;
    }
    sending.mutate(item);
    queryClient.setQueryData<Item[]>(outboxKey, (items = []) => prependItem(items, item));
    return true;
  }

  return { unsentItems, getDelivery, submitItem };
}
