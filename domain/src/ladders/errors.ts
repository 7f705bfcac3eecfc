/** Why one entry cannot challenge another. */
export type ChallengeRestrictionCode =
  | 'ladder_closed'
  | 'challenge_out_of_range'
  | 'challenger_busy'
  | 'challenger_away'
  | 'opponent_busy'
  | 'opponent_away'
  | 'rematch_cooldown';

export type LadderErrorCode =
  | ChallengeRestrictionCode
  | 'ladder_full'
  | 'ladder_format_locked'
  | 'ladder_team_size'
  | 'ladder_order_outdated'
  | 'ladder_entry_missing'
  | 'ladder_invitation_missing'
  | 'not_on_ladder'
  | 'already_on_ladder'
  | 'away_during_challenge'
  | 'challenge_closed'
  | 'challenge_already_accepted'
  | 'challenge_extension_too_long';
