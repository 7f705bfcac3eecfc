import { formatCount } from '@crosscourt/domain';
import { useQueryClient } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSignOut } from '../../hooks/auth';
import { useUploadItems } from '../../hooks/uploads';
import { countUnsentItems } from '../../offline/outboxKeys';

export function SignOutSheet(): ReactElement {
  const signOut = useSignOut();
  const waitingCount = useUploadItems().length;
  const unsentCount = countUnsentItems(useQueryClient());

  const warning = clsx(
    waitingCount > 0 &&
      `You have ${formatCount(waitingCount, 'change')} waiting to upload. Nothing uploads until you sign in on this phone again.`,
    unsentCount > 0 &&
      `${formatCount(unsentCount, 'unsent message or post', 'unsent messages or posts')} will be discarded.`,
  );
  return (
    <ConfirmSheet
      title="Sign out?"
      message={warning || 'Everything is uploaded, and will be here when you sign back in.'}
      confirmLabel="Sign out"
      isDestructive={warning !== ''}
      onConfirm={signOut}
    />
  );
}
