import { type Challenge, type ChallengeState, getChallengeDeadline } from '@crosscourt/domain';

import type { TagProps } from '../../../components/Tag';
import { formatDate } from '../../../utils/formatDates';

const STATE_TAGS: Record<ChallengeState, TagProps> = {
  pending: { label: 'Waiting', tone: 'link' },
  accepted: { label: 'Playing', tone: 'warning' },
  played: { label: 'Played', tone: 'success' },
  forfeited: { label: 'Forfeit', tone: 'danger' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getChallengeTag({ state, activityId }: Challenge): TagProps {
  return state === 'accepted' && activityId !== null
    ? { label: 'Score sent', tone: 'warning' }
    : STATE_TAGS[state];
}

/** For an open challenge: "Answer by Tue 12 Jan", "Play by Sat 16 Jan" or "Score not confirmed yet". */
export function formatNextStep(challenge: Challenge): string {
  if (challenge.activityId !== null) return 'Score not confirmed yet';
  return `${challenge.state === 'pending' ? 'Answer' : 'Play'} by ${formatDate(getChallengeDeadline(challenge))}`;
}
