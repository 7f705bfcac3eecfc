export type MessageErrorCode =
  | 'not_thread_member'
  | 'proposal_start_passed'
  | 'proposal_start_too_late'
  | 'proposal_after_play_by'
  | 'proposal_challenge_closed'
  | 'proposal_closed';
