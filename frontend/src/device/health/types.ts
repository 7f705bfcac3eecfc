import type { HealthSample, Instant } from '@crosscourt/domain';

export type HealthAvailability = 'available' | 'install_required' | 'unavailable';

/** A store of health samples on the phone. */
export interface HealthSource {
  id: string;
  name: string;
  /** Tells the player which devices the source covers. */
  description: string;
  /** Tells the player how to grant access in the system settings. */
  accessSteps: string[];
  getAvailability: () => Promise<HealthAvailability>;
  /** Asks for read access. A platform that hides a refusal resolves with `connected`. */
  connect: () => Promise<'connected' | 'denied'>;
  disconnect: () => Promise<void>;
  /** Returns the overlapping samples. Rejects with `HealthAccessError` if access is known to be missing. */
  readSamples: (start: Instant, end: Instant) => Promise<HealthSample[]>;
  /** Opens the system settings, or the store page if the availability is `install_required`. */
  openSettings: () => Promise<void>;
}
