import { MINUTE_MS } from '@crosscourt/domain';
import { isSameDay } from 'date-fns/isSameDay';

import type { ThreadMessage } from '../../hooks/messages';

const MAX_GROUP_INTERVAL_MS = 10 * MINUTE_MS;

/** A group is a run of messages from one sender, shown under one name and above one time. */
export interface MessageRowLayout {
  id: string;
  message: ThreadMessage;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

function isSameGroup(older: ThreadMessage | undefined, newer: ThreadMessage | undefined): boolean {
  if (!older || !newer || older.senderId !== newer.senderId) return false;
  return (
    isSameDay(older.createdAt, newer.createdAt) && newer.createdAt - older.createdAt <= MAX_GROUP_INTERVAL_MS
  );
}

/** `messages` and the result are ordered newest first. */
export function buildMessageRows(messages: readonly ThreadMessage[]): MessageRowLayout[] {
  return messages.map((message, index) => {
    const older = messages[index + 1];
    return {
      id: message.id,
      message,
      isFirstOfDay: !older || !isSameDay(older.createdAt, message.createdAt),
      isFirstOfGroup: !isSameGroup(older, message),
      isLastOfGroup: !isSameGroup(message, messages[index - 1]),
    };
  });
}
