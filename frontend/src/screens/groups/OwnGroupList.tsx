import { sortByKey } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GroupCardSkeleton, OwnGroupCard } from './OwnGroupCard';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { EnterCodeSheet } from '../../components/groups/EnterCodeSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/screen/PagedList';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { useOwnMemberships } from '../../hooks/groups';

export function OwnGroupList({ onDiscover }: { onDiscover: () => void }): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const membershipsQuery = useOwnMemberships();
  const memberships = membershipsQuery.data && sortByKey(membershipsQuery.data, ({ joinedAt }) => joinedAt);
  const isEmpty = memberships?.length === 0;

  function openCodeSheet(): void {
    showSheet(<EnterCodeSheet />);
  }

  function openGroupForm(): void {
    navigation.navigate('GroupForm');
  }

  return (
    <>
      <PagedList
        hasFloatingButton={!isEmpty}
        query={{ ...membershipsQuery, data: memberships }}
        header={
          !isEmpty && (
            <ListCard>
              <ListRow
                icon="ticket-outline"
                title="Join with a code"
                subtitle="Or paste an invite link"
                onPress={openCodeSheet}
              />
            </ListCard>
          )
        }
        renderItem={(membership) => <OwnGroupCard membership={membership} />}
        skeleton={<GroupCardSkeleton />}
        empty={
          <EmptyState
            icon="people"
            title="Play with your club"
            message="A group has its own feed, ladders and tournaments."
          >
            <Button label="Find a group" icon="search" onPress={onDiscover} />
            <Button label="Join with a code" icon="ticket-outline" variant="tinted" onPress={openCodeSheet} />
            <Button label="New group" icon="add" variant="secondary" onPress={openGroupForm} />
          </EmptyState>
        }
      />
      {!isEmpty && <FloatingButton label="New group" onPress={openGroupForm} />}
    </>
  );
}
