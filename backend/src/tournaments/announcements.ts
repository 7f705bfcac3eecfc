import {
  type AppLink,
  type Fixture,
  getFixtureTeams,
  getFixtureWinnerId,
  getOppositeSide,
  getPlayerIds,
  getRequiredFixture,
  getTeam,
  getTournamentTeam,
  isFixtureReady,
  type NotificationKind,
  type Tournament,
} from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';
import { createSystemPost } from '../feed/createSystemPost';
import { createNotifications } from '../notifications/createNotifications';

export function getTournamentLink({ id }: Tournament): AppLink {
  return { type: 'tournament', id };
}

/**
 * Notifies `playerIds`, except `actorId` and players who have withdrawn, whose account may be deleted.
 * A draft is hidden from players, so it notifies nobody.
 */
export function notifyPlayers(
  context: TransactionContext,
  tournament: Tournament,
  playerIds: readonly string[],
  kind: NotificationKind,
  actorId: string | null = null,
): void {
  if (tournament.state === 'draft') return;

  const withdrawnIds = tournament.entries.flatMap((entry) =>
    entry.withdrawnAt === null ? [] : entry.playerIds,
  );
  const recipientIds = playerIds.filter((userId) => !withdrawnIds.includes(userId));
  const link = kind === 'tournament_cancelled' ? null : getTournamentLink(tournament);
  createNotifications(context, recipientIds, { kind, actorId, subject: tournament.name, link });
}

/** Posts "New tournament", and tells the players whom the organiser entered in the draft. */
export function announceOpening(context: TransactionContext, tournament: Tournament, adminId: string): void {
  const event = { type: 'tournament_opened', tournamentName: tournament.name } as const;
  createSystemPost(context, tournament.groupId, event, [getTournamentLink(tournament)]);
  notifyPlayers(context, tournament, tournament.entrants, 'tournament_entered', adminId);
}

function announceChampion(context: TransactionContext, tournament: Tournament): void {
  const winnerIds = getTournamentTeam(tournament, tournament.championEntryId);
  const event = { type: 'tournament_won', tournamentName: tournament.name, winnerIds } as const;
  createSystemPost(context, tournament.groupId, event, [getTournamentLink(tournament)]);

  const otherIds = tournament.entrants.filter((userId) => !winnerIds.includes(userId));
  notifyPlayers(context, tournament, winnerIds, 'tournament_won');
  notifyPlayers(context, tournament, otherIds, 'tournament_finished');
}

function announceFixtureChange(
  context: TransactionContext,
  tournament: Tournament,
  previousFixture: Fixture,
): void {
  const fixture = getRequiredFixture(tournament, previousFixture.id);
  const hasSameEntries =
    fixture.entryAId === previousFixture.entryAId && fixture.entryBId === previousFixture.entryBId;
  if (hasSameEntries && getFixtureWinnerId(fixture) === getFixtureWinnerId(previousFixture)) return;

  const { result } = fixture;
  const teams = getFixtureTeams(tournament, fixture);
  if (isFixtureReady(fixture)) {
    notifyPlayers(context, tournament, getPlayerIds(teams), 'tournament_fixture_ready');
  } else if (result && result.decidedBy !== 'match') {
    const loserIds = getTeam(teams, getOppositeSide(result.winner));
    notifyPlayers(context, tournament, getTeam(teams, result.winner), 'tournament_walkover_won');
    notifyPlayers(context, tournament, loserIds, 'tournament_walkover_lost');
  }
}

/** Announces the ready fixtures, walkovers and champion that `updated` has and `previous` had not. */
export function announceDrawChanges(
  context: TransactionContext,
  previous: Tournament,
  updated: Tournament,
): void {
  for (const previousFixture of previous.fixtures) announceFixtureChange(context, updated, previousFixture);

  if (updated.championEntryId !== null && updated.championEntryId !== previous.championEntryId) {
    announceChampion(context, updated);
  }
}
