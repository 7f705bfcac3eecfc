import { EMPTY_CONNECTIONS, formatCount } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { ContactRow } from './ContactRow';
import { PersonalCodeCard } from './PersonalCodeCard';
import { Button } from '../../components/Button';
import { ContactButton, ContactRequestButtons } from '../../components/contacts/ContactButton';
import { ListCard } from '../../components/ListCard';
import { PagedList } from '../../components/screen/PagedList';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { useSortedConnections } from '../../hooks/contacts';

export function ContactList(): ReactElement {
  const navigation = useNavigation();
  const connectionsQuery = useSortedConnections();
  const { contactIds, incomingRequestIds, outgoingRequestIds } = connectionsQuery.data ?? EMPTY_CONNECTIONS;

  return (
    <PagedList
      isGrouped
      query={{ ...connectionsQuery, data: connectionsQuery.data && contactIds.map((id) => ({ id })) }}
      header={
        <>
          <PersonalCodeCard />
          {incomingRequestIds.length > 0 && (
            <Section label="Requests">
              <ListCard>
                {incomingRequestIds.map((userId) => (
                  <Fragment key={userId}>
                    <ContactRow userId={userId} />
                    <ContactRequestButtons userId={userId} />
                  </Fragment>
                ))}
              </ListCard>
            </Section>
          )}
          {outgoingRequestIds.length > 0 && (
            <Section label="Waiting for an answer">
              <ListCard>
                {outgoingRequestIds.map((userId) => (
                  <ContactRow
                    key={userId}
                    userId={userId}
                    control={<ContactButton userId={userId} action="cancel" />}
                  />
                ))}
              </ListCard>
            </Section>
          )}
          {contactIds.length > 0 && <Section label={formatCount(contactIds.length, 'contact')} />}
        </>
      }
      renderItem={({ id }) => <ContactRow userId={id} />}
      empty={
        <EmptyState
          icon="person-add"
          title="No contacts yet"
          message="Search for the people you play with, so you can log matches together."
        >
          <Button
            label="Find players by level"
            variant="tinted"
            onPress={() => navigation.navigate('FindPlayers')}
          />
        </EmptyState>
      }
    />
  );
}
