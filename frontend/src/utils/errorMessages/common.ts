import { type CommonErrorCode, DAILY_LIMITS } from '@crosscourt/domain';

export const commonErrorMessages: Record<CommonErrorCode, string> = {
  unauthenticated: 'We couldn’t check your sign-in. Try again, or sign out and back in.',
  permission_denied: 'You don’t have access to this.',
  not_found: 'This is no longer available.',
  invalid_input: 'Check what you entered and try again.',
  not_group_member: 'This is for members of the group only.',
  not_group_admin: 'Only the group’s organisers can do this.',
  player_unavailable: 'This player isn’t available to you.',
  level_required: 'Set your level in this sport first.',
  daily_limit_coach_question: `You’ve asked the coach ${DAILY_LIMITS.coach_question} questions today, the daily limit. Try again tomorrow.`,
  daily_limit_outreach: `You’ve reached today’s limit of ${DAILY_LIMITS.outreach} new chats, contact requests and invitations.`,
  daily_limit_wrong_invite_code: `That’s ${DAILY_LIMITS.wrong_invite_code} wrong codes today, the daily limit. Try again tomorrow.`,
  daily_limit_report: `You’ve sent ${DAILY_LIMITS.report} reports today, the daily limit. Try again tomorrow.`,
  offline: 'You’re offline. This needs a connection.',
  unreachable: 'Can’t reach Crosscourt. Check your connection and try again.',
};
