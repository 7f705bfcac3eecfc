import { updateLadder } from './ladderStore';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/processInPages';

/** Forfeits the challenges that were not answered in time, and expires those that were not played in time. */
export async function processChallengeDeadlines(context: ServerContext): Promise<void> {
  const { challenges } = context.collections;
  const overdueQueries = [
    challenges.where('state', '==', 'pending').where('respondBy', '<=', context.now).orderBy('respondBy'),
    challenges
      .where('state', '==', 'accepted')
      .where('activityId', '==', null)
      .where('playBy', '<=', context.now)
      .orderBy('playBy'),
  ];

  for (const query of overdueQueries) {
    // `updateLadder` applies the deadlines before any operation, so an empty one is enough.
    await processInPages(query, (snapshot) =>
      updateLadder(context, snapshot.data().ladderId, (ladder) => ({ ladder, effects: [] })),
    );
  }
}
