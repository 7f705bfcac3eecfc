import { isActivityOverdue, isMatchActivity } from '@crosscourt/domain';

import { finalizeMatch } from './finalizeMatch';
import { voidMatch } from './voidMatch';
import { runTransaction, type ServerContext } from '../core/context';
import { getDocument } from '../core/documents';
import { processInPages } from '../core/processInPages';

/** Confirms overdue pending matches and voids overdue disputed ones, in order of deadline. */
export async function processMatchDeadlines(serverContext: ServerContext): Promise<void> {
  const overdueQuery = serverContext.collections.activities
    .where('deadline', '<=', serverContext.now)
    .orderBy('deadline');

  await processInPages(overdueQuery, ({ ref }) =>
    runTransaction(serverContext, async (context) => {
      const activity = await getDocument(context.transaction, ref);
      if (!activity || !isMatchActivity(activity) || !isActivityOverdue(activity, context.now)) return;

      if (activity.status === 'pending')
        await finalizeMatch(context, activity, { type: 'deadline', userId: null });
      else await voidMatch(context, activity, null);
    }),
  );
}
