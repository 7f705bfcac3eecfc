import type { ReactElement } from 'react';

import { ContactButton, ContactRequestButtons } from './ContactButton';
import { useUserId } from '../../context/AccountContext';
import { useContactStatus } from '../../hooks/contacts';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const STATUS_ROWS = {
  none: { icon: 'person-add-outline', title: 'Add as a contact', subtitle: 'To log matches together' },
  incoming: { icon: 'person-add-outline', title: 'Wants to add you', subtitle: 'To log matches together' },
  outgoing: { icon: 'time-outline', tone: 'warning', title: 'Contact requested' },
  contact: { icon: 'checkmark', tone: 'success', title: 'In your contacts' },
} as const;

const STATUS_ACTIONS = { none: 'request', outgoing: 'cancel', contact: 'remove' } as const;

/** On a player's profile: how they are connected to the viewer, and the way to change that. */
export function ContactActions({ userId }: { userId: string }): ReactElement | null {
  const viewerId = useUserId();
  const status = useContactStatus(userId);
  if (userId === viewerId || status === 'blocked') return null;

  return (
    <ListCard>
      {status === 'incoming' ? (
        <>
          <ListRow {...STATUS_ROWS.incoming} />
          <ContactRequestButtons userId={userId} />
        </>
      ) : (
        <ListRow
          {...STATUS_ROWS[status]}
          control={<ContactButton userId={userId} action={STATUS_ACTIONS[status]} />}
        />
      )}
    </ListCard>
  );
}
