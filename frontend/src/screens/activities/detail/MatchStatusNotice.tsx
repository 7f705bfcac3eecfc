import {
  canConfirmMatch,
  getUnratedReason,
  type MatchActivity,
  type UnratedReason,
} from '@crosscourt/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { useUserId } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useNow';
import { useTeamName } from '../../../hooks/users';
import { formatInterval } from '../../../utils/formatDates';

const UNRATED_MESSAGES: Record<UnratedReason, string> = {
  guest: 'A match with a guest counts in your stats, but not for ratings.',
  unfinished: 'A match that didn’t finish never counts for ratings.',
  excluded: 'Logged as “Don’t count for rating”, so nobody’s rating changes.',
};

function getUnratedMessage({ status, match }: MatchActivity): string | null {
  const reason = getUnratedReason(match);
  if (reason !== null) return UNRATED_MESSAGES[reason];

  const isUnrated = status === 'confirmed' && Object.keys(match.ratingChanges).length === 0;
  return isUnrated ? 'This match wasn’t rated, because a player had no level in this sport yet.' : null;
}

function ConfirmationNotice({ activity }: { activity: MatchActivity }): ReactElement | null {
  const {
    status,
    deadline,
    ownerId,
    participantIds,
    match: { dispute },
  } = activity;
  const userId = useUserId();
  const now = useNow();
  const ownerName = useTeamName([ownerId], { isShort: true });
  const confirmerName = useTeamName(
    participantIds.filter((playerId) => canConfirmMatch(activity, playerId)),
    { isShort: true },
  );
  const disputerName = useTeamName(dispute ? [dispute.userId] : [], { isShort: true });
  const timeLeft = deadline !== null && formatInterval(deadline - now);

  if (status === 'pending') {
    const title = canConfirmMatch(activity, userId)
      ? `${ownerName} logged this score. Is it right?`
      : `Waiting for ${confirmerName} to confirm`;
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        title={title}
        message={`With no answer, it confirms itself in ${timeLeft}.`}
      />
    );
  }
  if (status === 'disputed') {
    const consequence = timeLeft
      ? `Unless it’s confirmed, it becomes void in ${timeLeft}.`
      : 'Unless it’s confirmed, an organiser will decide.';
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={`${disputerName} disputed this score`}
        message={clsx(dispute?.reason && `“${dispute.reason}”`, consequence)}
      />
    );
  }
  return null;
}

export function MatchStatusNotice({ activity }: { activity: MatchActivity }): ReactElement {
  if (activity.status === 'void') {
    return (
      <Notice
        tone="neutral"
        icon="close-circle-outline"
        message="This match is void. It counts for neither ratings nor stats."
      />
    );
  }

  const unratedMessage = getUnratedMessage(activity);
  return (
    <>
      <ConfirmationNotice activity={activity} />
      {unratedMessage !== null && <Notice tone="neutral" message={unratedMessage} />}
    </>
  );
}
