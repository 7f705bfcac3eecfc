import {
  type AppLink,
  applyChallengeDeadlines,
  type Ladder,
  type LadderEffect,
  type LadderUpdate,
} from '@crosscourt/domain';

import {
  type CommandContext,
  runTransaction,
  type ServerContext,
  type TransactionContext,
} from '../core/context';
import { getRequiredDocument } from '../core/documents';
import { createSystemPost } from '../feed/createSystemPost';
import { assertGroupAdmin } from '../groups/memberships';
import { createNotifications } from '../notifications/createNotifications';

interface LoadedLadder {
  /** The ladder with every deadline up to the transaction's `now` applied. */
  ladder: Ladder;
  /** Writes those deadlines together with `update`. Call it once the transaction has finished reading. */
  commitUpdate: (update: LadderUpdate) => void;
}

/** Decides the change. It runs before the ladder is written, so it may read from `context`. */
type LadderOperation = (ladder: Ladder, context: TransactionContext) => LadderUpdate | Promise<LadderUpdate>;

function writeEffect(context: TransactionContext, ladder: Ladder, effect: LadderEffect): void {
  const link: AppLink = { type: 'ladder', id: ladder.id };

  if (effect.type === 'challenge') {
    context.transaction.set(context.collections.challenges.doc(effect.challenge.id), effect.challenge);
  } else if (effect.type === 'notification') {
    const { kind, actorId, recipientIds } = effect;
    createNotifications(context, recipientIds, { kind, actorId, subject: ladder.name, link });
  } else {
    const matchLinks: AppLink[] =
      effect.activityId === null ? [] : [{ type: 'match', id: effect.activityId }];
    createSystemPost(context, ladder.groupId, effect.event, [link, ...matchLinks]);
  }
}

/** Every change to a ladder starts here, so a late run of the scheduler changes no outcome. */
export async function loadLadder(context: TransactionContext, ladderId: string): Promise<LoadedLadder> {
  const ladderRef = context.collections.ladders.doc(ladderId);
  const storedLadder = await getRequiredDocument(context.transaction, ladderRef);
  const deadlineUpdate = applyChallengeDeadlines(storedLadder, context.now);

  return {
    ladder: deadlineUpdate.ladder,
    commitUpdate({ ladder, effects }) {
      if (ladder !== storedLadder) context.transaction.set(ladderRef, ladder);
      for (const effect of [...deadlineUpdate.effects, ...effects]) writeEffect(context, ladder, effect);
    },
  };
}

export function updateLadder(
  serverContext: ServerContext,
  ladderId: string,
  operation: LadderOperation,
): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const { ladder, commitUpdate } = await loadLadder(context, ladderId);
    commitUpdate(await operation(ladder, context));
  });
}

export function updateLadderAsAdmin(
  commandContext: CommandContext,
  ladderId: string,
  operation: LadderOperation,
): Promise<void> {
  return updateLadder(commandContext, ladderId, async (ladder, context) => {
    await assertGroupAdmin(context, ladder.groupId, commandContext.userId);
    return operation(ladder, context);
  });
}
