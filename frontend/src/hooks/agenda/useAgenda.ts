import { sortByKey } from '@crosscourt/domain';

import { useConnections } from '../users';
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
  const agendas = [useLadderAgenda(), useTournamentAgenda(), useSessionAgenda(), useProposalAgenda()];
  const matchRequests = useMatchRequests();
  const contactRequests = useConnections().incomingRequestIds.map(buildContactRequest);

  const requests = [...matchRequests, ...agendas.flatMap((agenda) => agenda.requests), ...contactRequests];
  return {
    upcomingMatches: sortByKey(
      agendas.flatMap((agenda) => agenda.upcomingMatches),
      getDueTime,
    ),
    requests: sortByKey(requests, ({ deadline }) => deadline ?? NO_DEADLINE),
  };
}
