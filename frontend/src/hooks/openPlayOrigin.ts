import { type Coordinates, getSessionCoordinates, MINUTE_MS } from '@crosscourt/domain';
import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { useSettings } from './users';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';
import type { PositionResult } from '../device/types';

const POSITION_STALE_TIME_MS = 5 * MINUTE_MS;

/** The point that distances are measured from. */
export interface DistanceOrigin {
  /** The device position, else the home coordinates, else null. */
  coordinates: Coordinates | null;
  /** Undefined until the device has answered. */
  position: PositionResult | undefined;
  isLocating: boolean;
  refreshPosition: () => void;
}

/** Without `canPrompt` this reuses the last position, and never shows the permission dialog. */
export function useDistanceOrigin({ canPrompt }: { canPrompt: boolean }): DistanceOrigin {
  const { location } = useServices();
  const { homeLat, homeLng } = useSettings();
  const isFocused = useContext(ScreenFocusContext);

  const {
    data: position,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['devicePosition'],
    queryFn: () => location.getPosition(),
    enabled: canPrompt && isFocused,
    staleTime: POSITION_STALE_TIME_MS,
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });

  return {
    coordinates:
      position?.status === 'available'
        ? position.coordinates
        : getSessionCoordinates({ lat: homeLat, lng: homeLng }),
    position,
    isLocating: isFetching,
    refreshPosition: () => void refetch(),
  };
}
