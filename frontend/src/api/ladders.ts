import type { Challenge, Ladder, MatchActivity } from '@crosscourt/domain';

import type { DocumentSpec, ListSpec } from './querySpecs';

const MAX_OWN_LADDER_COUNT = 50;

export function getLadderSpec(ladderId: string): DocumentSpec<Ladder> {
  return { path: `ladders/${ladderId}` };
}

export function getGroupLaddersSpec(groupId: string): ListSpec<Ladder> {
  return {
    path: 'ladders',
    filters: [['groupId', '==', groupId]],
    order: [
      ['active', 'desc'],
      ['createdAt', 'asc'],
    ],
    limit: 10,
  };
}

export function getOwnLaddersSpec(userId: string): ListSpec<Ladder> {
  return { path: 'ladders', filters: [['playerIds', 'array-contains', userId]], limit: MAX_OWN_LADDER_COUNT };
}

export function getInvitingLaddersSpec(userId: string): ListSpec<Ladder> {
  return { path: 'ladders', filters: [['invitedPlayerIds', 'array-contains', userId]], limit: 10 };
}

export function getOwnOpenChallengesSpec(userId: string): ListSpec<Challenge> {
  return {
    path: 'challenges',
    filters: [
      ['playerIds', 'array-contains', userId],
      ['state', 'in', ['pending', 'accepted']],
    ],
    limit: MAX_OWN_LADDER_COUNT,
  };
}

export function getClosedChallengesSpec({ id, groupId }: Ladder): ListSpec<Challenge> {
  return {
    path: 'challenges',
    filters: [
      ['groupId', '==', groupId],
      ['ladderId', '==', id],
      ['closedAt', '>', 0],
    ],
    order: [['closedAt', 'desc']],
    limit: 10,
  };
}

/** Only an admin of the ladder's group may run this query. */
export function getLadderDisputesSpec({ id, groupId }: Ladder): ListSpec<MatchActivity> {
  return {
    path: 'activities',
    filters: [
      ['groupId', '==', groupId],
      ['ladderId', '==', id],
      ['status', '==', 'disputed'],
    ],
    limit: 10,
  };
}
