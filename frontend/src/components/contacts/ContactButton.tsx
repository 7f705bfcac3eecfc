import { getFirstName } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import { usePlayerName } from '../../hooks/users';
import { Button, type ButtonProps } from '../Button';
import { Row } from '../Layout';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useShowSheet } from '../sheets/SheetHost';

const CONTACT_ACTIONS = {
  request: { label: 'Add', variant: 'tinted', command: 'addContact', successMessage: 'Request sent' },
  accept: { label: 'Accept', variant: 'primary', command: 'addContact', successMessage: 'Contact added' },
  decline: {
    label: 'Decline',
    variant: 'secondary',
    command: 'removeContact',
    successMessage: 'Request declined',
  },
  cancel: {
    label: 'Cancel',
    variant: 'secondary',
    command: 'removeContact',
    successMessage: 'Request cancelled',
  },
  remove: {
    label: 'Remove',
    variant: 'secondary',
    command: 'removeContact',
    successMessage: 'Contact removed',
  },
} as const;

interface ContactButtonProps extends Pick<ButtonProps, 'isFlexible'> {
  userId: string;
  action: keyof typeof CONTACT_ACTIONS;
}

export function ContactButton({ userId, action, isFlexible }: ContactButtonProps): ReactElement {
  // The status changes before the reply arrives, and the pending command must keep its own success message.
  return <ContactCommandButton key={action} userId={userId} action={action} isFlexible={isFlexible} />;
}

function ContactCommandButton({ userId, action, isFlexible }: ContactButtonProps): ReactElement {
  const { label, variant, command, successMessage } = CONTACT_ACTIONS[action];
  const showSheet = useShowSheet();
  const playerName = usePlayerName(userId);
  const { mutate, mutateAsync, isPending } = useCommand(command, { successMessage });

  function confirmRemoval(): void {
    showSheet(
      <ConfirmSheet
        title={`Remove ${getFirstName(playerName)}?`}
        message="You’ll be taken off each other’s contacts. They won’t be told, and your matches stay."
        confirmLabel="Remove contact"
        onConfirm={() => mutateAsync({ userId })}
      />,
    );
  }

  return (
    <Button
      isSmall
      isFlexible={isFlexible}
      label={label}
      accessibilityLabel={`${label}: ${playerName}`}
      variant={variant}
      isBusy={isPending}
      onPress={action === 'remove' ? confirmRemoval : () => mutate({ userId })}
    />
  );
}

/** Decline and Accept, below the row of an incoming request. */
export function ContactRequestButtons({ userId }: { userId: string }): ReactElement {
  return (
    <Row gap={8} style={{ paddingHorizontal: 14, paddingBottom: 14 }}>
      <ContactButton isFlexible userId={userId} action="decline" />
      <ContactButton isFlexible userId={userId} action="accept" />
    </Row>
  );
}
