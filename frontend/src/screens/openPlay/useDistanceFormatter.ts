import { formatSessionDistance, getSessionDistanceKm, type OpenSession } from '@crosscourt/domain';

import { useDistanceOrigin } from '../../hooks/openPlayOrigin';
import { useSettings } from '../../hooks/users';

/** Returns a function that gives the distance to a session in the viewer's unit, or null if it is unknown. */
export function useDistanceFormatter(): (session: OpenSession) => string | null {
  const { coordinates } = useDistanceOrigin({ canPrompt: false });
  const { distanceUnit } = useSettings();

  return function formatDistance(session) {
    const distanceKm = getSessionDistanceKm(session, coordinates);
    return distanceKm === null ? null : formatSessionDistance(distanceKm, distanceUnit);
  };
}
