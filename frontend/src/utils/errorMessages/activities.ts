import { type ActivityErrorCode, LIMITS } from '@crosscourt/domain';

export const activityErrorMessages: Record<ActivityErrorCode, string> = {
  start_in_future: 'That time is in the future. Log it once you’ve played.',
  player_not_eligible:
    'You can log matches with contacts, members of your groups and players from your session. Add anyone else as a guest.',
  creator_not_in_match:
    'You can record a result for other players only while their challenge or fixture is open.',
  duplicate_match: 'It looks like someone has already logged this match.',
  too_many_pending_matches: `This player has ${LIMITS.pendingMatchCountPerPlayer} of your matches to confirm, which is the limit.`,
  match_lineup_locked: 'The sport and players can’t change once a match is sent. Delete it and log it again.',
  match_already_settled: 'This match has already been settled.',
  match_revision_outdated: 'The score has just been corrected. Check it again.',
  dispute_needs_other_admin: 'You played in this match, so another organiser has to settle it.',
};
