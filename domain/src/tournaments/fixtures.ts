import type { Fixture, Tournament, TournamentEntry } from './types';
import type { MatchTeams } from '../activities/lineup';
import type { Side } from '../activities/types';
import { DomainError } from '../errors';

export function findTournamentEntry(tournament: Tournament, entryId: string | null): TournamentEntry | null {
  return tournament.entries.find(({ id }) => id === entryId) ?? null;
}

export function findPlayerTournamentEntry(tournament: Tournament, userId: string): TournamentEntry | null {
  return tournament.entries.find(({ playerIds }) => playerIds.includes(userId)) ?? null;
}

/** Returns the players of entry `entryId`, or an empty list if it is null. */
export function getTournamentTeam(tournament: Tournament, entryId: string | null): string[] {
  return findTournamentEntry(tournament, entryId)?.playerIds ?? [];
}

export function getTournamentRoundCount({ fixtures }: Tournament): number {
  return (fixtures.at(-1)?.roundIndex ?? -1) + 1;
}

export function getRequiredFixture(tournament: Tournament, fixtureId: string): Fixture {
  const fixture = tournament.fixtures.find(({ id }) => id === fixtureId);
  if (!fixture) {
    throw new DomainError('not_found', `fixtureId ${fixtureId} not found in tournament ${tournament.id}`);
  }
  return fixture;
}

export function getFixtureEntryId(fixture: Fixture, side: Side): string | null {
  return side === 'A' ? fixture.entryAId : fixture.entryBId;
}

export function getFixtureWinnerId(fixture: Fixture): string | null {
  return fixture.result && getFixtureEntryId(fixture, fixture.result.winner);
}

export function getFixtureTeams(tournament: Tournament, fixture: Fixture): MatchTeams {
  return {
    teamA: getTournamentTeam(tournament, fixture.entryAId),
    teamB: getTournamentTeam(tournament, fixture.entryBId),
  };
}

/** Returns true if both entries are known and nothing has been recorded or awarded. */
export function isFixtureReady({ entryAId, entryBId, activityId, result }: Fixture): boolean {
  return entryAId !== null && entryBId !== null && activityId === null && result === null;
}

/** Returns the fixture that the winner of `fixture` moves to. A final and a round robin have none. */
export function findNextFixture(tournament: Tournament, fixture: Fixture): Fixture | null {
  if (tournament.format === 'round_robin') return null;

  const nextFixture = tournament.fixtures.find(
    ({ roundIndex, indexInRound }) =>
      roundIndex === fixture.roundIndex + 1 && indexInRound === Math.floor(fixture.indexInRound / 2),
  );
  return nextFixture ?? null;
}

/** Returns the fixtures of entry `entryId`, in order of round. */
export function getEntryFixtures({ fixtures }: Tournament, entryId: string): Fixture[] {
  return fixtures.filter(({ entryAId, entryBId }) => entryAId === entryId || entryBId === entryId);
}

export function getPlayerFixtures(tournament: Tournament, userId: string): Fixture[] {
  const entry = findPlayerTournamentEntry(tournament, userId);
  return entry ? getEntryFixtures(tournament, entry.id) : [];
}
