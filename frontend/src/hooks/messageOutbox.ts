import { extractLinks, type Message, type MessageTarget, type TextWithLinks } from '@crosscourt/domain';
import {
  type QueryClient,
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useIsOnline } from './useNetwork';
import { runCommand } from '../api/commands';
import { useUserId } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { OUTBOX_KEY_PREFIX } from '../offline/outboxKeys';
import { getErrorMessage } from '../utils/errorMessages';
import { showToast } from '../utils/feedback';

/** The outbox is an entry of the persisted query cache, so it outlives a screen and a restart of the app. */
const OUTBOX_KEY = [OUTBOX_KEY_PREFIX, 'messages'];

/** A message written on this phone that no snapshot has shown yet. */
interface OutboxItem extends Message {
  target: MessageTarget;
  /** True once the server has stored the message. `createdAt` is then the server's. */
  isAcknowledged: boolean;
}

export interface OutgoingMessage extends OutboxItem {
  status: 'sending' | 'failed' | 'sent';
}

interface MessageSender {
  /** Returns false, after an error toast, if the device is offline. */
  sendText: (target: MessageTarget, text: string) => boolean;
  retryMessage: (messageId: string) => void;
  discardMessage: (messageId: string) => void;
}

function findOutboxItem(queryClient: QueryClient, messageId: string): OutboxItem | undefined {
  return queryClient.getQueryData<OutboxItem[]>(OUTBOX_KEY)?.find(({ id }) => id === messageId);
}

function updateOutbox(queryClient: QueryClient, updateItems: (items: OutboxItem[]) => OutboxItem[]): void {
  queryClient.setQueryData<OutboxItem[]>(OUTBOX_KEY, (items = []) => updateItems(items));
}

/** Returns the outbox of every thread, oldest first. An unacknowledged item with no running request has failed. */
export function useOutbox(): OutgoingMessage[] {
  const { data: items = [] } = useQuery<OutboxItem[]>({ queryKey: OUTBOX_KEY, queryFn: skipToken });
  const sendingIds = useMutationState({
    filters: { mutationKey: OUTBOX_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as OutboxItem).id,
  });

  return items.map((item) => {
    if (item.isAcknowledged) return { ...item, status: 'sent' };
    return { ...item, status: sendingIds.includes(item.id) ? 'sending' : 'failed' };
  });
}

/** An acknowledged item that is older than a stored message belongs to a page that has not been loaded. */
function isSuperseded(item: OutboxItem, storedMessages: readonly Message[] = []): boolean {
  return storedMessages.some(
    ({ id, threadId, createdAt }) =>
      id === item.id || (item.isAcknowledged && threadId === item.threadId && createdAt > item.createdAt),
  );
}

/** Returns the outgoing messages of a thread, and removes from the outbox those that `storedMessages` covers. */
export function useThreadOutbox(threadId: string, storedMessages: Message[] | undefined): OutgoingMessage[] {
  const queryClient = useQueryClient();
  const messages = useOutbox().filter((message) => message.threadId === threadId);
  const hasSupersededItem = messages.some((message) => isSuperseded(message, storedMessages));

  useEffect(() => {
    if (!hasSupersededItem) return;
    updateOutbox(queryClient, (items) => items.filter((item) => !isSuperseded(item, storedMessages)));
  }, [queryClient, hasSupersededItem, storedMessages]);

  return messages.filter((message) => !isSuperseded(message, storedMessages));
}

export function useMessageSender(threadId: string): MessageSender {
  const { firebase, linkBaseUrl } = useServices();
  const queryClient = useQueryClient();
  const senderId = useUserId();
  const isOnline = useIsOnline();

  const { mutate: uploadItem } = useMutation({
    mutationKey: OUTBOX_KEY,
    // Mutations with the same scope run one at a time, which keeps a thread's messages in order.
    scope: { id: threadId },
    mutationFn: ({ id, target, text, links }: OutboxItem) =>
      runCommand(firebase, 'sendMessage', { messageId: id, target, text, links }),
    onSuccess: ({ createdAt }, { id }) =>
      updateOutbox(queryClient, (items) =>
        items.map((item) => (item.id === id ? { ...item, createdAt, isAcknowledged: true } : item)),
      ),
    onError(error, { id }) {
      // If only the reply was lost, a snapshot may already have removed the item.
      if (findOutboxItem(queryClient, id)) showToast('error', `Message not sent. ${getErrorMessage(error)}`);
    },
  });

  function sendItem(item: OutboxItem): boolean {
    if (!isOnline) {
      showToast('error', 'You’re offline. Send your message when you’re back online.');
      return false;
    }
    uploadItem(item);
    updateOutbox(queryClient, (items) => [...items.filter(({ id }) => id !== item.id), item]);
    return true;
  }

  function buildItem(target: MessageTarget, content: TextWithLinks): OutboxItem {
    const message = { ...content, id: randomUUID(), threadId, senderId, proposal: null, isDeleted: false };
    return { ...message, target, isAcknowledged: false, createdAt: Date.now() };
  }

  return {
    sendText: (target, text) => sendItem(buildItem(target, extractLinks(text, linkBaseUrl))),
    retryMessage(messageId) {
      const item = findOutboxItem(queryClient, messageId);
      if (item) sendItem({ ...item, createdAt: Date.now() });
    },
    discardMessage: (messageId) =>
      updateOutbox(queryClient, (items) => items.filter(({ id }) => id !== messageId)),
  };
}
