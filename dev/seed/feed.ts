import type { SeedStep } from './steps';

// STARTER
export function createFeedSteps(): SeedStep[] {
  return [];
}
