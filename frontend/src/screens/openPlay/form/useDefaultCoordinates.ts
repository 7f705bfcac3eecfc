import { type Coordinates, roundHomeCoordinate } from '@crosscourt/domain';

import { useServices } from '../../../context/ServicesContext';
import { useDistanceOrigin } from '../../../hooks/openPlayOrigin';

/**
 * Returns where the pin is until the creator moves it. Without a map they cannot see what they would
 * publish, so the position is rounded like a home area.
 */
export function useDefaultCoordinates(): Coordinates | null {
  const hasMap = useServices().SessionMap !== null;
  const { coordinates } = useDistanceOrigin({ canPrompt: true });

  if (hasMap || coordinates === null) return coordinates;
  return { lat: roundHomeCoordinate(coordinates.lat), lng: roundHomeCoordinate(coordinates.lng) };
}
