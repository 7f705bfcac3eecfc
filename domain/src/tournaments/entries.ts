import { advanceDraw } from './advanceDraw';
import { findPlayerTournamentEntry, getEntryFixtures } from './fixtures';
import {
  assertTournamentCapacity,
  assertTournamentNotStarted,
  assertTournamentOpen,
  hasTournamentStarted,
} from './guards';
import { buildTournamentEntry, type SeededPlayer, sortTournamentEntries } from './seeds';
import type { Tournament, TournamentEntry, TournamentInvitation } from './types';
import { hasSameIds, type Instant, removeDuplicates, TEAM_SIZES } from '../common';
import { DomainError } from '../errors';

function setEntries(tournament: Tournament, entries: TournamentEntry[]): Tournament {
  return { ...tournament, entries, entrants: entries.flatMap(({ playerIds }) => playerIds) };
}

function setInvitations(tournament: Tournament, invitations: TournamentInvitation[]): Tournament {
  const invitedPlayerIds = removeDuplicates(invitations.map(({ partnerId }) => partnerId));
  return { ...tournament, invitations, invitedPlayerIds };
}

/** Removes the invitations that any of `userIds` sent or received. */
function removePlayerInvitations(tournament: Tournament, userIds: string[]): Tournament {
  const invitations = tournament.invitations.filter(
    ({ inviterId, partnerId }) => !userIds.includes(inviterId) && !userIds.includes(partnerId),
  );
  return setInvitations(tournament, invitations);
}

function assertTeamsCanEnter(tournament: Tournament, teams: string[][]): void {
  const { id, format, matchFormat, entries, entrants } = tournament;
  assertTournamentNotStarted(tournament);

  const teamSize = TEAM_SIZES[matchFormat];
  if (teams.some((team) => removeDuplicates(team).length !== teamSize)) {
    throw new DomainError('tournament_wrong_team_size', `tournament ${id} needs teams of ${teamSize}`);
  }

  const playerIds = [...entrants, ...teams.flat()];
  if (removeDuplicates(playerIds).length < playerIds.length) {
    throw new DomainError('tournament_player_already_entered', `teams repeat a player of tournament ${id}`);
  }
  assertTournamentCapacity(format, entries.length + teams.length);
}

export function hasTournamentTeam({ entries }: Tournament, team: string[]): boolean {
  return entries.some(({ playerIds }) => hasSameIds(playerIds, team));
}

/** Enters each of `teams` that is not an entry yet. `players` supplies the ratings for seeding. */
export function addTournamentTeams(
  tournament: Tournament,
  teams: string[][],
  players: readonly SeededPlayer[],
): Tournament {
  const newTeams = teams.filter((team) => !hasTournamentTeam(tournament, team));
  if (newTeams.length === 0) return tournament;
  assertTeamsCanEnter(tournament, newTeams);

  const entries = [
    ...tournament.entries,
    ...newTeams.map((team) => buildTournamentEntry(team, players, tournament.sport)),
  ];
  return setEntries(
    removePlayerInvitations(tournament, newTeams.flat()),
    tournament.hasCustomSeeds ? entries : sortTournamentEntries(entries),
  );
}

export function hasTournamentInvitation(tournament: Tournament, invitation: TournamentInvitation): boolean {
  return tournament.invitations.some(
    ({ inviterId, partnerId }) => inviterId === invitation.inviterId && partnerId === invitation.partnerId,
  );
}

export function removeTournamentInvitation(tournament: Tournament, inviterId: string): Tournament {
  const invitations = tournament.invitations.filter((invitation) => invitation.inviterId !== inviterId);
  return setInvitations(tournament, invitations);
}

/** Adds `invitation` in place of any other from the same player. It reserves no entry. */
export function addTournamentInvitation(
  tournament: Tournament,
  invitation: TournamentInvitation,
): Tournament {
  assertTournamentOpen(tournament);
  assertTeamsCanEnter(tournament, [[invitation.inviterId, invitation.partnerId]]);

  const { invitations } = removeTournamentInvitation(tournament, invitation.inviterId);
  return setInvitations(tournament, [...invitations, invitation]);
}

/** Returns true if a withdrawal would change anything: `entry` has not started, or has a fixture left. */
export function canWithdrawTournamentEntry(tournament: Tournament, entry: TournamentEntry): boolean {
  if (!hasTournamentStarted(tournament)) return true;
  return entry.withdrawnAt === null && getEntryFixtures(tournament, entry.id).some(({ result }) => !result);
}

/**
 * Before the start, removes the entry and the invitations of `userId`. After it, the entry stays and
 * gives a walkover in each fixture that has no recorded match. A finished tournament does not change.
 */
export function withdrawTournamentPlayer(tournament: Tournament, userId: string, now: Instant): Tournament {
  if (tournament.state === 'finished') return tournament;
  const entryId = findPlayerTournamentEntry(tournament, userId)?.id;

  if (tournament.state === 'running') {
    const entries = tournament.entries.map((entry) =>
      entry.id === entryId ? { ...entry, withdrawnAt: entry.withdrawnAt ?? now } : entry,
    );
    return advanceDraw({ ...tournament, entries });
  }

  const remainingEntries = tournament.entries.filter(({ id }) => id !== entryId);
  return setEntries(removePlayerInvitations(tournament, [userId]), remainingEntries);
}
