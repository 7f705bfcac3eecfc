import { getContactStatus, type User } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ContactRow } from './ContactRow';
import { Button } from '../../components/Button';
import { ContactButton } from '../../components/contacts/ContactButton';
import { PersonalInviteSheet } from '../../components/groups/InviteCodeSheet';
import { PagedList } from '../../components/screen/PagedList';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { Tag } from '../../components/Tag';
import { useUserId } from '../../context/AccountContext';
import { usePlayerSearch } from '../../hooks/players';
import { useConnections } from '../../hooks/users';

export function ContactSearchResults({ searchText }: { searchText: string }): ReactElement {
  const showSheet = useShowSheet();
  const viewerId = useUserId();
  const connections = useConnections();
  const searchQuery = usePlayerSearch(searchText);
  const players = searchQuery.data?.filter(
    ({ id }) => id !== viewerId && !connections.blockedIds.includes(id),
  );

  function renderControl(userId: string): ReactElement {
    switch (getContactStatus(connections, userId)) {
      case 'contact':
        return <Tag tone="success" icon="checkmark-circle" label="Contact" />;
      case 'incoming':
        return <ContactButton userId={userId} action="accept" />;
      case 'outgoing':
        return <ContactButton userId={userId} action="cancel" />;
      default:
        return <ContactButton userId={userId} action="request" />;
    }
  }

  function renderPlayer({ id }: User): ReactElement {
    const subtitle = connections.outgoingRequestIds.includes(id) ? 'Waiting for an answer' : undefined;
    return <ContactRow userId={id} subtitle={subtitle} control={renderControl(id)} />;
  }

  return (
    <PagedList
      isGrouped
      query={{ ...searchQuery, data: players }}
      renderItem={renderPlayer}
      empty={
        <EmptyState
          icon="search"
          title="No player by that name"
          message="Check the spelling, or invite them to Crosscourt with your code."
        >
          <Button label="Share my code" variant="tinted" onPress={() => showSheet(<PersonalInviteSheet />)} />
        </EmptyState>
      }
    />
  );
}
