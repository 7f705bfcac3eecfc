import { formatCount, type Group } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SportIcon } from '../../components/artwork/SportIcon';
import { Button } from '../../components/Button';
import { EnterCodeSheet } from '../../components/groups/EnterCodeSheet';
import { formatGroupSport } from '../../components/groups/GroupHero';
import { IconSquare } from '../../components/IconSquare';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/screen/PagedList';
import { Toolbar } from '../../components/screen/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { Tag } from '../../components/Tag';
import { useListedGroups, useOwnMemberships } from '../../hooks/groups';
import { joinDetails } from '../../utils/joinDetails';

export function ListedGroupList(): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const [searchText, setSearchText] = useState('');
  const groupsQuery = useListedGroups(searchText);
  const { data: memberships = [] } = useOwnMemberships();
  const isSearching = searchText.trim() !== '';

  function renderGroup({ id, name, sport, memberCount }: Group): ReactElement {
    const isMember = memberships.some((membership) => membership.groupId === id);
    return (
      <ListRow
        leading={sport ? <SportIcon sport={sport} /> : <IconSquare icon="people" />}
        title={name}
        subtitle={joinDetails(formatGroupSport(sport), formatCount(memberCount, 'member'))}
        trailing={isMember ? <Tag tone="success" label="Joined" /> : undefined}
        onPress={() => navigation.navigate('Group', { groupId: id })}
      />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField label="Search groups" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <PagedList
        isGrouped
        query={groupsQuery}
        header={Boolean(groupsQuery.data?.length) && <Section label="Open to everyone" />}
        renderItem={renderGroup}
        empty={
          <EmptyState
            icon="search"
            title={isSearching ? 'No group by that name' : 'No listed groups yet'}
            message="Invite-only groups don’t show here. Ask a member for the code."
          >
            <Button label="Join with a code" variant="tinted" onPress={() => showSheet(<EnterCodeSheet />)} />
          </EmptyState>
        }
      />
    </>
  );
}
