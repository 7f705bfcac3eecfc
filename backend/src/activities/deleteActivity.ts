import { assertActivityEditable, type CommandInput, isMatchActivity } from '@crosscourt/domain';

import { preparePersonalDataRemoval } from './activityStore';
import { prepareSourceRelease } from './matchSources';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';
import { createNotifications } from '../notifications/createNotifications';

export async function deleteActivity(
  commandContext: CommandContext,
  input: CommandInput<'deleteActivity'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const activityRef = context.collections.activities.doc(input.activityId);
    const activity = await getDocument(context.transaction, activityRef);
    if (!activity) return;
    assertActivityEditable(activity, context.userId, context.now);

    const [releaseSource, removePersonalData] = await Promise.all([
      prepareSourceRelease(context, activity),
      preparePersonalDataRemoval(context, activity, activity.participantIds),
    ]);

    context.transaction.delete(activityRef);
    releaseSource();
    removePersonalData();
    if (isMatchActivity(activity)) {
      createNotifications(context, activity.participantIds, {
        kind: 'match_deleted',
        actorId: context.userId,
        link: null,
      });
    }
  });
}
