import type { Activity } from '../activities';
import type { Instant } from '../common';

export const HEALTH_SAMPLE_KINDS = ['heart_rate', 'calories', 'steps', 'distance_m'] as const;
export type HealthSampleKind = (typeof HEALTH_SAMPLE_KINDS)[number];

export const MAX_HEART_RATE_POINT_COUNT = 60;
export const MAX_RECORDING_COUNT_PER_ACTIVITY = 20;

export interface HealthWindow {
  start: Instant;
  end: Instant;
}

export interface HealthMeasurement extends HealthWindow {
  kind: HealthSampleKind;
  /** Beats per minute, kilocalories, steps or metres, depending on `kind`. */
  value: number;
}

export interface HealthOrigin {
  /** Identifies the device or app that made the recording. */
  source: string;
  /** Shown to the player, such as "Maya’s Apple Watch". Two sources can have the same name. */
  sourceName: string;
}

export interface HealthSample extends HealthMeasurement, HealthOrigin {}

/** What one source recorded during one activity. */
export interface SourceRecording extends HealthOrigin {
  /** The downsampled heart rate in chronological order, and one total for each other kind. */
  samples: HealthMeasurement[];
  /** Calculated before downsampling. */
  heartRate: { average: number; peak: number } | null;
}

/** Stored at `users/{userId}/healthSamples/{id}`. */
export interface HealthRecording extends SourceRecording {
  id: string;
  userId: string;
  activityId: string;
}

export type SyncableActivity = Pick<Activity, 'id' | 'start' | 'durationMin'>;
