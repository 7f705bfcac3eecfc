import {
  type Activity,
  canEditActivity,
  getSinglesOpponentId,
  isUnconfirmed,
  SPORT_NAMES,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ShareSheet } from '../../../components/links/ShareSheet';
import { ActionSheet, type SheetAction } from '../../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useEnqueueOperations } from '../../../hooks/uploads';
import { showToast } from '../../../utils/feedback';

export function ActivityMenuButton({ activity }: { activity: Activity }): ReactElement | null {
  const { id: activityId, sport, type, status } = activity;
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const enqueueOperations = useEnqueueOperations();
  const userId = useUserId();
  const canEdit = canEditActivity(activity, userId);
  const isSent = isUnconfirmed(activity);

  async function deleteActivity(): Promise<void> {
    await enqueueOperations.mutateAsync([{ type: 'deleteActivity', activityId }]);
    navigation.goBack();
    showToast('success', 'Activity deleted');
  }

  const deleteMessage = isSent
    ? 'It will be removed for every player, and they’ll be told.'
    : 'It will be removed from your history and stats. Your notes stay.';
  const actions: (SheetAction | false)[] = [
    isSent &&
      activity.participantIds.includes(userId) && {
        title: 'Add a note',
        icon: 'document-text-outline',
        onPress: () =>
          navigation.navigate('NoteEditor', {
            activityId,
            playerId: getSinglesOpponentId(activity.match, userId),
          }),
      },
    type === 'match' &&
      status === 'confirmed' && {
        title: 'Share to a group or chat',
        icon: 'share-outline',
        onPress: () =>
          showSheet(
            <ShareSheet link={{ type: 'match', id: activityId }} title={`${SPORT_NAMES[sport]} match`} />,
          ),
      },
    canEdit && {
      title: isSent ? 'Correct score' : 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditActivity', { activityId }),
    },
    canEdit && {
      title: 'Delete',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () =>
        showSheet(
          <ConfirmSheet
            title={`Delete this ${type}?`}
            message={deleteMessage}
            confirmLabel="Delete"
            onConfirm={deleteActivity}
          />,
        ),
    },
  ];

  if (!actions.some(Boolean)) return null;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More actions"
      onPress={() => showSheet(<ActionSheet title={`${SPORT_NAMES[sport]} ${type}`} actions={actions} />)}
    />
  );
}
