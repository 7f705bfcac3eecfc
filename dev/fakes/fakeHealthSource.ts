import type { HealthSource } from '../../frontend/src/device/health/types';

// STARTER
export function createDemoHealthSources(): HealthSource[] {
  return [];
}
