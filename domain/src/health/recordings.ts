import { calculateMean, calculateSum, LIMITS, sortByKey } from '../common';
import {
  type HealthMeasurement,
  type HealthSample,
  type HealthWindow,
  MAX_HEART_RATE_POINT_COUNT,
  type SourceRecording,
} from './types';
import { calculateOverlapShare } from './windows';
import { collectByKey } from '../stats/collectByKey';

const CUMULATIVE_KINDS = ['calories', 'steps', 'distance_m'] as const;

function summarizeHeartRate(samples: readonly HealthSample[]): SourceRecording['heartRate'] {
  if (samples.length === 0) return null;

  const values = samples.map(({ value }) => value);
  // A day of samples exceeds the number of arguments that Math.max accepts.
  const peak = values.reduce((maximum, value) => Math.max(maximum, value));
  return { average: Math.round(calculateMean(values)), peak: Math.round(peak) };
}

/** Splits `window` into equal buckets, and returns the mean of each bucket that has samples. */
function downsampleHeartRate(samples: readonly HealthSample[], window: HealthWindow): HealthMeasurement[] {
  const bucketMs = Math.ceil((window.end - window.start) / MAX_HEART_RATE_POINT_COUNT);
  const buckets = collectByKey(samples, ({ start }) =>
    Math.floor(Math.max(0, start - window.start) / bucketMs),
  );

  return sortByKey([...buckets], ([index]) => index).map(([index, bucketSamples]) => ({
    kind: 'heart_rate',
    value: Math.round(calculateMean(bucketSamples.map(({ value }) => value))),
    start: window.start + index * bucketMs,
    end: window.start + (index + 1) * bucketMs,
  }));
}

/** Returns one total per recorded kind. A sample that crosses an edge of `window` is prorated. */
function calculateTotals(samples: readonly HealthSample[], window: HealthWindow): HealthMeasurement[] {
  return CUMULATIVE_KINDS.flatMap((kind) => {
    const values = samples
      .filter((sample) => sample.kind === kind)
      .map((sample) => sample.value * calculateOverlapShare(sample, window));
    return values.length === 0 ? [] : [{ kind, value: Math.round(calculateSum(values)), ...window }];
  });
}

/** Reduces the positive `samples` that overlap `window` to one recording per source. */
export function buildSourceRecordings(
  samples: readonly HealthSample[],
  window: HealthWindow,
): SourceRecording[] {
  const overlappingSamples = samples.filter(
    (sample) => sample.value > 0 && calculateOverlapShare(sample, window) > 0,
  );

  return [...collectByKey(overlappingSamples, ({ source }) => source)].map(([source, sourceSamples]) => {
    const heartRateSamples = sourceSamples.filter(({ kind }) => kind === 'heart_rate');
    return {
      source,
      sourceName: sourceSamples[0].sourceName.slice(0, LIMITS.nameLength),
      samples: [...downsampleHeartRate(heartRateSamples, window), ...calculateTotals(sourceSamples, window)],
      heartRate: summarizeHeartRate(heartRateSamples),
    };
  });
}
