import type { HealthSummary } from '../activities';
import { sortByKey } from '../common';
import type { HealthMeasurement, HealthSampleKind, SourceRecording } from './types';

export interface HeartRateMetrics {
  average: number;
  peak: number;
  points: HealthMeasurement[];
  sourceName: string;
}

/** The figures of one activity. Each comes from a single source. */
export interface HealthMetrics {
  heartRate: HeartRateMetrics | null;
  calories: number | null;
  steps: number | null;
  distanceMeters: number | null;
}

function selectSamples(recording: SourceRecording, kind: HealthSampleKind): HealthMeasurement[] {
  return recording.samples.filter((sample) => sample.kind === kind);
}

/** Uses the source that covers most of the activity. */
function selectHeartRate(recordings: readonly SourceRecording[]): HeartRateMetrics | null {
  const candidates = recordings.flatMap((recording) => {
    const { heartRate, sourceName } = recording;
    return heartRate ? [{ ...heartRate, sourceName, points: selectSamples(recording, 'heart_rate') }] : [];
  });
  return sortByKey(candidates, ({ points }) => -points.length)[0] ?? null;
}

/** Uses the largest total: a watch and a phone count the same steps, and a phone left in a bag misses some. */
function selectTotal(recordings: readonly SourceRecording[], kind: HealthSampleKind): number | null {
  const totals = recordings.flatMap((recording) => selectSamples(recording, kind)).map(({ value }) => value);
  return totals.length === 0 ? null : Math.max(...totals);
}

/** Combines the `recordings` of one activity. The result does not depend on their order. */
export function calculateHealthMetrics(recordings: readonly SourceRecording[]): HealthMetrics {
  const sortedRecordings = [...recordings].sort((first, second) => (first.source < second.source ? -1 : 1));

  return {
    heartRate: selectHeartRate(sortedRecordings),
    calories: selectTotal(recordings, 'calories'),
    steps: selectTotal(recordings, 'steps'),
    distanceMeters: selectTotal(recordings, 'distance_m'),
  };
}

export function summarizeHealth(recordings: readonly SourceRecording[]): HealthSummary {
  const { heartRate, calories } = calculateHealthMetrics(recordings);
  return { averageHeartRate: heartRate?.average ?? null, calories };
}
