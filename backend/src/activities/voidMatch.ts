import type { MatchActivity } from '@crosscourt/domain';

import { writeActivity } from './activityStore';
import { notifyParticipants } from './matchNotifications';
import { prepareSourceRelease } from './matchSources';
import type { TransactionContext } from '../core/context';

/** Voids an unconfirmed match and reopens its challenge or fixture. Reads, so it must precede other writes. */
export async function voidMatch(
  context: TransactionContext,
  activity: MatchActivity,
  actorId: string | null,
): Promise<void> {
  const releaseSource = await prepareSourceRelease(context, activity);

  releaseSource();
  writeActivity(context, {
    ...activity,
    status: 'void',
    deadline: null,
    match: { ...activity.match, dispute: null },
  });
  notifyParticipants(context, activity, 'match_voided', actorId);
}
