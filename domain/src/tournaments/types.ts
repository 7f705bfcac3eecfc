import type { MatchFormat, Sport } from '../common';

/** Stored at `tournaments/{id}`. */
export interface Tournament {
  id: string;
  groupId: string;
  name: string;
  sport: Sport;
  /** Calendar dates in the form yyyy-MM-dd. */
  startDate: string;
  endDate: string;
  format: 'single_elimination' | 'round_robin';
  matchFormat: MatchFormat;
  /** Every entered player, for `array-contains` queries. */
  entrants: string[];
  /** Players who have been asked to form a pair and have not answered. */
  invitedPlayerIds: string[];
  state: 'draft' | 'open' | 'running' | 'finished';
}
