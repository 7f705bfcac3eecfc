import type { SeedStep } from './steps';

// STARTER
export function createLadderSteps(): SeedStep[] {
  return [];
}
