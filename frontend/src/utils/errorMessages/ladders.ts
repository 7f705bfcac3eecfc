import { LADDER_BOUNDS, type LadderErrorCode, LIMITS } from '@crosscourt/domain';

export const ladderErrorMessages: Record<LadderErrorCode, string> = {
  ladder_closed: 'This ladder is closed.',
  ladder_full: `A ladder holds at most ${LIMITS.ladderEntryCount} entries.`,
  ladder_format_locked: 'The sport and format can’t change while players are on the ladder.',
  ladder_team_size: 'A singles entry is one player, and a doubles entry is two.',
  ladder_order_outdated: 'The ranking changed while you were editing. Check the new order and try again.',
  ladder_entry_missing: 'They’re no longer on this ladder.',
  ladder_invitation_missing: 'That invitation is no longer open.',
  not_on_ladder: 'You’re no longer on this ladder.',
  already_on_ladder: 'One of these players is already on this ladder.',
  away_during_challenge: 'Finish your open challenge before you go away.',
  challenge_out_of_range: 'They’re out of your challenge range.',
  challenger_busy: 'You already have an open challenge on this ladder.',
  challenger_away: 'You can’t send a challenge while you’re away.',
  opponent_busy: 'They already have an open challenge. Try again when it’s over.',
  opponent_away: 'They’re away, so they can’t be challenged yet.',
  rematch_cooldown: 'It’s too soon for a rematch on this ladder.',
  challenge_closed: 'This challenge is no longer open.',
  challenge_already_accepted: 'This challenge has already been accepted.',
  challenge_extension_too_long: `You can add at most ${LADDER_BOUNDS.extensionDays.maximum} days at a time.`,
};
