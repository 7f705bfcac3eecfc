import {
  findSessionInvitation,
  getSessionStanding,
  HOUR_MS,
  type Instant,
  isSessionUpcoming,
  type OpenSession,
  SPORT_NAMES,
  type User,
} from '@crosscourt/domain';
import { startOfDay } from 'date-fns/startOfDay';

import type { Agenda, PendingRequest, UpcomingMatch } from './types';
import { getUserSessionsSpec } from '../../api/openPlay';
import { useViewer } from '../../context/ViewerContext';
import { formatDayAndTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { HOME_ACTIVITY_COUNT, useRecentActivities } from '../activities';
import { useLiveList } from '../useLiveQuery';
import { useNow } from '../useNow';
import { useConnections } from '../users';

/** How long after its start a session stays on Home, unless the viewer logs a match from it. */
const SCORE_PROMPT_DURATION_MS = 4 * HOUR_MS;

function buildUpcomingMatch({ id, sport, start, place }: OpenSession, viewerId: string): UpcomingMatch {
  return {
    sport,
    teamA: [viewerId],
    teamB: [],
    source: { type: 'session', sessionId: id },
    label: 'Open play',
    start,
    place,
    playBy: null,
    link: { type: 'session', id },
  };
}

function buildInvitationAction(session: OpenSession, viewer: User): PendingRequest['action'] {
  const input = { sessionId: session.id };
  const standing = getSessionStanding(session, viewer.id, viewer.ratings[session.sport]?.rating ?? null);

  if (standing === 'can_request' || standing === 'requested') {
    return {
      label: 'Ask',
      command: { name: 'requestToJoinSession', input },
      successMessage: 'Request sent to the host',
    };
  }
  const isFull = standing === 'can_join_waitlist';
  return {
    label: isFull ? 'Waitlist' : 'Join',
    command: { name: 'joinSession', input },
    successMessage: isFull ? 'You’re on the waitlist' : 'Invitation accepted',
    ratedSport: session.sport,
  };
}

/** Returns the level requests that the viewer has to answer as creator, or else their invitation. */
function buildRequests(session: OpenSession, viewer: User, now: Instant): PendingRequest[] {
  const { id: sessionId, sport, start } = session;
  const sharedFields = {
    detail: joinDetails(SPORT_NAMES[sport], formatDayAndTime(start, now)),
    deadline: null,
    link: { type: 'session', id: sessionId },
  } as const;

  if (session.creatorId === viewer.id) {
    return session.requesterIds.map((userId) => ({
      ...sharedFields,
      id: `session/${sessionId}/${userId}`,
      actorId: userId,
      predicate: 'asked to join',
      action: {
        label: 'Approve',
        command: { name: 'approveSessionRequest', input: { sessionId, userId } },
        successMessage: 'Request approved',
      },
    }));
  }

  const invitation = findSessionInvitation(session, viewer.id);
  if (!invitation) return [];
  return [
    {
      ...sharedFields,
      id: `session/${sessionId}`,
      actorId: invitation.inviterId,
      predicate: 'invited you',
      action: buildInvitationAction(session, viewer),
    },
  ];
}

export function useSessionAgenda(): Agenda {
  const viewer = useViewer();
  const now = useNow();
  const { blockedIds } = useConnections();
  const { data: recentActivities = [] } = useRecentActivities(HOME_ACTIVITY_COUNT);

  const earliestStart = now - SCORE_PROMPT_DURATION_MS;
  const from = startOfDay(earliestStart).getTime();
  const { data: joinedSessions = [] } = useLiveList(getUserSessionsSpec('players', viewer.id, from));
  const { data: unansweredSessions = [] } = useLiveList(getUserSessionsSpec('responderIds', viewer.id, from));

  function isAwaitingResult({ id, start }: OpenSession): boolean {
    const hasResult = recentActivities.some(
      ({ source }) => source?.type === 'session' && source.sessionId === id,
    );
    return start > (hasResult ? now : earliestStart);
  }

  return {
    upcomingMatches: joinedSessions
      .filter(isAwaitingResult)
      .map((session) => buildUpcomingMatch(session, viewer.id)),
    requests: unansweredSessions
      .filter((session) => isSessionUpcoming(session, now))
      .flatMap((session) => buildRequests(session, viewer, now))
      .filter(({ actorId }) => !blockedIds.includes(actorId)),
  };
}
