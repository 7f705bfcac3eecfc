import { advanceDraw } from './advanceDraw';
import { createFixtures } from './createFixtures';
import {
  assertTournamentCapacity,
  assertTournamentNotStarted,
  assertTournamentOpen,
  hasTournamentPlayers,
  MIN_TOURNAMENT_ENTRY_COUNT,
} from './guards';
import { type SeededPlayer, seedTournamentByRating } from './seeds';
import type { Tournament, TournamentSettings } from './types';
import { DomainError } from '../errors';

export function buildDraftTournament(id: string, groupId: string, settings: TournamentSettings): Tournament {
  return {
    ...settings,
    id,
    groupId,
    state: 'draft',
    entries: [],
    hasCustomSeeds: false,
    invitations: [],
    entrants: [],
    invitedPlayerIds: [],
    fixtures: [],
    championEntryId: null,
  };
}

export function applyTournamentSettings(tournament: Tournament, settings: TournamentSettings): Tournament {
  if (settings.format !== tournament.format) {
    assertTournamentNotStarted(tournament);
    assertTournamentCapacity(settings.format, tournament.entries.length);
  }

  const isSameEvent = settings.sport === tournament.sport && settings.matchFormat === tournament.matchFormat;
  if (!isSameEvent && hasTournamentPlayers(tournament)) {
    throw new DomainError(
      'tournament_has_entries',
      `sport and matchFormat of tournament ${tournament.id} cannot change while it has players`,
    );
  }
  return { ...tournament, ...settings };
}

/** Fixes the entries and makes the draw. `players` supplies the ratings, unless the seeds are custom. */
export function createTournamentDraw(tournament: Tournament, players: readonly SeededPlayer[]): Tournament {
  assertTournamentOpen(tournament);
  if (tournament.entries.length < MIN_TOURNAMENT_ENTRY_COUNT) {
    throw new DomainError(
      'tournament_too_few_entries',
      `tournament ${tournament.id} has ${tournament.entries.length} entries`,
    );
  }

  const { entries } = tournament.hasCustomSeeds ? tournament : seedTournamentByRating(tournament, players);
  const entryIds = entries.map(({ id }) => id);
  const fixtures = createFixtures(tournament.format, entryIds);
  return advanceDraw({ ...tournament, entries, fixtures, invitations: [], invitedPlayerIds: [] });
}
