import type { SeedStep } from './steps';

// STARTER
export function createOpenPlaySteps(): SeedStep[] {
  return [];
}
