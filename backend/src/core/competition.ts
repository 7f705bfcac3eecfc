import type { LadderChange, MatchActivity, MatchTeams, Sport } from '@crosscourt/domain';

/**
 * A ladder challenge or tournament fixture, loaded in a transaction. Loading does every read, so the
 * methods only write. At most one of them is called per transaction.
 */
export interface Competition {
  groupId: string;
  ladderId: string | null;
  tournamentId: string | null;
  /** Name of the ladder or tournament. */
  name: string;
  sport: Sport;
  /** The two sides, in any order. */
  teams: MatchTeams;
  /** The result that this challenge or fixture references, confirmed or not. */
  activityId: string | null;
  /** True if a first result may be recorded at the transaction's `now`. */
  isAwaitingResult: boolean;
  attachResult: (activityId: string) => void;
  /** Reopens the challenge or fixture after its result was deleted or voided. */
  releaseResult: () => void;
  /** Moves the ladder or advances the draw. Returns the ladder changes by user id; none for a fixture. */
  applyResult: (activity: MatchActivity, resolvingAdminId: string | null) => Record<string, LadderChange>;
}
