import {
  addTournamentInvitation,
  addTournamentTeams,
  assertTournamentOpen,
  type CommandInput,
  DomainError,
  hasTournamentInvitation,
  hasTournamentTeam,
  removeTournamentInvitation,
  type Tournament,
  type User,
} from '@crosscourt/domain';

import { notifyPlayers } from './announcements';
import { loadMemberPlayers } from './players';
import { runAsMember, type TournamentCommandContext, writeTournament } from './tournamentStore';
import { assertNotBlocked } from '../contacts/connections';
import type { CommandContext } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';

/** Returns the profiles of `team`, which includes the caller, and throws unless the caller may enter it. */
async function loadOwnTeam(
  context: TournamentCommandContext,
  tournament: Tournament,
  team: string[],
): Promise<User[]> {
  const { userId } = context;
  assertTournamentOpen(tournament);

  const partnerIds = team.filter((playerId) => playerId !== userId);
  await assertNotBlocked(context, userId, partnerIds);

  const players = await loadMemberPlayers(context, tournament.groupId, team);
  if (!players.find(({ id }) => id === userId)?.ratings[tournament.sport]) {
    throw new DomainError('level_required', `user ${userId} has no rating in ${tournament.sport}`);
  }
  return players;
}

async function acceptInvitation(
  context: TournamentCommandContext,
  tournament: Tournament,
  inviterId: string,
): Promise<void> {
  const { userId } = context;
  const team = [inviterId, userId];
  if (hasTournamentTeam(tournament, team)) return;
  if (!hasTournamentInvitation(tournament, { inviterId, partnerId: userId })) {
    throw new DomainError('tournament_invitation_not_found', `user ${inviterId} has not invited ${userId}`);
  }
  const players = await loadOwnTeam(context, tournament, team);

  writeTournament(context, addTournamentTeams(tournament, [team], players));
  notifyPlayers(context, tournament, [inviterId], 'tournament_pair_accepted', userId);
}

function declineInvitation(
  context: TournamentCommandContext,
  tournament: Tournament,
  inviterId: string,
): void {
  if (!hasTournamentInvitation(tournament, { inviterId, partnerId: context.userId })) return;

  writeTournament(context, removeTournamentInvitation(tournament, inviterId));
  notifyPlayers(context, tournament, [inviterId], 'tournament_pair_declined', context.userId);
}

export function enterTournament(
  commandContext: CommandContext,
  { tournamentId }: CommandInput<'enterTournament'>,
): Promise<void> {
  return runAsMember(commandContext, tournamentId, async (context, tournament) => {
    const team = [context.userId];
    if (hasTournamentTeam(tournament, team)) return;

    const players = await loadOwnTeam(context, tournament, team);
    writeTournament(context, addTournamentTeams(tournament, [team], players));
  });
}

export function inviteTournamentPartner(
  commandContext: CommandContext,
  { tournamentId, partnerId }: CommandInput<'inviteTournamentPartner'>,
): Promise<void> {
  return runAsMember(commandContext, tournamentId, async (context, tournament) => {
    const { userId } = context;
    const team = [userId, partnerId];
    const invitation = { inviterId: userId, partnerId };
    if (hasTournamentTeam(tournament, team) || hasTournamentInvitation(tournament, invitation)) return;

    const isMutual = hasTournamentInvitation(tournament, { inviterId: partnerId, partnerId: userId });
    if (isMutual) return acceptInvitation(context, tournament, partnerId);

    await loadOwnTeam(context, tournament, team);
    const recordUsage = await checkDailyLimit(context, userId, 'outreach');

    writeTournament(context, addTournamentInvitation(tournament, invitation));
    notifyPlayers(context, tournament, [partnerId], 'tournament_pair_invited', userId);
    recordUsage();
  });
}

export function answerTournamentInvitation(
  commandContext: CommandContext,
  { tournamentId, inviterId, isAccepted }: CommandInput<'answerTournamentInvitation'>,
): Promise<void> {
  return runAsMember(commandContext, tournamentId, (context, tournament) =>
    isAccepted
      ? acceptInvitation(context, tournament, inviterId)
      : declineInvitation(context, tournament, inviterId),
  );
}

export function cancelTournamentInvitation(
  commandContext: CommandContext,
  { tournamentId }: CommandInput<'cancelTournamentInvitation'>,
): Promise<void> {
  return runAsMember(commandContext, tournamentId, (context, tournament) =>
    writeTournament(context, removeTournamentInvitation(tournament, context.userId)),
  );
}
