import {
  buildDirectThread,
  getVisiblePreview,
  type Message,
  sortByKey,
  type Thread,
} from '@crosscourt/domain';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { type OutgoingMessage, useOutbox, useThreadOutbox } from './messageOutbox';
import { useCommand } from './useCommand';
import { type ListState, type QueryState, useLiveList } from './useLiveQuery';
import { useIsOnline } from './useNetwork';
import { useConnections } from './users';
import { getMessagesSpec, getThreadSpec, getThreadsSpec, getUnreadThreadsSpec } from '../api/messages';
import { useUserId } from '../context/AccountContext';
import { ScreenFocusContext } from '../context/ScreenFocusContext';

export type ThreadMessage = Message & Pick<OutgoingMessage, 'status'>;

export function useUnreadThreadCount(): number {
  return useLiveList(getUnreadThreadsSpec(useUserId())).data?.length ?? 0;
}

/** Returns the viewer's threads, latest first, including those whose first message is still in the outbox. */
export function useThreads(): ListState<Thread> {
  const userId = useUserId();
  const { blockedIds } = useConnections();
  const query = useLiveList(getThreadsSpec(userId));
  const unsentThreads = useOutbox().flatMap(({ target, status, createdAt }) =>
    target.type === 'player' && status !== 'sent'
      ? [buildDirectThread(userId, target.userId, createdAt)]
      : [],
  );
  if (!query.data) return query;

  const threadsById = new Map([...unsentThreads, ...query.data].map((thread) => [thread.id, thread]));
  const data = sortByKey(
    [...threadsById.values()],
    (thread) => -(getVisiblePreview(thread, blockedIds) ?? thread).createdAt,
  );
  return { ...query, data };
}

/** `data` is null if the thread does not exist or the viewer is not a member. */
export function useThread(threadId: string): QueryState<Thread | null> {
  const query = useLiveList(getThreadSpec(useUserId(), threadId));
  return { ...query, data: query.data && (query.data[0] ?? null) };
}

/**
 * Returns a thread's messages, newest first, with the viewer's outgoing ones and without those of blocked
 * players. `isStored` is false for a thread that its first message has yet to create.
 */
export function useMessages(thread: Thread, isStored: boolean): ListState<ThreadMessage> {
  const { blockedIds } = useConnections();
  const query = useLiveList(isStored ? getMessagesSpec(thread.id) : null);
  const outgoingMessages = useThreadOutbox(thread.id, query.data);
  if (isStored && !query.data && outgoingMessages.length === 0) return { ...query, data: undefined };

  // A one-to-one history stays visible after a block, so that its messages can be reported.
  const storedMessages = (query.data ?? [])
    .filter(({ senderId }) => !thread.session || !blockedIds.includes(senderId))
    .map((message): ThreadMessage => ({ ...message, status: 'sent' }));
  return { ...query, data: [...outgoingMessages.reverse(), ...storedMessages] };
}

function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Marks `thread` as read while it is in view. A failure is silent, because the thread simply stays unread. */
export function useMarkThreadRead({ id: threadId, unreadMemberIds, updatedAt }: Thread): void {
  const isUnread = unreadMemberIds.includes(useUserId());
  const isOnline = useIsOnline();
  const isScreenFocused = useContext(ScreenFocusContext);
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const { mutate: markThreadRead } = useCommand('markThreadRead', { onError: null });
  const canMarkRead = isUnread && isOnline && isScreenFocused && isAppFocused;

  useEffect(() => {
    if (canMarkRead) markThreadRead({ threadId });
  }, [canMarkRead, markThreadRead, threadId, updatedAt]);
}

/** Holds the composer's text, and restores it when the thread is opened again. */
export function useMessageDraft(threadId: string): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['messageDraft', threadId];
  const [text, setText] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  const saveDraft = useEffectEvent(() => void queryClient.setQueryData(queryKey, text));
  useEffect(() => () => saveDraft(), []);

  return [text, setText];
}
