import { deleteActivityData } from '../activities/deleteActivityData';
import { getCodeRequestLogRef } from '../auth/codeRequestLimits';
import { getSignInCodeRef } from '../auth/signInCodes';
import { deleteContactData } from '../contacts/deleteContactData';
import { getAccountStates } from '../core/accountState';
import type { ServerContext } from '../core/context';
import { deleteFeedContent } from '../feed/deleteFeedContent';
import { leaveAllGroups } from '../groups/leaveAllGroups';
import { deleteMessageData } from '../messages/deleteMessageData';
import { deleteReportData } from '../moderation/deleteReportData';
import { leaveAllSessions } from '../openPlay/leaveAllSessions';

function deleteUserDocuments({ firestore, collections }: ServerContext, userId: string): Promise<void> {
  return firestore.recursiveDelete(collections.users.doc(userId));
}

async function deleteSignInData(context: ServerContext, userId: string): Promise<void> {
  const {
    users: [authUser],
  } = await context.auth.getUsers([{ uid: userId }]);
  if (!authUser) return;

  if (authUser.email) {
    await Promise.all([
      getSignInCodeRef(context, authUser.email).delete(),
      getCodeRequestLogRef(context, authUser.email).delete(),
    ]);
  }
  await context.auth.deleteUser(userId);
}

/** The earlier steps still write summaries and notifications under the user, so those go near the end. */
const ERASURE_STEPS = [
  deleteActivityData,
  leaveAllGroups,
  leaveAllSessions,
  deleteFeedContent,
  deleteMessageData,
  deleteReportData,
  deleteContactData,
  deleteUserDocuments,
  deleteSignInData,
];

/** Removes everything of an account that is marked deleted. Every step is safe to repeat. */
export async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  for (const runStep of ERASURE_STEPS) await runStep(context, userId);
  await getAccountStates(context).doc(userId).update({ isDeletionPending: false });
}
