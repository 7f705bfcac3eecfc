import {
  assertMatchAnswerable,
  canConfirmMatch,
  type CommandInput,
  DomainError,
  isActivityOverdue,
} from '@crosscourt/domain';

import { getRequiredMatch } from './activityStore';
import { finalizeMatch } from './finalizeMatch';
import { type CommandContext, runTransaction } from '../core/context';

export async function confirmMatch(
  commandContext: CommandContext,
  input: CommandInput<'confirmMatch'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { userId, now } = context;
    const activity = await getRequiredMatch(context, input.activityId);

    if (activity.status === 'confirmed') return;
    if (activity.status === 'pending' && isActivityOverdue(activity, now)) {
      return finalizeMatch(context, activity, { type: 'deadline', userId: null });
    }

    assertMatchAnswerable(activity, input.revision, now);
    if (!canConfirmMatch(activity, userId)) {
      throw new DomainError('permission_denied', `user ${userId} cannot confirm activity ${activity.id}`);
    }
    await finalizeMatch(context, activity, { type: 'player', userId });
  });
}
