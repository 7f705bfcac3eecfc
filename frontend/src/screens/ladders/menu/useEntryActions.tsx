import {
  findOpenChallenge,
  findPlayerLadderEntry,
  getAwayUntil,
  type Ladder,
  LADDER_BOUNDS,
} from '@crosscourt/domain';
import { clsx } from 'clsx';

import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';
import { useNow } from '../../../hooks/useNow';
import { ladderErrorMessages } from '../../../utils/errorMessages/ladders';
import { showToast } from '../../../utils/feedback';
import { DayCountSheet } from '../DayCountSheet';

/** Returns what the viewer can do with their own entry: go away, come back and leave. */
export function useEntryActions(ladder: Ladder): SheetAction[] {
  const { id: ladderId } = ladder;
  const now = useNow();
  const showSheet = useShowSheet();
  const startAway = useCommand('startLadderAway', { successMessage: 'You’re marked as away' });
  const endAway = useCommand('endLadderAway', { successMessage: 'You’re back on the ladder' });
  const leaveLadder = useCommand('leaveLadder', { successMessage: 'You’ve left the ladder' });
  const entry = findPlayerLadderEntry(ladder, useUserId());
  if (!entry || !ladder.active) return [];

  const hasOpenChallenge = findOpenChallenge(ladder, entry.id) !== undefined;
  const awaySheet = (
    <DayCountSheet
      title="How long are you away?"
      message="You keep your place, and can’t challenge or be challenged. You can come back early."
      start={now}
      initialDayCount={7}
      bounds={LADDER_BOUNDS.awayDays}
      submitLabel="Mark me as away"
      onSubmit={(dayCount) => startAway.mutateAsync({ ladderId, dayCount })}
    />
  );
  const goAwayAction: SheetAction = {
    title: 'Away mode',
    subtitle: hasOpenChallenge
      ? 'Once your open challenge is over.'
      : 'Pause challenges for a holiday or an injury.',
    icon: 'airplane-outline',
    tone: hasOpenChallenge ? 'neutral' : 'link',
    onPress: () =>
      hasOpenChallenge ? showToast('error', ladderErrorMessages.away_during_challenge) : showSheet(awaySheet),
  };
  const comeBackAction: SheetAction = {
    title: 'I’m back',
    subtitle: 'End your time away now.',
    icon: 'home-outline',
    tone: 'success',
    onPress: () => endAway.mutate({ ladderId, entryId: entry.id }),
  };
  const leaveAction: SheetAction = {
    title: 'Leave ladder',
    icon: 'exit-outline',
    tone: 'danger',
    onPress: () =>
      showSheet(
        <ConfirmSheet
          title="Leave this ladder?"
          message={clsx(
            'You lose your place and points, and start last if you join again.',
            ladder.format === 'doubles' && 'Your partner leaves with you.',
            hasOpenChallenge && 'Your open challenge is cancelled.',
          )}
          confirmLabel="Leave"
          onConfirm={() => leaveLadder.mutateAsync({ ladderId })}
        />,
      ),
  };
  return [getAwayUntil(entry, now) === null ? goAwayAction : comeBackAction, leaveAction];
}
