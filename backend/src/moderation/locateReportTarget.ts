import type { Report, ReportTarget } from '@crosscourt/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { Caller, TransactionContext } from '../core/context';
import { getRequiredDocument } from '../core/documents';
import { assertGroupMember } from '../groups/memberships';
import { getOwnThread } from '../messages/threadStore';

type ReporterContext = TransactionContext & Caller;
type TargetLocation = Pick<Report, 'targetPath' | 'reportedUserId'>;

async function locateGroupContent<Content extends { groupId: string; authorId: string | null }>(
  context: ReporterContext,
  contentRef: DocumentReference<Content>,
): Promise<TargetLocation> {
  const { groupId, authorId } = await getRequiredDocument(context.transaction, contentRef);
  await assertGroupMember(context, groupId, context.userId);
  return { targetPath: contentRef.path, reportedUserId: authorId };
}

/** Returns the path and author of `target`. Throws unless it exists and the caller may read it. */
export async function locateReportTarget(
  context: ReporterContext,
  target: ReportTarget,
): Promise<TargetLocation> {
  const { transaction, collections, userId } = context;

  switch (target.type) {
    case 'problem':
      return { targetPath: null, reportedUserId: null };
    case 'post':
      return locateGroupContent(context, collections.posts.doc(target.id));
    case 'comment':
      return locateGroupContent(context, collections.comments.doc(target.id));
    case 'player': {
      const userRef = collections.users.doc(target.id);
      await getRequiredDocument(transaction, userRef);
      return { targetPath: userRef.path, reportedUserId: target.id };
    }
    case 'coach_reply': {
      const replyRef = collections.getCoachMessages(userId).doc(target.id);
      await getRequiredDocument(transaction, replyRef);
      return { targetPath: replyRef.path, reportedUserId: null };
    }
    case 'message': {
      await getOwnThread(context, target.threadId);
      const messageRef = collections.getMessages(target.threadId).doc(target.id);
      const { senderId } = await getRequiredDocument(transaction, messageRef);
      return { targetPath: messageRef.path, reportedUserId: senderId };
    }
  }
}
