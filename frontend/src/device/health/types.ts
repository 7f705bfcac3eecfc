import type { HealthSample, Instant } from '@crosscourt/domain';

// STARTER
export interface HealthSource {
  id: string;
  name: string;
  connect: () => Promise<'connected' | 'denied' | 'unavailable'>;
  disconnect: () => Promise<void>;
  readSamples: (start: Instant, end: Instant) => Promise<HealthSample[]>;
}
