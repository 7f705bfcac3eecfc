import {
  type Challenge,
  formatCount,
  getChallengeDeadline,
  getChallengeTeams,
  type Instant,
  type Ladder,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ChallengeAdminActions } from './ChallengeAdminActions';
import { formatNextStep, getChallengeTag } from './challengeText';
import { VersusCard } from '../../../components/ladders/VersusCard';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { CoachReminderCard } from '../../../components/notes/CoachReminderCard';
import { useUserId } from '../../../context/AccountContext';
import { useIsLadderAdmin } from '../../../hooks/ladders';
import { useNow } from '../../../hooks/useNow';
import { formatTime, formatTimeLeft } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/joinDetails';

interface ChallengeDetailsProps {
  ladder: Ladder;
  challenge: Challenge;
  onAdminAction?: () => void;
}

function formatDeadlineDetail(challenge: Challenge, now: Instant): string {
  if (challenge.activityId !== null) return 'The ladder moves once it is.';

  const deadline = getChallengeDeadline(challenge);
  return joinDetails(
    formatTime(deadline),
    formatTimeLeft(deadline, now),
    challenge.state === 'pending' ? 'then it’s a forfeit' : 'then it expires',
  );
}

/** An open challenge: its sides, deadline and stakes, and what an admin can do about it. */
export function ChallengeDetails({ ladder, challenge, onAdminAction }: ChallengeDetailsProps): ReactElement {
  const userId = useUserId();
  const now = useNow();
  const isAdmin = useIsLadderAdmin(ladder);
  const teams = getChallengeTeams(challenge, userId);
  const { winPts, lossPts } = challenge.rules;

  return (
    <>
      <VersusCard ladder={ladder} {...teams} />
      <ListCard>
        <ListRow
          icon="time-outline"
          tone={getChallengeTag(challenge).tone}
          title={formatNextStep(challenge)}
          subtitle={formatDeadlineDetail(challenge, now)}
        />
        <ListRow
          icon="trending-up"
          tone="success"
          title="The winner takes the higher place"
          subtitle={`${formatCount(winPts, 'point')} for a win, ${lossPts} for a loss.`}
        />
      </ListCard>
      {challenge.playerIds.includes(userId) && (
        <CoachReminderCard opponentIds={teams.teamB} sport={challenge.sport} />
      )}
      {isAdmin && <ChallengeAdminActions challenge={challenge} onSelect={onAdminAction} />}
    </>
  );
}
