import { LIMITS, MIN_TOURNAMENT_ENTRY_COUNT, type TournamentErrorCode } from '@crosscourt/domain';

export const tournamentErrorMessages: Record<TournamentErrorCode, string> = {
  tournament_not_open: 'This tournament isn’t open for entries.',
  tournament_already_started: 'The tournament has started, so its format, entries and seeds are fixed.',
  tournament_has_entries: 'The sport, and singles or doubles, can’t change once players have entered.',
  tournament_too_few_entries: `A tournament needs at least ${MIN_TOURNAMENT_ENTRY_COUNT} entries to start.`,
  tournament_full_single_elimination: `A knock-out takes at most ${LIMITS.eliminationEntryCount} entries.`,
  tournament_full_round_robin: `A round robin takes at most ${LIMITS.roundRobinEntryCount} entries.`,
  tournament_wrong_team_size: 'An entry is one player in singles, and two in doubles.',
  tournament_player_already_entered: 'One of these players has already entered.',
  tournament_player_not_member: 'Only members of the group can be entered.',
  tournament_entry_not_found: 'That entry has just changed. Check it again.',
  tournament_invitation_not_found: 'This invitation is no longer open.',
  fixture_not_ready: 'This match is still waiting for the previous round.',
  fixture_already_decided: 'This match already has a result.',
  fixture_award_locked: 'The next match has a result, so this walkover can’t be changed.',
};
