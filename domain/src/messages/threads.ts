import { type Instant, removeDuplicates, sortByKey, truncateText } from '../common';
import type { Message, MessagePreview, Thread } from './types';

const PREVIEW_LENGTH = 100;

export function getSessionThreadId(sessionId: string): string {
  return `session_${sessionId}`;
}

/** Returns the same id for either order of the two users, so that a pair has one thread. */
export function getDirectThreadId(userId: string, otherId: string): string {
  return `direct_${[userId, otherId].sort().join('_')}`;
}

export function buildThread(fields: Pick<Thread, 'id' | 'memberIds' | 'session'>, now: Instant): Thread {
  return { ...fields, unreadMemberIds: [], unreadCounts: {}, previews: {}, createdAt: now, updatedAt: now };
}

export function buildDirectThread(userId: string, otherId: string, now: Instant): Thread {
  return buildThread(
    { id: getDirectThreadId(userId, otherId), memberIds: [userId, otherId], session: null },
    now,
  );
}

export function getOtherThreadMemberIds(thread: Thread, userId: string): string[] {
  return thread.memberIds.filter((memberId) => memberId !== userId);
}

/** Returns `now`, or a later instant if needed to keep the messages of `thread` in the order they were stored. */
export function getNextMessageTime(thread: Thread, now: Instant): Instant {
  return Math.max(now, thread.updatedAt + 1);
}

function getPreviewKind({ text, proposal, isDeleted }: Message): MessagePreview['kind'] {
  if (isDeleted) return 'deleted';
  if (proposal) return 'proposed';
  return text === '' ? 'link' : 'text';
}

export function buildMessagePreview(message: Message): MessagePreview {
  return {
    messageId: message.id,
    senderId: message.senderId,
    kind: getPreviewKind(message),
    text: truncateText(message.text.replace(/\s+/g, ' '), PREVIEW_LENGTH),
    createdAt: message.createdAt,
  };
}

/** Returns `thread` with `preview` as its latest event, unread by each of `recipientIds`. */
export function addThreadPreview(
  thread: Thread,
  preview: MessagePreview,
  recipientIds: readonly string[],
): Thread {
  const unreadCounts = { ...thread.unreadCounts };
  for (const recipientId of recipientIds) unreadCounts[recipientId] = (unreadCounts[recipientId] ?? 0) + 1;

  return {
    ...thread,
    unreadMemberIds: removeDuplicates([...thread.unreadMemberIds, ...recipientIds]),
    unreadCounts,
    previews: { ...thread.previews, [preview.senderId]: preview },
    updatedAt: preview.createdAt,
  };
}

/** Returns the latest preview of `thread` whose sender is not in `blockedIds`. */
export function getVisiblePreview(thread: Thread, blockedIds: readonly string[]): MessagePreview | null {
  const previews = Object.values(thread.previews).filter(({ senderId }) => !blockedIds.includes(senderId));
  return sortByKey(previews, ({ createdAt }) => createdAt).at(-1) ?? null;
}
