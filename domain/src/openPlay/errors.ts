export type OpenPlayErrorCode =
  | 'session_cancelled'
  | 'session_started'
  | 'session_start_in_past'
  | 'session_unavailable'
  | 'session_level_out_of_range'
  | 'session_slots_below_roster'
  | 'session_creator_cannot_leave'
  | 'session_request_withdrawn'
  | 'session_waitlist_full'
  | 'session_invitations_full'
  | 'session_requests_full'
  | 'not_session_creator'
  | 'not_session_player';
