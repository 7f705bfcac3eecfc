import { sortByKey } from '@crosscourt/domain';

import { useConnections } from '../users';
import { scheduleChallenges } from './scheduleChallenges';
import type { Agenda, PendingRequest, UpcomingMatch } from './types';
import { useLadderAgenda } from './useLadderAgenda';
import { useMatchRequests } from './useMatchRequests';
import { useProposalAgenda } from './useProposalAgenda';
import { useSessionAgenda } from './useSessionAgenda';
import { useTournamentAgenda } from './useTournamentAgenda';

const NO_DEADLINE = Number.MAX_SAFE_INTEGER;

function buildContactRequest(userId: string): PendingRequest {
  return {
    id: `contact/${userId}`,
    actorId: userId,
    predicate: 'added you',
    detail: 'Contact request',
    deadline: null,
    link: { type: 'profile', id: userId },
    action: {
      label: 'Accept',
      command: { name: 'addContact', input: { userId } },
      successMessage: 'Contact added',
    },
  };
}

function getDueTime({ start, playBy }: UpcomingMatch): number {
  return start ?? playBy ?? NO_DEADLINE;
}

/** Returns what the viewer has to play and to answer across all areas, soonest first. */
export function useAgenda(): Agenda {
  const ladders = useLadderAgenda();
  const tournaments = useTournamentAgenda();
  const sessions = useSessionAgenda();
  const proposals = useProposalAgenda();
  const matchRequests = useMatchRequests();
  const contactRequests = useConnections().incomingRequestIds.map(buildContactRequest);

  const upcomingMatches = [
    ...scheduleChallenges(ladders.upcomingMatches, proposals.upcomingMatches),
    ...tournaments.upcomingMatches,
    ...sessions.upcomingMatches,
  ];
  const areaRequests = [ladders, tournaments, sessions, proposals].flatMap((agenda) => agenda.requests);
  return {
    upcomingMatches: sortByKey(upcomingMatches, getDueTime),
    requests: sortByKey(
      [...matchRequests, ...areaRequests, ...contactRequests],
      ({ deadline }) => deadline ?? NO_DEADLINE,
    ),
  };
}
