import type { SeedStep } from './steps';

// STARTER
export function createTournamentSteps(): SeedStep[] {
  return [];
}
