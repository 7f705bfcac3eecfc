import type { Instant } from '../common';

export type HealthSampleKind = 'heart_rate' | 'calories' | 'steps' | 'distance_m';

export interface HealthSample {
  kind: HealthSampleKind;
  value: number;
  start: Instant;
  end: Instant;
  /** The device or app that recorded the sample. */
  source: string;
}

/** One source's samples for one activity, stored at `users/{userId}/healthSamples/{id}`. */
export interface HealthRecording {
  id: string;
  activityId: string;
  source: string;
}
