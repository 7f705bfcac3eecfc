import type { SeedStep } from './steps';

// STARTER
export function createHealthSteps(): SeedStep[] {
  return [];
}
