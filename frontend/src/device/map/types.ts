import type { Coordinates } from '@crosscourt/domain';

// STARTER
export interface SessionMapProps {
  center: Coordinates;
}
