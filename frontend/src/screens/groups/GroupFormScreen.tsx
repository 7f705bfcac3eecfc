import type { ReactElement } from 'react';

import { GroupForm } from './GroupForm';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { DetailSkeleton } from '../../components/states/Skeleton';
import { useGroup } from '../../hooks/groups';
import type { RootScreenProps } from '../../navigation/routes';

function ExistingGroupForm({ groupId, onSaved }: { groupId: string; onSaved: () => void }): ReactElement {
  const groupQuery = useGroup(groupId);

  return (
    <LinkTargetBoundary
      link={{ type: 'group', id: groupId }}
      query={groupQuery}
      skeleton={<DetailSkeleton />}
    >
      {(group) => <GroupForm group={group} onSaved={onSaved} />}
    </LinkTargetBoundary>
  );
}

export function GroupFormScreen({ route, navigation }: RootScreenProps<'GroupForm'>): ReactElement {
  const existingGroupId = route.params?.groupId;

  return (
    <Screen>
      <ScreenHeader isModal title={existingGroupId ? 'Edit group' : 'New group'} />
      {existingGroupId ? (
        <ExistingGroupForm groupId={existingGroupId} onSaved={() => navigation.goBack()} />
      ) : (
        <GroupForm onSaved={(groupId) => navigation.replace('Group', { groupId, tab: 'members' })} />
      )}
    </Screen>
  );
}
