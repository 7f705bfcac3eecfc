import { eraseAccount } from './eraseAccount';
import { getAccountStates } from '../core/accountState';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/processInPages';

export function resumeAccountDeletions(context: ServerContext): Promise<void> {
  const pendingQuery = getAccountStates(context).where('isDeletionPending', '==', true);
  return processInPages(pendingQuery, ({ id: userId }) => eraseAccount(context, userId));
}
