import type { ReactElement } from 'react';

import type { Delivery } from '../../hooks/feedOutbox';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useShowSheet } from '../sheets/SheetHost';
import { TextButton } from '../TextButton';

/** "Sending…", or "Not sent" with Retry and Discard, under a post or comment. */
export function DeliveryStatus({ isSending, retrySending, discardItem }: Delivery): ReactElement {
  const showSheet = useShowSheet();
  const color = isSending ? 'textMuted' : 'danger';

  function confirmDiscard(): void {
    showSheet(
      <ConfirmSheet
        title="Discard what you wrote?"
        message="It hasn’t been sent, and it will be removed from this phone."
        confirmLabel="Discard"
        onConfirm={discardItem}
      />,
    );
  }

  return (
    <Row justify="space-between" canWrap>
      <Row gap={6}>
        <Icon name={isSending ? 'time-outline' : 'alert-circle'} size={17} color={color} />
        <AppText variant="captionStrong" color={color}>
          {isSending ? 'Sending…' : 'Not sent'}
        </AppText>
      </Row>
      {!isSending && (
        <Row gap={26}>
          <TextButton label="Discard" color="textMuted" onPress={confirmDiscard} />
          <TextButton label="Retry" onPress={retrySending} />
        </Row>
      )}
    </Row>
  );
}
