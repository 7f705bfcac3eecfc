import { getCoveringCells, type Instant, type OpenSession, type SearchArea } from '@crosscourt/domain';

import type { DocumentSpec, ListSpec } from './querySpecs';

const SESSIONS_PATH = 'openSessions';
const SEARCH_PAGE_SIZE = 60;

/** From `from` up to, but not including, `until`. */
export interface StartRange {
  from: Instant;
  until: Instant;
}

export function getSessionSpec(sessionId: string): DocumentSpec<OpenSession> {
  return { path: `${SESSIONS_PATH}/${sessionId}` };
}

/** Lists the sessions in the cells that cover `area`, or everywhere if it is null. */
export function getSessionSearchSpec(
  { from, until }: StartRange,
  area: SearchArea | null,
): ListSpec<OpenSession> {
  const filters: ListSpec<OpenSession>['filters'] = [
    ['start', '>=', from],
    ['start', '<', until],
  ];
  if (area) filters.push(['geohashCells', 'array-contains-any', getCoveringCells(area)]);

  return { path: SESSIONS_PATH, filters, order: [['start', 'asc']], limit: SEARCH_PAGE_SIZE };
}

/** Lists the sessions that start at or after `from` and hold `userId` in `field`. */
export function getUserSessionsSpec(
  field: 'players' | 'responderIds',
  userId: string,
  from: Instant,
): ListSpec<OpenSession> {
  return {
    path: SESSIONS_PATH,
    filters: [
      [field, 'array-contains', userId],
      ['isCancelled', '==', false],
      ['start', '>=', from],
    ],
    order: [['start', 'asc']],
    limit: 12,
    cacheName: field,
  };
}

export function getCreatedSessionsSpec(userId: string): ListSpec<OpenSession> {
  return {
    path: SESSIONS_PATH,
    filters: [['creatorId', '==', userId]],
    order: [['start', 'desc']],
    limit: 50,
  };
}
