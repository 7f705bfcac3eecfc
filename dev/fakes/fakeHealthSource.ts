import { type HealthSample, HOUR_MS, type Instant, MINUTE_MS } from '@crosscourt/domain';

import { HealthAccessError } from '../../frontend/src/device/health/HealthAccessError';
import type { HealthSource } from '../../frontend/src/device/health/types';

const WARM_UP_MINUTES = 12;

/** Returns an effort from 0 to 1: a warm-up, then games and changeovers. It differs between activities. */
function calculateEffort(start: Instant, minuteIndex: number): number {
  const phase = start / HOUR_MS;
  const warmUpShare = Math.min(1, (minuteIndex + 1) / WARM_UP_MINUTES);
  const variation =
    0.08 * Math.sin(phase) + 0.15 * Math.sin(minuteIndex / 4.3 + phase) + 0.09 * Math.sin(minuteIndex / 1.7);
  return warmUpShare * (0.66 + variation);
}

/** Returns one sample of each kind per minute. The same interval always gives the same samples. */
export function generateDemoSamples(start: Instant, end: Instant): HealthSample[] {
  const minuteCount = Math.floor((end - start) / MINUTE_MS);

  return Array.from({ length: minuteCount }).flatMap((_, minuteIndex): HealthSample[] => {
    const effort = calculateEffort(start, minuteIndex);
    const sharedFields = {
      start: start + minuteIndex * MINUTE_MS,
      end: start + (minuteIndex + 1) * MINUTE_MS,
      source: 'demo_watch',
      sourceName: 'Demo watch',
    };
    return [
      { ...sharedFields, kind: 'heart_rate', value: 82 + 95 * effort },
      { ...sharedFields, kind: 'calories', value: 10 * effort },
      { ...sharedFields, kind: 'steps', value: 85 * effort },
      { ...sharedFields, kind: 'distance_m', value: 55 * effort },
    ];
  });
}

/** Returns a source that grants access and generates samples. `overrides` replaces its members. */
export function createFakeHealthSource(overrides: Partial<HealthSource> = {}): HealthSource {
  return {
    id: 'demo_watch',
    name: 'Demo watch',
    description: 'A demo that makes up its figures. A release build lists Apple Health or Health Connect.',
    accessSteps: [
      'Open your phone’s health settings.',
      'Choose Crosscourt.',
      'Allow heart rate, calories, steps and distance.',
    ],
    getAvailability: () => Promise.resolve('available'),
    connect: () => Promise.resolve('connected'),
    disconnect: () => Promise.resolve(),
    readSamples: (start, end) => Promise.resolve(generateDemoSamples(start, end)),
    openSettings: () =>
      Promise.resolve(console.log('[health] a release build opens the system settings here')),
    ...overrides,
  };
}

export function createDeniedHealthSource(): HealthSource {
  return createFakeHealthSource({
    id: 'demo_band',
    name: 'Demo band',
    description: 'A demo that always refuses access.',
    connect: () => Promise.resolve('denied'),
    readSamples: () => Promise.reject(new HealthAccessError('demo_band')),
  });
}

export function createDemoHealthSources(): HealthSource[] {
  return [
    createFakeHealthSource(),
    createDeniedHealthSource(),
    createFakeHealthSource({
      id: 'demo_ring',
      name: 'Demo ring',
      getAvailability: () => Promise.resolve('unavailable'),
    }),
  ];
}
