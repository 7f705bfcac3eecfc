import {
  type Activity,
  assertActivityEditable,
  buildDraftActivity,
  type CommandInput,
  correctMatch,
  DomainError,
  isMatchActivity,
  isStartInFuture,
  isUnconfirmed,
} from '@crosscourt/domain';

import { preparePersonalDataRemoval, writeActivity } from './activityStore';
import { notifyParticipants } from './matchNotifications';
import { prepareNewMatch } from './prepareNewMatch';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';

/** Returns the participants whose samples and summary of `previous` do not apply to `draft`. */
function getOutdatedParticipantIds(previous: Activity, draft: Activity): string[] {
  const hasSameTime = previous.start === draft.start && previous.durationMin === draft.durationMin;
  return previous.participantIds.filter((userId) => !hasSameTime || !draft.participantIds.includes(userId));
}

async function prepareWrite(
  context: TransactionContext,
  previous: Activity | null,
  draft: Activity,
  isDistinctMatch: boolean,
): Promise<() => void> {
  if (previous && isMatchActivity(previous) && isUnconfirmed(previous)) {
    const correctedMatch = correctMatch(previous, draft, context.now);
    return () => {
      writeActivity(context, correctedMatch);
      notifyParticipants(context, correctedMatch, 'match_corrected', correctedMatch.ownerId);
    };
  }
  if (isMatchActivity(draft)) return prepareNewMatch(context, draft, isDistinctMatch);
  return () => writeActivity(context, { ...draft, status: 'confirmed' });
}

export async function saveActivity(
  commandContext: CommandContext,
  input: CommandInput<'saveActivity'>,
): Promise<Activity | null> {
  const { userId, now, collections } = commandContext;
  const activityRef = collections.activities.doc(input.activityId);
  if (isStartInFuture(input.start, now)) {
    throw new DomainError('start_in_future', `start ${input.start} is later than now ${now}`);
  }

  await runTransaction(commandContext, async (context) => {
    const previous = await getDocument(context.transaction, activityRef);

    const isRepeat = previous?.ownerId === userId && previous.editedAt >= input.editedAt;
    if (isRepeat) return;
    if (previous) assertActivityEditable(previous, userId, now);

    const draft = { ...buildDraftActivity(input, userId), revision: (previous?.revision ?? 0) + 1 };
    const writeChanges = await prepareWrite(context, previous, draft, input.isDistinctMatch);
    const removeOutdatedData =
      previous &&
      (await preparePersonalDataRemoval(context, previous, getOutdatedParticipantIds(previous, draft)));

    removeOutdatedData?.();
    writeChanges();
  });
  return (await activityRef.get()).data() ?? null;
}
