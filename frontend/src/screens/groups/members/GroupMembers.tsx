import type { Group } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { GroupOptionsRow } from './GroupOptionsRow';
import { MemberRow } from './MemberRow';
import { GroupInviteSheet } from '../../../components/groups/InviteCodeSheet';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/screen/PagedList';
import { SearchField } from '../../../components/SearchField';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { EmptyState } from '../../../components/states/EmptyState';
import { useGroupMemberships } from '../../../hooks/players';

export function GroupMembers({ group, isAdmin }: { group: Group; isAdmin: boolean }): ReactElement {
  const showSheet = useShowSheet();
  const [searchText, setSearchText] = useState('');
  const membershipsQuery = useGroupMemberships(group.id, searchText);

  return (
    <PagedList
      isGrouped
      query={membershipsQuery}
      header={
        <>
          <SearchField label="Search members" value={searchText} onChangeText={setSearchText} />
          {searchText === '' && (
            <ListCard>
              <ListRow
                icon="qr-code-outline"
                title="Invite players"
                subtitle="By link or QR code"
                onPress={() => showSheet(<GroupInviteSheet group={group} isAdmin={isAdmin} />)}
              />
              <GroupOptionsRow group={group} isAdmin={isAdmin} />
            </ListCard>
          )}
        </>
      }
      renderItem={(membership) => (
        <MemberRow membership={membership} sport={group.sport} canManage={isAdmin} />
      )}
      empty={
        <EmptyState
          icon="search"
          sport={group.sport ?? undefined}
          title="No member by that name"
          message="Check the spelling, or send them an invite."
        />
      }
    />
  );
}
