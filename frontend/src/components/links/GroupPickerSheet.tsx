import { formatCount } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useGroup, useOwnMemberships } from '../../hooks/groups';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { ListSheet } from '../sheets/ListSheet';
import { useCloseSheet } from '../sheets/SheetHost';
import { EmptyState } from '../states/EmptyState';

function OwnGroupRow({ groupId, onPress }: { groupId: string; onPress: () => void }): ReactElement {
  const group = useGroup(groupId).data;
  const subtitle = group ? formatCount(group.memberCount, 'member') : undefined;
  return <ListRow icon="people" title={group?.name ?? '…'} subtitle={subtitle} onPress={onPress} />;
}

/** Picks one of the viewer's groups. */
export function GroupPickerSheet({
  title,
  onSelect,
}: {
  title: string;
  onSelect: (groupId: string) => void;
}): ReactElement {
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const membershipsQuery = useOwnMemberships();

  function selectGroup(groupId: string): void {
    closeSheet();
    onSelect(groupId);
  }

  return (
    <ListSheet
      title={title}
      query={membershipsQuery}
      renderItem={({ groupId }) => <OwnGroupRow groupId={groupId} onPress={() => selectGroup(groupId)} />}
      empty={
        <EmptyState icon="people" title="No groups yet" message="Join your club’s group to post in its feed.">
          <Button
            label="Find a group"
            variant="tinted"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Groups' }))}
          />
        </EmptyState>
      }
    />
  );
}
