import { type Challenge, DAY_MS, getChallengeDeadline, LADDER_BOUNDS } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRecordScore } from './useRecordScore';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';
import { DayCountSheet } from '../DayCountSheet';

function ExtendDeadlineSheet({ challenge }: { challenge: Challenge }): ReactElement {
  const extendChallenge = useCommand('extendChallenge', { successMessage: 'Deadline extended' });
  const deadline = getChallengeDeadline(challenge);

  return (
    <DayCountSheet
      title="Extend the deadline"
      message={`Give the players more time to ${challenge.state === 'pending' ? 'answer' : 'play'}, such as after rain. They’ll be told.`}
      start={deadline}
      initialDayCount={3}
      bounds={LADDER_BOUNDS.extensionDays}
      submitLabel="Extend"
      onSubmit={(dayCount) =>
        extendChallenge.mutateAsync({ challengeId: challenge.id, deadline: deadline + dayCount * DAY_MS })
      }
    />
  );
}

interface ChallengeAdminActionsProps {
  challenge: Challenge;
  /** Called before any of the actions runs. */
  onSelect?: () => void;
}

export function ChallengeAdminActions({ challenge, onSelect }: ChallengeAdminActionsProps): ReactElement {
  const { state, activityId, playerIds } = challenge;
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const recordScore = useRecordScore(challenge);
  const isPlaying = playerIds.includes(useUserId());

  function runAction(action: () => void): void {
    onSelect?.();
    action();
  }

  return (
    <ListCard>
      {state === 'accepted' && activityId === null && !isPlaying && (
        <ListRow
          icon="create-outline"
          title="Record result"
          subtitle="Any of the players can confirm it."
          onPress={() => runAction(recordScore)}
        />
      )}
      {activityId === null ? (
        <ListRow
          icon="rainy-outline"
          title="Extend deadline"
          subtitle="For rain or closed courts."
          onPress={() => runAction(() => showSheet(<ExtendDeadlineSheet challenge={challenge} />))}
        />
      ) : (
        <ListRow
          icon="checkmark-done-outline"
          title="Review result"
          onPress={() => runAction(() => navigation.navigate('ActivityDetail', { activityId }))}
        />
      )}
    </ListCard>
  );
}
