import { type Coordinates, roundHomeCoordinate } from '@crosscourt/domain';

import { useDistanceOrigin } from '../../../hooks/openPlayOrigin';

/**
 * Returns where the pin is until the creator moves it. A session is public and its creator is often at
 * home, so the position is rounded like a home area.
 */
export function useDefaultCoordinates(): Coordinates | null {
  const { coordinates } = useDistanceOrigin({ canPrompt: true });

  if (coordinates === null) return coordinates;
  return { lat: roundHomeCoordinate(coordinates.lat), lng: roundHomeCoordinate(coordinates.lng) };
}
