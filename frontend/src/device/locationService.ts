import { MINUTE_MS, SECOND_MS } from '@crosscourt/domain';
import * as Location from 'expo-location';

import type { LocationService, PositionResult } from './types';
import { applyTimeout } from '../utils/applyTimeout';

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 5 * SECOND_MS;

async function readPosition(): Promise<PositionResult> {
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied', canAskAgain };

  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await applyTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      POSITION_TIMEOUT_MS,
    ));
  return { status: 'available', coordinates: { lat: coords.latitude, lng: coords.longitude } };
}

export const deviceLocationService: LocationService = {
  getPosition: () => readPosition().catch(() => ({ status: 'unavailable' })),
};
