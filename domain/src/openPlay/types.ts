import type { Instant, Sport } from '../common';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Stored at `openSessions/{id}`. */
export interface OpenSession extends Coordinates {
  id: string;
  creatorId: string;
  sport: Sport;
  start: Instant;
  place: string;
  slots: number;
  minLevel: number;
  maxLevel: number;
  players: string[];
  waitlist: string[];
}
