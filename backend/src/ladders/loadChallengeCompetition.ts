import type { Competition } from '../core/competition';
import type { TransactionContext } from '../core/context';

// STARTER
export function loadChallengeCompetition(
  _context: TransactionContext,
  _challengeId: string,
): Promise<Competition | null> {
  return Promise.resolve(null);
}
