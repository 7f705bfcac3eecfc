import { findTournamentEntry } from './fixtures';
import { assertTournamentNotStarted } from './guards';
import type { Tournament, TournamentEntry } from './types';
import { calculateMean, sortByKey, type Sport } from '../common';
import { DomainError } from '../errors';
import type { User } from '../users/types';

export type SeededPlayer = Pick<User, 'id' | 'ratings'>;

/** Returns the entry of `playerIds`, rated from those of `players` who are in it. */
export function buildTournamentEntry(
  playerIds: string[],
  players: readonly SeededPlayer[],
  sport: Sport,
): TournamentEntry {
  const ratings = players
    .filter(({ id }) => playerIds.includes(id))
    .flatMap((player) => player.ratings[sport]?.rating ?? []);

  return {
    id: playerIds.join('_'),
    playerIds,
    rating: ratings.length > 0 ? calculateMean(ratings) : null,
    withdrawnAt: null,
  };
}

/** Highest rating first and unrated entries last. Equal ratings keep their order. */
export function sortTournamentEntries(entries: readonly TournamentEntry[]): TournamentEntry[] {
  return sortByKey(entries, ({ rating }) => -(rating ?? 0));
}

/** Seeds every entry by the current ratings of `players`, discarding the organiser's order. */
export function seedTournamentByRating(tournament: Tournament, players: readonly SeededPlayer[]): Tournament {
  assertTournamentNotStarted(tournament);

  const entries = tournament.entries.map(({ playerIds }) =>
    buildTournamentEntry(playerIds, players, tournament.sport),
  );
  return { ...tournament, entries: sortTournamentEntries(entries), hasCustomSeeds: false };
}

/** Gives entry `entryId` the one-based `seed`. A `seed` beyond the last entry makes it last. */
export function setTournamentSeed(tournament: Tournament, entryId: string, seed: number): Tournament {
  assertTournamentNotStarted(tournament);
  const entry = findTournamentEntry(tournament, entryId);
  if (!entry) {
    throw new DomainError(
      'tournament_entry_not_found',
      `entryId ${entryId} not found in tournament ${tournament.id}`,
    );
  }

  const otherEntries = tournament.entries.filter(({ id }) => id !== entryId);
  const entries = [...otherEntries.slice(0, seed - 1), entry, ...otherEntries.slice(seed - 1)];
  return { ...tournament, entries, hasCustomSeeds: true };
}
