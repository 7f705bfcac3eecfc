import { MAX_PROPOSAL_LEAD_DAYS, type MessageErrorCode } from '@crosscourt/domain';

export const messageErrorMessages: Record<MessageErrorCode, string> = {
  not_thread_member: 'You’re no longer in this chat.',
  proposal_start_passed: 'That time has passed. Propose a later one.',
  proposal_start_too_late: `Choose a time within the next ${MAX_PROPOSAL_LEAD_DAYS} days.`,
  proposal_after_play_by: 'That’s after the challenge has to be played. Propose an earlier time.',
  proposal_challenge_closed: 'That ladder challenge is no longer open.',
  proposal_closed: 'This proposal has already been answered or cancelled.',
};
