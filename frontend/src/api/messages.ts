import type { Challenge, Instant, Message, Proposal, Thread } from '@crosscourt/domain';

import type { DocumentSpec, ListSpec } from './querySpecs';

const PAGE_SIZE = 20;

export function getThreadsSpec(userId: string): ListSpec<Thread> {
  return {
    path: 'threads',
    filters: [['memberIds', 'array-contains', userId]],
    order: [['updatedAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

/** The limit is enough for a badge that reads "9+". */
export function getUnreadThreadsSpec(userId: string): ListSpec<Thread> {
  return { path: 'threads', filters: [['unreadMemberIds', 'array-contains', userId]], limit: 10 };
}

/**
 * A query for one thread. A document listener would be denied, and end, while the thread does not exist
 * or the user is not a member; this one is empty until then.
 */
export function getThreadSpec(userId: string, threadId: string): ListSpec<Thread> {
  return {
    path: 'threads',
    filters: [
      ['memberIds', 'array-contains', userId],
      ['id', '==', threadId],
    ],
    limit: 1,
  };
}

export function getMessagesSpec(threadId: string): ListSpec<Message> {
  return { path: `threads/${threadId}/messages`, order: [['createdAt', 'desc']], limit: PAGE_SIZE };
}

export function getProposalSpec(proposalId: string): DocumentSpec<Proposal> {
  return { path: `proposals/${proposalId}` };
}

export function getUnplayedProposalsSpec(
  userId: string,
  state: Proposal['state'],
  earliestStart: Instant,
): ListSpec<Proposal> {
  return {
    path: 'proposals',
    filters: [
      ['memberIds', 'array-contains', userId],
      ['state', '==', state],
      ['activityId', '==', null],
      ['start', '>=', earliestStart],
    ],
    order: [['start', 'asc']],
    limit: 10,
    cacheName: state,
  };
}

export function getScheduledChallengeSpec(challengeId: string): DocumentSpec<Challenge> {
  return { path: `challenges/${challengeId}` };
}
