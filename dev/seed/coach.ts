import type { SeedStep } from './steps';

// STARTER
export function createCoachSteps(): SeedStep[] {
  return [];
}
