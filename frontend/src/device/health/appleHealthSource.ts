import type { HealthSample, Instant } from '@crosscourt/domain';
import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { HealthAccessError } from './HealthAccessError';
import type { HealthSource } from './types';

const SOURCE_ID = 'apple_health';

/** Without an explicit `unit`, HealthKit answers in the player's preferred one, such as kJ or miles. */
const QUANTITY_TYPES = [
  { kind: 'heart_rate', identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  { kind: 'calories', identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
  { kind: 'steps', identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  { kind: 'distance_m', identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning', unit: 'm' },
] as const;

const AUTHORIZATION_REQUEST = { toRead: QUANTITY_TYPES.map(({ identifier }) => identifier) };

const NO_SAMPLE_LIMIT = 0;

async function readQuantitySamples(
  healthKit: typeof HealthKit,
  { kind, identifier, unit }: (typeof QUANTITY_TYPES)[number],
  start: Instant,
  end: Instant,
): Promise<HealthSample[]> {
  const samples = await healthKit.queryQuantitySamples(identifier, {
    unit,
    limit: NO_SAMPLE_LIMIT,
    filter: { date: { startDate: new Date(start), endDate: new Date(end) } },
  });

  return samples.map(({ quantity, startDate, endDate, sourceRevision: { source, productType } }) => ({
    kind,
    value: quantity,
    start: startDate.getTime(),
    end: endDate.getTime(),
    // One app can record on both a watch and a phone.
    source: [source.bundleIdentifier, productType].join('/'),
    sourceName: source.name,
  }));
}

/** Importing the library creates its native objects, so `loadHealthKit` defers that to the first use. */
export function createAppleHealthSource(loadHealthKit: () => Promise<typeof HealthKit>): HealthSource {
  return {
    id: SOURCE_ID,
    name: 'Apple Health',
    description: 'Apple Watch, and any tracker that shares its data with the Health app.',
    accessSteps: [
      'From the first page of Settings, open Privacy & Security, then Health.',
      'Choose Crosscourt.',
      'Turn on heart rate, active energy, steps and distance.',
    ],

    async getAvailability() {
      const healthKit = await loadHealthKit();
      return healthKit.isHealthDataAvailable() ? 'available' : 'unavailable';
    },

    async connect() {
      const healthKit = await loadHealthKit();
      // The result is true even if the player refused: HealthKit reports denied read access as empty data.
      const isRequestCompleted = await healthKit.requestAuthorization(AUTHORIZATION_REQUEST);
      return isRequestCompleted ? 'connected' : 'denied';
    },

    // HealthKit has no function that revokes access. The app stops reading instead.
    disconnect: () => Promise.resolve(),

    async readSamples(start, end) {
      const healthKit = await loadHealthKit();

      // Querying an unrequested type can crash, and a restored backup can hold another phone's connection.
      const requestStatus = await healthKit.getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
      if (requestStatus !== healthKit.AuthorizationRequestStatus.unnecessary)
        throw new HealthAccessError(SOURCE_ID);

      const samplesByType = await Promise.all(
        QUANTITY_TYPES.map((quantityType) => readQuantitySamples(healthKit, quantityType, start, end)),
      );
      return samplesByType.flat();
    },

    openSettings: () => Linking.openSettings(),
  };
}
