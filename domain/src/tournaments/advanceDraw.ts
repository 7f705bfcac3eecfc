import { findTournamentEntry, getFixtureWinnerId, isFixtureReady } from './fixtures';
import { calculateTournamentStandings } from './standings';
import type { Fixture, FixtureResult, Tournament } from './types';
import type { Side } from '../activities/types';

export function createWalkoverResult(winner: Side, decidedBy: FixtureResult['decidedBy']): FixtureResult {
  return { winner, sets: [], completion: 'walkover', decidedBy };
}

function fillFromPreviousRound(fixture: Fixture, earlierFixtures: Fixture[]): Fixture {
  const [entryAId = null, entryBId = null] = earlierFixtures
    .filter(({ roundIndex }) => roundIndex === fixture.roundIndex - 1)
    .slice(fixture.indexInRound * 2)
    .map(getFixtureWinnerId);
  return { ...fixture, entryAId, entryBId };
}

/** Returns the result that a bye or a withdrawal gives `fixture`, or null if it has to be played. */
function getAutomaticResult(tournament: Tournament, fixture: Fixture): FixtureResult | null {
  if (fixture.roundIndex === 0 && fixture.entryBId === null) return createWalkoverResult('A', 'bye');
  if (!isFixtureReady(fixture)) return null;

  const withdrawalTimeA = findTournamentEntry(tournament, fixture.entryAId)?.withdrawnAt ?? Infinity;
  const withdrawalTimeB = findTournamentEntry(tournament, fixture.entryBId)?.withdrawnAt ?? Infinity;
  if (withdrawalTimeA === Infinity && withdrawalTimeB === Infinity) return null;

  // If both entries withdrew, the later one advances, so that every fixture has a winner.
  return createWalkoverResult(withdrawalTimeA >= withdrawalTimeB ? 'A' : 'B', 'withdrawal');
}

function findChampionEntryId(tournament: Tournament): string | null {
  const lastFixture = tournament.fixtures.at(-1);
  if (!lastFixture || tournament.fixtures.some(({ result }) => result === null)) return null;

  if (tournament.format === 'single_elimination') return getFixtureWinnerId(lastFixture);
  return calculateTournamentStandings(tournament)[0]?.entryId ?? null;
}

/**
 * Derives what follows from the results and withdrawals of a started tournament: the entries of later
 * rounds, byes, walkovers, the state and the champion. Every change to a draw ends with this function.
 */
export function advanceDraw(tournament: Tournament): Tournament {
  const fixtures: Fixture[] = [];
  for (const storedFixture of tournament.fixtures) {
    const hasPreviousRound = tournament.format === 'single_elimination' && storedFixture.roundIndex > 0;
    const fixture = hasPreviousRound ? fillFromPreviousRound(storedFixture, fixtures) : storedFixture;
    fixtures.push({ ...fixture, result: fixture.result ?? getAutomaticResult(tournament, fixture) });
  }

  const championEntryId = findChampionEntryId({ ...tournament, fixtures });
  return {
    ...tournament,
    fixtures,
    championEntryId,
    state: championEntryId === null ? 'running' : 'finished',
  };
}
