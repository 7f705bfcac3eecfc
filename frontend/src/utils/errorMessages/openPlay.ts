import { type OpenPlayErrorCode, SESSION_LIMITS } from '@crosscourt/domain';

export const openPlayErrorMessages: Record<OpenPlayErrorCode, string> = {
  session_cancelled: 'This session has been cancelled.',
  session_started: 'This session has already started.',
  session_start_in_past: 'Choose a time that hasn’t passed.',
  session_unavailable: 'This session isn’t available to you.',
  session_level_out_of_range:
    'Your rating is outside this session’s level range. You can ask the host to let you in.',
  session_slots_below_roster: 'More players than that have already joined.',
  session_creator_cannot_leave: 'You’re the host. If you can’t make it, cancel the session.',
  session_request_withdrawn: 'This player has withdrawn their request.',
  session_waitlist_full: `The waitlist is full, at ${SESSION_LIMITS.waitlistLength} players.`,
  session_invitations_full: `This session has ${SESSION_LIMITS.invitationCount} unanswered invitations, the limit.`,
  session_requests_full: `The host has ${SESSION_LIMITS.requestCount} requests to answer, the limit. Try again later.`,
  not_session_creator: 'Only the host can do this.',
  not_session_player: 'Join the session before you invite others.',
};
