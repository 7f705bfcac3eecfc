import type { Ladder } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';

import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useIsLadderAdmin } from '../../../hooks/ladders';
import { useCommand } from '../../../hooks/useCommand';

/** Returns an admin's actions on the ladder, and none for anyone else. */
export function useAdminActions(ladder: Ladder): SheetAction[] {
  const { id: ladderId, groupId } = ladder;
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const closeLadder = useCommand('setLadderActive', { successMessage: 'Ladder closed' });
  const reopenLadder = useCommand('setLadderActive', { successMessage: 'Ladder reopened' });
  const isAdmin = useIsLadderAdmin(ladder);

  if (!isAdmin) return [];
  if (!ladder.active) {
    return [
      {
        title: 'Reopen ladder',
        icon: 'lock-open-outline',
        onPress: () => reopenLadder.mutate({ ladderId, active: true }),
      },
    ];
  }
  return [
    {
      title: 'Manage players',
      subtitle: 'Add, reorder or remove.',
      icon: 'people-outline',
      onPress: () => navigation.navigate('LadderEntries', { ladderId }),
    },
    {
      title: 'Edit name and rules',
      icon: 'options-outline',
      onPress: () => navigation.navigate('LadderForm', { groupId, ladderId }),
    },
    {
      title: 'Close ladder',
      subtitle: 'End the season and keep the standings.',
      icon: 'lock-closed-outline',
      tone: 'warning',
      onPress: () =>
        showSheet(
          <ConfirmSheet
            title="Close this ladder?"
            message="Unplayed challenges are cancelled. Scores already sent still count, and you can reopen it later."
            confirmLabel="End the season"
            onConfirm={() => closeLadder.mutateAsync({ ladderId, active: false })}
          />,
        ),
    },
  ];
}
