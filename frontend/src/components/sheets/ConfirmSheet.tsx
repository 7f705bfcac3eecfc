import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetHost';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If it returns a promise, such as that of `mutateAsync`, the sheet stays open until it resolves. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const confirmation = useMutation({ mutationFn: () => Promise.resolve(onConfirm()), onSuccess: closeSheet });

  return (
    <Sheet title={title}>
      <AppText color="textMuted" style={{ marginBottom: 6 }}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
