import { calculateOverlapShare, type HealthSample, type HealthWindow, HOUR_MS } from '@crosscourt/domain';
import { Linking } from 'react-native';
import type * as HealthConnect from 'react-native-health-connect';

import { HealthAccessError } from './HealthAccessError';
import { type ReadableRecordType, RECORD_CONVERTERS, RECORD_TYPES } from './healthConnectRecords';
import type { HealthAvailability, HealthSource } from './types';

type HealthConnectModule = typeof HealthConnect;

const SOURCE_ID = 'health_connect';
const STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** The `between` filter can omit a record that crosses an edge of its range, so the range is widened. */
const RANGE_MARGIN_MS = 2 * HOUR_MS;

async function readAvailability(healthConnect: HealthConnectModule): Promise<HealthAvailability> {
  const { SDK_AVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } = healthConnect.SdkAvailabilityStatus;
  const status = await healthConnect.getSdkStatus();

  if (status === SDK_AVAILABLE) return 'available';
  return status === SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED ? 'install_required' : 'unavailable';
}

function selectGrantedTypes(permissions: { accessType: string; recordType: string }[]): ReadableRecordType[] {
  return RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

async function readAllPages<Type extends ReadableRecordType>(
  healthConnect: HealthConnectModule,
  recordType: Type,
  window: HealthWindow,
): Promise<HealthSample[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(window.start - RANGE_MARGIN_MS).toISOString(),
    endTime: new Date(window.end + RANGE_MARGIN_MS).toISOString(),
  } as const;

  const pages: HealthSample[][] = [];
  let pageToken: string | undefined;
  do {
    const page = await healthConnect.readRecords(recordType, { timeRangeFilter, pageToken });
    pages.push(page.records.flatMap((record) => RECORD_CONVERTERS[recordType](record)));
    // The token of the last page is null or an empty string.
    pageToken = page.pageToken;
  } while (pageToken);

  return pages.flat().filter((sample) => calculateOverlapShare(sample, window) > 0);
}

async function readGrantedSamples(
  healthConnect: HealthConnectModule,
  window: HealthWindow,
): Promise<HealthSample[]> {
  const grantedTypes = selectGrantedTypes(await healthConnect.getGrantedPermissions());
  if (grantedTypes.length === 0) throw new HealthAccessError(SOURCE_ID);

  function readType(recordType: ReadableRecordType): Promise<HealthSample[]> {
    return grantedTypes.includes(recordType)
      ? readAllPages(healthConnect, recordType, window)
      : Promise.resolve([]);
  }

  const [heartRate, activeCalories, steps, distance] = await Promise.all([
    readType('HeartRate'),
    readType('ActiveCaloriesBurned'),
    readType('Steps'),
    readType('Distance'),
  ]);
  // Some apps write total calories only, which include resting energy.
  const calories = activeCalories.length > 0 ? activeCalories : await readType('TotalCaloriesBurned');
  return [heartRate, calories, steps, distance].flat();
}

export function createHealthConnectSource(
  loadHealthConnect: () => Promise<HealthConnectModule>,
): HealthSource {
  /** Every process must initialize the client before using it. Doing so again is safe. */
  async function loadInitializedModule(): Promise<HealthConnectModule> {
    const healthConnect = await loadHealthConnect();
    await healthConnect.initialize();
    return healthConnect;
  }

  return {
    id: SOURCE_ID,
    name: 'Health Connect',
    description: 'Any watch or tracker whose app shares its data with Health Connect.',
    accessSteps: [
      'In the Health Connect settings, open App permissions.',
      'Choose Crosscourt.',
      'Allow heart rate, calories, steps and distance.',
    ],

    getAvailability: async () => readAvailability(await loadHealthConnect()),

    async connect() {
      const healthConnect = await loadInitializedModule();
      const permissions = await healthConnect.requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
      );
      return selectGrantedTypes(permissions).length > 0 ? 'connected' : 'denied';
    },

    // revokeAllPermissions takes effect only after a restart. The app stops reading instead.
    disconnect: () => Promise.resolve(),

    readSamples: async (start, end) => readGrantedSamples(await loadInitializedModule(), { start, end }),

    async openSettings() {
      const healthConnect = await loadHealthConnect();
      if ((await readAvailability(healthConnect)) === 'available') healthConnect.openHealthConnectSettings();
      else await Linking.openURL(STORE_URL);
    },
  };
}
