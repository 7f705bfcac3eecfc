import type { Post } from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';
import { getRequiredDocument, queryDocuments } from '../core/documents';
import { createNotifications } from '../notifications/createNotifications';

/**
 * Unpins the group's current announcement and notifies every member but `adminId` of `post`. The
 * caller then writes `post` itself. Must be the transaction's last read.
 */
export async function replaceAnnouncement(
  context: TransactionContext,
  post: Post,
  adminId: string,
): Promise<void> {
  const { transaction, collections } = context;
  const { groupId } = post;
  const [group, pinnedPosts, memberships] = await Promise.all([
    getRequiredDocument(transaction, collections.groups.doc(groupId)),
    queryDocuments(
      transaction,
      collections.posts.where('groupId', '==', groupId).where('isPinned', '==', true),
    ),
    queryDocuments(transaction, collections.memberships.where('groupId', '==', groupId)),
  ]);

  for (const { id } of pinnedPosts) transaction.update(collections.posts.doc(id), { isPinned: false });

  const recipientIds = memberships.map(({ userId }) => userId).filter((userId) => userId !== adminId);
  createNotifications(context, recipientIds, {
    id: `announcement_${groupId}`,
    kind: 'announcement_pinned',
    subject: group.name,
    link: { type: 'post', id: post.id },
  });
}
