import type { SeedStep } from './steps';

// STARTER
export function createMessageSteps(): SeedStep[] {
  return [];
}
