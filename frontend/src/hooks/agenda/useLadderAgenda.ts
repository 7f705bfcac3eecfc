import { type Challenge, getChallengeTeams, type Ladder } from '@crosscourt/domain';

import { getInvitingLaddersSpec, getOwnOpenChallengesSpec } from '../../api/ladders';
import { useUserId } from '../../context/AccountContext';
import { useLiveList } from '../useLiveQuery';
import type { Agenda, PendingRequest, UpcomingMatch } from './types';

function buildUpcomingMatch(challenge: Challenge, userId: string): UpcomingMatch {
  return {
    ...getChallengeTeams(challenge, userId),
    sport: challenge.sport,
    source: { type: 'challenge', challengeId: challenge.id },
    label: challenge.ladderName,
    start: null,
    place: '',
    playBy: challenge.playBy,
    link: { type: 'ladder', id: challenge.ladderId },
  };
}

function buildChallengeRequest({ id, ladderId, ladderName, senderId, respondBy }: Challenge): PendingRequest {
  return {
    id: `challenge/${id}`,
    actorId: senderId,
    predicate: 'challenged you',
    detail: ladderName,
    deadline: respondBy,
    link: { type: 'ladder', id: ladderId },
    action: {
      label: 'Accept',
      command: { name: 'acceptChallenge', input: { challengeId: id } },
      successMessage: 'Challenge accepted',
    },
  };
}

function buildPartnerRequest({ id: ladderId, name, sport }: Ladder, partnerId: string): PendingRequest {
  return {
    id: `ladderPartner/${ladderId}/${partnerId}`,
    actorId: partnerId,
    predicate: 'wants to pair up',
    detail: name,
    deadline: null,
    link: { type: 'ladder', id: ladderId },
    action: {
      label: 'Accept',
      command: { name: 'acceptLadderPartner', input: { ladderId, partnerId } },
      successMessage: 'You’re on the ladder',
      ratedSport: sport,
    },
  };
}

export function useLadderAgenda(): Agenda {
  const userId = useUserId();
  const { data: challenges = [] } = useLiveList(getOwnOpenChallengesSpec(userId));
  const { data: invitingLadders = [] } = useLiveList(getInvitingLaddersSpec(userId));

  const challengeRequests = challenges
    .filter(({ state, challengedPlayerIds }) => state === 'pending' && challengedPlayerIds.includes(userId))
    .map(buildChallengeRequest);
  const partnerRequests = invitingLadders.flatMap((ladder) =>
    ladder.invitations
      .filter(({ inviteeId }) => inviteeId === userId)
      .map(({ inviterId }) => buildPartnerRequest(ladder, inviterId)),
  );

  return {
    upcomingMatches: challenges
      .filter(({ state, activityId }) => state === 'accepted' && activityId === null)
      .map((challenge) => buildUpcomingMatch(challenge, userId)),
    requests: [...challengeRequests, ...partnerRequests],
  };
}
