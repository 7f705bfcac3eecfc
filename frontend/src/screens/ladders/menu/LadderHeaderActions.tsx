import type { Ladder } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useAdminActions } from './useAdminActions';
import { useEntryActions } from './useEntryActions';
import { IconButton } from '../../../components/IconButton';
import { ShareSheet } from '../../../components/links/ShareSheet';
import { ActionSheet } from '../../../components/sheets/ActionSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useIsCompact } from '../../../hooks/useIsCompact';

export function LadderHeaderActions({ ladder }: { ladder: Ladder }): ReactElement {
  const showSheet = useShowSheet();
  const actions = [...useAdminActions(ladder), ...useEntryActions(ladder)];
  const hasMenu = actions.length > 0;
  const isShareInMenu = useIsCompact() && hasMenu;

  function shareLadder(): void {
    showSheet(<ShareSheet link={{ type: 'ladder', id: ladder.id }} title={ladder.name} />);
  }

  function openMenu(): void {
    showSheet(
      <ActionSheet
        title={ladder.name}
        actions={[
          isShareInMenu && { title: 'Share ladder', icon: 'share-outline', onPress: shareLadder },
          ...actions,
        ]}
      />,
    );
  }

  return (
    <>
      {!isShareInMenu && <IconButton icon="share-outline" label="Share ladder" onPress={shareLadder} />}
      {hasMenu && <IconButton icon="ellipsis-horizontal" label="Ladder options" onPress={openMenu} />}
    </>
  );
}
