export type ActivityErrorCode =
  | 'start_in_future'
  | 'player_not_eligible'
  | 'duplicate_match'
  | 'too_many_pending_matches'
  | 'match_lineup_locked'
  | 'match_already_settled'
  | 'creator_not_in_match'
  | 'match_revision_outdated'
  | 'dispute_needs_other_admin';
