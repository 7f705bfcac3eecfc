import {
  getPlayerFixtures,
  HOUR_MS,
  type Instant,
  isFixtureReady,
  parseTournamentDate,
  type Tournament,
} from '@crosscourt/domain';
import { endOfDay } from 'date-fns/endOfDay';

import type { Agenda, PendingRequest, UpcomingMatch } from './types';
import { getRunningTournamentsSpec, getTournamentInvitationsSpec } from '../../api/tournaments';
import { useUserId } from '../../context/AccountContext';
import { buildFixturePrefill } from '../tournaments';
import { useLiveList } from '../useLiveQuery';
import { useNow } from '../useNow';

function buildUpcomingMatches(tournament: Tournament, userId: string, now: Instant): UpcomingMatch[] {
  const end = endOfDay(parseTournamentDate(tournament.endDate)).getTime();

  return getPlayerFixtures(tournament, userId)
    .filter(isFixtureReady)
    .map((fixture) => ({
      ...buildFixturePrefill(tournament, fixture, userId),
      label: tournament.name,
      start: null,
      place: '',
      // A fixture does not expire, so once the tournament overruns it has no deadline to show.
      playBy: end > now ? end : null,
      link: { type: 'tournament', id: tournament.id },
    }));
}

function buildPairRequests({ id, name, sport, invitations }: Tournament, userId: string): PendingRequest[] {
  return invitations
    .filter(({ partnerId }) => partnerId === userId)
    .map(({ inviterId }) => ({
      id: `tournament/${id}/${inviterId}`,
      actorId: inviterId,
      predicate: 'wants to pair up',
      detail: name,
      deadline: null,
      link: { type: 'tournament', id },
      action: {
        label: 'Accept',
        command: {
          name: 'answerTournamentInvitation',
          input: { tournamentId: id, inviterId, isAccepted: true },
        },
        successMessage: 'You’re entered as a pair',
        ratedSport: sport,
      },
    }));
}

export function useTournamentAgenda(): Agenda {
  const userId = useUserId();
  const now = useNow(HOUR_MS);
  const { data: runningTournaments = [] } = useLiveList(getRunningTournamentsSpec(userId));
  const { data: invitingTournaments = [] } = useLiveList(getTournamentInvitationsSpec(userId));

  return {
    upcomingMatches: runningTournaments.flatMap((tournament) =>
      buildUpcomingMatches(tournament, userId, now),
    ),
    requests: invitingTournaments.flatMap((tournament) => buildPairRequests(tournament, userId)),
  };
}
