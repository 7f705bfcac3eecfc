import type { ReactElement } from 'react';

import { IdentitySheet } from './IdentitySheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { Tag } from '../../components/Tag';
import { useAccountEmail } from '../../hooks/account';
import { showToast } from '../../utils/feedback';

export function AccountEmailRow(): ReactElement {
  const showSheet = useShowSheet();
  const email = useAccountEmail();

  const verifySheet = (
    <IdentitySheet
      isCodeRequired
      title="Verify your e-mail"
      submitLabel="Verify"
      onConfirmed={() => showToast('success', 'E-mail verified')}
    />
  );
  return (
    <ListRow
      icon="at-outline"
      title="E-mail"
      subtitle={email?.address}
      trailing={email?.isVerified && <Tag label="Verified" tone="success" />}
      control={
        email?.isVerified === false && (
          <Button isSmall label="Verify" variant="tinted" onPress={() => showSheet(verifySheet)} />
        )
      }
    />
  );
}
