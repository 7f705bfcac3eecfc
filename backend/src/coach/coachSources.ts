import {
  type ActivitySummary,
  buildCoachTurns,
  COACH_NOTE_COUNT,
  type CoachQuestion,
  type CoachSources,
  type CoachTurn,
  DomainError,
  type Note,
  type User,
} from '@crosscourt/domain';

import type { CommandContext } from '../core/context';

const HISTORY_MESSAGE_COUNT = 12;

async function loadPlayer({ collections }: CommandContext, playerId: string): Promise<User> {
  const player = (await collections.users.doc(playerId).get()).data();
  if (!player) throw new DomainError('player_unavailable', `user ${playerId} does not exist`);
  return player;
}

async function loadSummaries({ collections, userId }: CommandContext): Promise<ActivitySummary[]> {
  // The projection leaves out the health figures that share these documents.
  const snapshot = await collections.getActivitySummaries(userId).select('activities').get();
  return snapshot.docs.flatMap((document) =>
    Object.values((document.get('activities') ?? {}) as Record<string, ActivitySummary>),
  );
}

async function loadNotes({ collections, userId }: CommandContext, opponentId: string): Promise<Note[]> {
  const snapshot = await collections
    .getNotes(userId)
    .where('playerId', '==', opponentId)
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(COACH_NOTE_COUNT)
    .get();
  return snapshot.docs.map((document) => document.data());
}

/** Reads the caller's own data and the public profile of `opponentId`. */
export async function loadCoachSources(
  context: CommandContext,
  opponentId: string | null,
): Promise<CoachSources> {
  const [player, summaries, opponent, notes] = await Promise.all([
    loadPlayer(context, context.userId),
    loadSummaries(context),
    opponentId === null ? null : loadPlayer(context, opponentId),
    opponentId === null ? [] : loadNotes(context, opponentId),
  ]);
  return { player, summaries, opponent, notes };
}

/** Returns the turns before `question` that have the same `opponentId`, newest first. */
export async function loadEarlierTurns(
  { collections, userId }: CommandContext,
  question: CoachQuestion,
): Promise<CoachTurn[]> {
  const snapshot = await collections
    .getCoachMessages(userId)
    .where('opponentId', '==', question.opponentId)
    .where('createdAt', '<', question.createdAt)
    .orderBy('createdAt', 'desc')
    .limit(HISTORY_MESSAGE_COUNT)
    .get();
  return buildCoachTurns(snapshot.docs.map((document) => document.data()));
}
