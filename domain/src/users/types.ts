import type { Instant, Sport } from '../common';
import type { SportRating } from '../ratings';

/** Stored at `users/{id}` and readable by every signed-in player. */
export interface User {
  id: string;
  authId: string;
  name: string;
  searchPrefixes: string[];
  photoUrl: string | null;
  sports: Sport[];
  /** Keeps the rating of a sport that has been removed from `sports`. */
  ratings: Partial<Record<Sport, SportRating>>;
  createdAt: Instant;
}
