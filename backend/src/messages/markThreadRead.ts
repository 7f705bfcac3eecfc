import type { CommandInput } from '@crosscourt/domain';

import { getThreadNotificationRefs } from './threadNotifications';
import { clearUnreadCount, getOwnThread } from './threadStore';
import { type CommandContext, runTransaction } from '../core/context';

export async function markThreadRead(
  commandContext: CommandContext,
  { threadId }: CommandInput<'markThreadRead'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, userId } = context;
    await getOwnThread(context, threadId);
    const notifications = await transaction.getAll(...getThreadNotificationRefs(context, userId, threadId));

    clearUnreadCount(context, threadId, userId);
    for (const { ref } of notifications.filter(({ exists }) => exists))
      transaction.update(ref, { isRead: true });
  });
}
