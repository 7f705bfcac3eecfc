import type { HealthSource } from './types';

// STARTER
export const deviceHealthSources: HealthSource[] = [];
