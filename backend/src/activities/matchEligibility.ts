import {
  DAY_MS,
  DomainError,
  isDuplicateMatch,
  isMatchActivity,
  LIMITS,
  type MatchActivity,
} from '@crosscourt/domain';

import { assertNotBlocked, getConnections } from '../contacts/connections';
import type { TransactionContext } from '../core/context';
import { getDocument, getDocumentsById, queryDocuments } from '../core/documents';
import { hasSharedGroup } from '../groups/memberships';

/** Returns the players of the session or accepted proposal that `activity` was played in. */
async function getArrangedPlayerIds(
  { transaction, collections }: TransactionContext,
  { source, ownerId, start }: MatchActivity,
): Promise<string[]> {
  if (source?.type === 'session') {
    const session = await getDocument(transaction, collections.openSessions.doc(source.sessionId));
    return session?.players ?? [];
  }
  if (source?.type === 'proposal') {
    const proposal = await getDocument(transaction, collections.proposals.doc(source.proposalId));
    return proposal?.state === 'accepted' && proposal.activityId === null ? proposal.memberIds : [];
  }

  // A match logged from Home names no session, so any that its creator had within a day counts.
  const sessions = await queryDocuments(
    transaction,
    collections.openSessions
      .where('isCancelled', '==', false)
      .where('players', 'array-contains', ownerId)
      .where('start', '>', start - DAY_MS)
      .where('start', '<', start + DAY_MS),
  );
  return sessions.flatMap(({ players }) => players);
}

async function assertPlayersKnown(
  context: TransactionContext,
  activity: MatchActivity,
  otherIds: string[],
): Promise<void> {
  const { ownerId } = activity;
  const [{ contactIds }, arrangedIds, users] = await Promise.all([
    getConnections(context, ownerId),
    getArrangedPlayerIds(context, activity),
    getDocumentsById(context.transaction, context.collections.users, otherIds),
  ]);
  const knownIds = arrangedIds.includes(ownerId) ? [...contactIds, ...arrangedIds] : contactIds;

  for (const otherId of otherIds) {
    const hasAccount = users.some((user) => user.id === otherId);
    const isKnown = knownIds.includes(otherId) || (await hasSharedGroup(context, ownerId, otherId));
    if (!hasAccount || !isKnown) {
      throw new DomainError('player_not_eligible', `user ${ownerId} cannot name user ${otherId} in a match`);
    }
  }
}

async function assertBelowPendingLimit(
  { transaction, collections }: TransactionContext,
  ownerId: string,
  otherId: string,
): Promise<void> {
  const pendingQuery = collections.activities
    .where('ownerId', '==', ownerId)
    .where('status', '==', 'pending')
    .where('participantIds', 'array-contains', otherId);
  const snapshot = await transaction.get(pendingQuery.count());

  if (snapshot.data().count >= LIMITS.pendingMatchCountPerPlayer) {
    throw new DomainError(
      'too_many_pending_matches',
      `user ${ownerId} has too many pending matches naming ${otherId}`,
    );
  }
}

/** An unanswered match confirms itself, so its creator may name only players they are connected to. */
export async function assertFriendlyMatchAllowed(
  context: TransactionContext,
  activity: MatchActivity,
): Promise<void> {
  const { ownerId } = activity;
  if (!activity.match.teamA.includes(ownerId)) {
    throw new DomainError(
      'creator_not_in_match',
      `user ${ownerId} is not in teamA of activity ${activity.id}`,
    );
  }

  const otherIds = activity.participantIds.filter((userId) => userId !== ownerId);
  if (otherIds.length === 0) return;

  await assertNotBlocked(context, ownerId, otherIds);
  await Promise.all([
    assertPlayersKnown(context, activity, otherIds),
    ...otherIds.map((otherId) => assertBelowPendingLimit(context, ownerId, otherId)),
  ]);
}

export function createDuplicateError(activityId: string): DomainError {
  return new DomainError('duplicate_match', `match is already logged as activity ${activityId}`, {
    activityId,
  });
}

export async function assertNotDuplicate(
  { transaction, collections }: TransactionContext,
  activity: MatchActivity,
): Promise<void> {
  const nearbyActivities = await queryDocuments(
    transaction,
    collections.activities
      .where('participantIds', 'array-contains', activity.ownerId)
      .where('start', '>', activity.start - DAY_MS)
      .where('start', '<', activity.start + DAY_MS)
      .orderBy('start', 'desc'),
  );

  const duplicate = nearbyActivities
    .filter(isMatchActivity)
    .find((existing) => isDuplicateMatch(activity, existing));
  if (duplicate) throw createDuplicateError(duplicate.id);
}
