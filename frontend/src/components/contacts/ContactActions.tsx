import type { ReactElement } from 'react';

import { ContactButton, ContactRequestButtons } from './ContactButton';
import { useUserId } from '../../context/AccountContext';
import { useContactStatus } from '../../hooks/contacts';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** On a player's profile: how they are connected to the viewer, and the way to change that. */
export function ContactActions({ userId }: { userId: string }): ReactElement | null {
  const viewerId = useUserId();
  const status = useContactStatus(userId);
  if (userId === viewerId || status === 'blocked') return null;

  return (
    <ListCard>
      {status === 'none' && (
        <ListRow
          icon="person-add-outline"
          title="Add as a contact"
          subtitle="To log matches together"
          control={<ContactButton userId={userId} action="request" />}
        />
      )}
      {status === 'outgoing' && (
        <ListRow
          icon="time-outline"
          tone="warning"
          title="Contact requested"
          subtitle="Waiting for an answer"
          control={<ContactButton userId={userId} action="cancel" />}
        />
      )}
      {status === 'incoming' && (
        <>
          <ListRow
            icon="person-add-outline"
            title="Wants to add you"
            subtitle="Contacts can log matches together"
          />
          <ContactRequestButtons userId={userId} />
        </>
      )}
      {status === 'contact' && (
        <ListRow
          icon="checkmark"
          tone="success"
          title="In your contacts"
          control={<ContactButton userId={userId} action="remove" />}
        />
      )}
    </ListCard>
  );
}
