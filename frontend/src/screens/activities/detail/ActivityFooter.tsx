import {
  type Activity,
  canConfirmMatch,
  canDisputeMatch,
  getSinglesOpponentId,
  getUnratedReason,
  isMatchActivity,
  isUnconfirmed,
  type MatchActivity,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DisputeSheet } from './DisputeSheet';
import { ResolveDisputeSheet } from './ResolveDisputeSheet';
import { Button, type ButtonProps } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useLevelPrompt } from '../../../components/ratings/useLevelPrompt';
import { Footer } from '../../../components/screen/Footer';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useGroupRole } from '../../../hooks/groups';
import { useCommand } from '../../../hooks/useCommand';

function ButtonFooter({ buttons }: { buttons: (ButtonProps | false)[] }): ReactElement | null {
  if (!buttons.some(Boolean)) return null;

  return (
    <Footer>
      <Row gap={10} canWrap>
        {buttons.map((button) => button && <Button key={button.label} isFlexible {...button} />)}
      </Row>
    </Footer>
  );
}

function UnconfirmedMatchFooter({ activity }: { activity: MatchActivity }): ReactElement {
  const { id: activityId, revision, status } = activity;
  const navigation = useNavigation();
  const userId = useUserId();
  const showSheet = useShowSheet();
  const ensureLevel = useLevelPrompt();
  const isLadderAdmin = useGroupRole(activity.groupId) === 'admin' && activity.ladderId !== null;
  const confirmation = useCommand('confirmMatch', { successMessage: 'Match confirmed' });

  function sendConfirmation(): void {
    confirmation.mutate({ activityId, revision });
  }

  function confirmMatch(): void {
    if (getUnratedReason(activity.match) === null) ensureLevel(activity.sport, sendConfirmation);
    else sendConfirmation();
  }

  return (
    <ButtonFooter
      buttons={[
        activity.ownerId === userId && {
          label: 'Correct score',
          variant: status === 'disputed' ? 'primary' : 'secondary',
          onPress: () => navigation.navigate('EditActivity', { activityId }),
        },
        canDisputeMatch(activity, userId) && {
          label: 'Dispute',
          variant: 'secondary',
          onPress: () => showSheet(<DisputeSheet activity={activity} />),
        },
        isLadderAdmin &&
          status === 'disputed' && {
            label: 'Settle dispute',
            onPress: () => showSheet(<ResolveDisputeSheet activity={activity} />),
          },
        canConfirmMatch(activity, userId) && {
          label: 'Confirm',
          isBusy: confirmation.isPending,
          onPress: confirmMatch,
        },
      ]}
    />
  );
}

export function ActivityFooter({ activity }: { activity: Activity }): ReactElement | null {
  const { id: activityId, status, match } = activity;
  const navigation = useNavigation();
  const userId = useUserId();

  if (isMatchActivity(activity) && isUnconfirmed(activity))
    return <UnconfirmedMatchFooter activity={activity} />;
  if (!activity.participantIds.includes(userId)) return null;

  const playerId = getSinglesOpponentId(match, userId);
  return (
    <ButtonFooter
      buttons={[
        {
          label: 'Add a note',
          icon: 'create-outline',
          variant: 'secondary',
          onPress: () => navigation.navigate('NoteEditor', { activityId, playerId }),
        },
        match !== null &&
          status === 'confirmed' && {
            label: 'Share card',
            icon: 'share-outline',
            onPress: () => navigation.navigate('ShareCard', { activityId }),
          },
      ]}
    />
  );
}
