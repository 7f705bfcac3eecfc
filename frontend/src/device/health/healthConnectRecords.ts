import type { HealthOrigin, HealthSample, HealthSampleKind } from '@crosscourt/domain';
import type { Metadata, RecordResult } from 'react-native-health-connect';

export const RECORD_TYPES = [
  'HeartRate',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
  'Steps',
  'Distance',
] as const;
export type ReadableRecordType = (typeof RECORD_TYPES)[number];

/** Health Connect identifies the recording app by its package name only. */
const APP_NAMES: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.whoop.android': 'WHOOP',
  'fi.polar.polarflow': 'Polar Flow',
};

interface IntervalRecord {
  startTime: string;
  endTime: string;
  metadata?: Metadata;
}

function getOrigin({ dataOrigin = '', device }: Metadata = {}): HealthOrigin {
  return {
    // One app can record on both a watch and a phone.
    source: [dataOrigin, device?.type, device?.model].join('/'),
    sourceName: APP_NAMES[dataOrigin] ?? (device?.model || 'Health Connect'),
  };
}

function buildSample(kind: HealthSampleKind, value: number, record: IntervalRecord): HealthSample {
  const { startTime, endTime, metadata } = record;
  return { kind, value, start: Date.parse(startTime), end: Date.parse(endTime), ...getOrigin(metadata) };
}

export const RECORD_CONVERTERS: {
  [Type in ReadableRecordType]: (record: RecordResult<Type>) => HealthSample[];
} = {
  HeartRate: ({ samples, metadata }) =>
    samples.map(({ time, beatsPerMinute }) =>
      buildSample('heart_rate', beatsPerMinute, { startTime: time, endTime: time, metadata }),
    ),
  ActiveCaloriesBurned: (record) => [buildSample('calories', record.energy.inKilocalories, record)],
  TotalCaloriesBurned: (record) => [buildSample('calories', record.energy.inKilocalories, record)],
  Steps: (record) => [buildSample('steps', record.count, record)],
  Distance: (record) => [buildSample('distance_m', record.distance.inMeters, record)],
};
