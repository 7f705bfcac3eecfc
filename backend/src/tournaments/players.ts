import { DomainError, getMembershipId, removeDuplicates, type User } from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';
import { getDocumentsById } from '../core/documents';

export function loadPlayers(context: TransactionContext, playerIds: readonly string[]): Promise<User[]> {
  return getDocumentsById(context.transaction, context.collections.users, removeDuplicates(playerIds));
}

/** Returns the profiles of `playerIds`, and throws unless each of them is a member of `groupId`. */
export async function loadMemberPlayers(
  context: TransactionContext,
  groupId: string,
  playerIds: readonly string[],
): Promise<User[]> {
  const membershipIds = removeDuplicates(playerIds).map((userId) => getMembershipId(groupId, userId));
  const [memberships, players] = await Promise.all([
    getDocumentsById(context.transaction, context.collections.memberships, membershipIds),
    loadPlayers(context, playerIds),
  ]);

  if (memberships.length < membershipIds.length) {
    throw new DomainError(
      'tournament_player_not_member',
      `playerIds include a non-member of group ${groupId}`,
    );
  }
  return players;
}
