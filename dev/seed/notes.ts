import type { SeedStep } from './steps';

// STARTER
export function createNoteSteps(): SeedStep[] {
  return [];
}
