import type { Competition } from '../core/competition';
import type { TransactionContext } from '../core/context';

// STARTER
export function loadFixtureCompetition(
  _context: TransactionContext,
  _tournamentId: string,
  _fixtureId: string,
): Promise<Competition | null> {
  return Promise.resolve(null);
}
