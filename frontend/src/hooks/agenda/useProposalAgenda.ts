import { DAY_MS, type Instant, type Proposal, SPORT_NAMES } from '@crosscourt/domain';

import { getUnplayedProposalsSpec } from '../../api/messages';
import { useUserId } from '../../context/AccountContext';
import { formatDayAndTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { useOwnOpenChallenges } from '../messageProposals';
import { useLiveList } from '../useLiveQuery';
import { useNow } from '../useNow';
import type { Agenda, PendingRequest, UpcomingMatch } from './types';

/** How long after its start an accepted match stays on Home, waiting for its score. */
const SCORE_WINDOW_MS = DAY_MS;

export function buildProposedMatch(proposal: Proposal, userId: string): UpcomingMatch {
  const { id, threadId, memberIds, sport, start, place, challengeId } = proposal;
  return {
    sport,
    start,
    place,
    teamA: [userId],
    teamB: memberIds.filter((memberId) => memberId !== userId),
    source: challengeId === null ? { type: 'proposal', proposalId: id } : { type: 'challenge', challengeId },
    label: 'Friendly',
    playBy: null,
    link: { type: 'thread', id: threadId },
  };
}

function buildProposalRequest(
  { id, threadId, proposerId, sport, start }: Proposal,
  now: Instant,
): PendingRequest {
  return {
    id: `proposal/${id}`,
    actorId: proposerId,
    predicate: 'proposed a match',
    detail: joinDetails(SPORT_NAMES[sport], formatDayAndTime(start, now)),
    deadline: null,
    link: { type: 'thread', id: threadId },
    action: {
      label: 'Accept',
      command: { name: 'answerProposal', input: { proposalId: id, answer: 'accepted' } },
      successMessage: 'Match agreed',
    },
  };
}

export function useProposalAgenda(): Agenda {
  const userId = useUserId();
  const now = useNow();
  const openChallengeIds = useOwnOpenChallenges().data?.map(({ id }) => id) ?? [];
  // Rounded to the day, so that the listeners stay the same until tomorrow.
  const earliestStart = Math.floor(now / DAY_MS) * DAY_MS - SCORE_WINDOW_MS;
  const { data: accepted = [] } = useLiveList(getUnplayedProposalsSpec(userId, 'accepted', earliestStart));
  const { data: pending = [] } = useLiveList(getUnplayedProposalsSpec(userId, 'pending', earliestStart));

  return {
    upcomingMatches: accepted
      .filter(({ start }) => start > now - SCORE_WINDOW_MS)
      .map((proposal) => buildProposedMatch(proposal, userId)),
    requests: pending
      .filter(({ recipientId, start }) => recipientId === userId && start > now)
      .filter(({ challengeId }) => challengeId === null || openChallengeIds.includes(challengeId))
      .map((proposal) => buildProposalRequest(proposal, now)),
  };
}
