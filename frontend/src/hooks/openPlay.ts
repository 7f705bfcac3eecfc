import {
  getSessionStanding,
  isSessionUpcoming,
  type OpenSession,
  type SessionStanding,
} from '@crosscourt/domain';
import { startOfDay } from 'date-fns/startOfDay';

import { type ListState, type QueryState, useLiveDocument, useLiveList } from './useLiveQuery';
import { useNow } from './useNow';
import { getCreatedSessionsSpec, getSessionSpec, getUserSessionsSpec } from '../api/openPlay';
import { useUserId } from '../context/AccountContext';
import { useViewer } from '../context/ViewerContext';

export function useSession(sessionId: string | null): QueryState<OpenSession | null> {
  return useLiveDocument(sessionId === null ? null : getSessionSpec(sessionId));
}

export function useSessionStanding(session: OpenSession): SessionStanding {
  const { id, ratings } = useViewer();
  return getSessionStanding(session, id, ratings[session.sport]?.rating ?? null);
}

/** Returns the upcoming sessions that have the viewer on their roster, soonest first. */
export function useJoinedSessions(): ListState<OpenSession> {
  const now = useNow();
  const query = useLiveList(getUserSessionsSpec('players', useUserId(), startOfDay(now).getTime()));
  return { ...query, data: query.data?.filter((session) => isSessionUpcoming(session, now)) };
}

/** Returns the latest session that the viewer created at each place. */
export function useLatestSessionPerPlace(): OpenSession[] {
  const { data: sessions = [] } = useLiveList(getCreatedSessionsSpec(useUserId()));
  return sessions.filter((session) => sessions.find(({ place }) => place === session.place) === session);
}
