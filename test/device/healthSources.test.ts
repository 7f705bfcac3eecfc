import { buildSourceRecordings, calculateHealthMetrics, MINUTE_MS, SECOND_MS } from '@crosscourt/domain';
import { Linking, Platform } from 'react-native';

import { createAppleHealthSource } from '../../frontend/src/device/health/appleHealthSource';
import { deviceHealthSources } from '../../frontend/src/device/health/deviceHealthSources';
import { HealthAccessError } from '../../frontend/src/device/health/HealthAccessError';
import { createHealthConnectSource } from '../../frontend/src/device/health/healthConnectSource';
import { createFakeHealthConnect, createFakeHealthKit } from '../fakes/fakeHealthModules';

const START = Date.UTC(2026, 5, 15, 12);
const WINDOW = { start: START, end: START + 90 * MINUTE_MS };

const HEART_RATE_READINGS = Array.from({ length: 5400 }, (_, index) => ({
  date: new Date(START + index * SECOND_MS),
  value: index < 2700 ? 120 : 160,
}));

async function readMetrics(source) {
  const samples = await source.readSamples(WINDOW.start, WINDOW.end);
  return calculateHealthMetrics(buildSourceRecordings(samples, WINDOW));
}

it('offers the health store of the platform', () => {
  const expectedName = { ios: 'Apple Health', android: 'Health Connect' }[Platform.OS];

  expect(deviceHealthSources.map(({ name }) => name)).toEqual([expectedName]);
});

describe('Apple Health', () => {
  function createSource(options) {
    const healthKit = createFakeHealthKit(options);
    return createAppleHealthSource(async () => healthKit);
  }

  async function readConnectedMetrics(options) {
    const source = createSource(options);
    await source.connect();
    return readMetrics(source);
  }

  function buildSample(type, quantities, { productType = 'Watch7,1', date } = {}) {
    return {
      quantityType: `HKQuantityTypeIdentifier${type}`,
      quantities,
      startDate: date ?? new Date(WINDOW.start),
      endDate: date ?? new Date(WINDOW.end),
      sourceRevision: { productType, source: { name: 'Tracker', bundleIdentifier: 'com.example.tracker' } },
    };
  }

  it('is unavailable on a device without health data', async () => {
    expect(await createSource({ isAvailable: false }).getAvailability()).toBe('unavailable');
  });

  it('reads kilocalories and metres whatever units the player prefers', async () => {
    const samples = [
      buildSample('ActiveEnergyBurned', { kJ: 2092, kcal: 500 }),
      buildSample('DistanceWalkingRunning', { mi: 2, m: 3219 }),
    ];

    expect(await readConnectedMetrics({ samples })).toMatchObject({ calories: 500, distanceMeters: 3219 });
  });

  it('averages all 5,400 heart-rate samples', async () => {
    const samples = HEART_RATE_READINGS.map(({ date, value }) =>
      buildSample('HeartRate', { 'count/min': value }, { date }),
    );

    expect((await readConnectedMetrics({ samples })).heartRate.average).toBe(140);
  });

  it('keeps the steps of a watch and a phone apart', async () => {
    const samples = [
      buildSample('StepCount', { count: 12_500 }),
      buildSample('StepCount', { count: 12_200 }, { productType: 'iPhone17,1' }),
    ];

    expect((await readConnectedMetrics({ samples })).steps).toBe(12_500);
  });

  it('reads no samples, and no error, after a refusal', async () => {
    const samples = [buildSample('StepCount', { count: 12_500 })];

    expect((await readConnectedMetrics({ samples, isReadAllowed: false })).steps).toBeNull();
  });

  it('reports missing access instead of querying types that were never requested', async () => {
    await expect(readMetrics(createSource())).rejects.toThrow(HealthAccessError);
  });
});

describe('Health Connect', () => {
  function createSource(options) {
    const healthConnect = createFakeHealthConnect(options);
    return createHealthConnectSource(async () => healthConnect);
  }

  function buildRecord(fields, { start, end } = WINDOW) {
    return {
      startTime: new Date(start).toISOString(),
      endTime: new Date(end).toISOString(),
      metadata: { dataOrigin: 'com.sec.android.app.shealth', device: null },
      ...fields,
    };
  }

  function buildEnergyRecord(kilocalories, window) {
    return buildRecord({ energy: { inKilocalories: kilocalories, inCalories: kilocalories * 1000 } }, window);
  }

  it.each([
    [1, 'unavailable'],
    [2, 'install_required'],
    [3, 'available'],
  ])('maps SDK status %d to %s', async (sdkStatus, expectedAvailability) => {
    expect(await createSource({ sdkStatus }).getAvailability()).toBe(expectedAvailability);
  });

  it('reads kilocalories and metres', async () => {
    const records = {
      ActiveCaloriesBurned: [buildEnergyRecord(500)],
      Distance: [buildRecord({ distance: { inMeters: 3219, inMiles: 2 } })],
    };

    expect(await readMetrics(createSource({ records }))).toMatchObject({
      calories: 500,
      distanceMeters: 3219,
    });
  });

  it.each(['', null])(
    'averages 5,400 heart-rate samples over six pages that end with token %p',
    async (lastPageToken) => {
      const heartRateRecords = HEART_RATE_READINGS.map(({ date, value }) =>
        buildRecord(
          { samples: [{ time: date.toISOString(), beatsPerMinute: value }] },
          { start: date, end: date },
        ),
      );

      const { heartRate } = await readMetrics(
        createSource({ records: { HeartRate: heartRateRecords }, lastPageToken }),
      );

      expect(heartRate).toMatchObject({ average: 140, sourceName: 'Samsung Health' });
    },
  );

  it('keeps the steps of a watch and a phone apart', async () => {
    const stepRecords = [
      buildRecord({ count: 12_500, metadata: { dataOrigin: 'com.example.tracker', device: { type: 1 } } }),
      buildRecord({ count: 12_200, metadata: { dataOrigin: 'com.example.tracker', device: { type: 2 } } }),
    ];

    expect((await readMetrics(createSource({ records: { Steps: stepRecords } }))).steps).toBe(12_500);
  });

  it('reads a record that starts before the activity', async () => {
    const record = buildRecord(
      { count: 1000 },
      { start: START - 30 * MINUTE_MS, end: START + 30 * MINUTE_MS },
    );

    expect((await readMetrics(createSource({ records: { Steps: [record] } }))).steps).toBe(500);
  });

  it('prefers active calories to total calories', async () => {
    const records = {
      ActiveCaloriesBurned: [buildEnergyRecord(500)],
      TotalCaloriesBurned: [buildEnergyRecord(620)],
    };

    expect((await readMetrics(createSource({ records }))).calories).toBe(500);
  });

  it('falls back to total calories if no active calories overlap the activity', async () => {
    const records = {
      ActiveCaloriesBurned: [buildEnergyRecord(40, { start: START - 20 * MINUTE_MS, end: START })],
      TotalCaloriesBurned: [buildEnergyRecord(620)],
    };

    expect((await readMetrics(createSource({ records }))).calories).toBe(620);
  });

  it('reads only the granted types', async () => {
    const records = { Steps: [buildRecord({ count: 900 })], ActiveCaloriesBurned: [buildEnergyRecord(500)] };

    const metrics = await readMetrics(createSource({ records, grantedTypes: ['Steps'] }));

    expect(metrics).toMatchObject({ steps: 900, calories: null });
  });

  it.each([
    [[], 'denied'],
    [['HeartRate'], 'connected'],
  ])('answers a grant of %p with %s', async (grantedTypes, expectedResult) => {
    expect(await createSource({ grantedTypes }).connect()).toBe(expectedResult);
  });

  it('reports missing access after every permission is revoked', async () => {
    await expect(readMetrics(createSource({ grantedTypes: [] }))).rejects.toThrow(HealthAccessError);
  });

  it('opens its own settings when it is installed', async () => {
    const healthConnect = createFakeHealthConnect();

    await createHealthConnectSource(async () => healthConnect).openSettings();

    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  it('opens its store page when it must be installed', async () => {
    await createSource({ sdkStatus: 2 }).openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
    );
  });
});
