import { convertToKm, filterSessions, getCoveringCells, type OpenSession } from '@crosscourt/domain';
import { useEffect } from 'react';

import { getStartRange, type SessionFilters } from './openPlayFilters';
import type { DistanceOrigin } from './openPlayOrigin';
import { type ListState, useLiveList } from './useLiveQuery';
import { useNow } from './useNow';
import { useConnections, useSettings } from './users';
import { getSessionSearchSpec } from '../api/openPlay';
import { useViewer } from '../context/ViewerContext';

/** Enough to fill the screen, after which scrolling loads further pages. */
const MIN_RESULT_COUNT = 10;

/** Follows the sessions that meet `filters`, soonest first. A search by distance reads every page. */
export function useSessionSearch(filters: SessionFilters, origin: DistanceOrigin): ListState<OpenSession> {
  const now = useNow();
  const { ratings: viewerRatings } = useViewer();
  const { distanceUnit } = useSettings();
  const { blockedIds } = useConnections();

  const { sport, date, maxDistance, level } = filters;
  const center = origin.coordinates;
  const area =
    center && maxDistance !== null ? { center, radiusKm: convertToKm(maxDistance, distanceUnit) } : null;
  const isOriginPending = center === null && origin.position === undefined;

  const spec = {
    ...getSessionSearchSpec(getStartRange(date, now), area),
    cacheName: `${date}/${area ? getCoveringCells(area).join() : 'anywhere'}`,
  };
  const query = useLiveList(isOriginPending ? null : spec);
  const sessions =
    query.data && filterSessions(query.data, { sport, area, level, viewerRatings, blockedIds }, now);

  const { hasMore, loadMore } = query;
  const isNextPageNeeded = hasMore && (area !== null || (sessions?.length ?? 0) < MIN_RESULT_COUNT);
  useEffect(() => {
    if (isNextPageNeeded) loadMore();
  }, [isNextPageNeeded, loadMore]);

  return { ...query, data: sessions };
}
