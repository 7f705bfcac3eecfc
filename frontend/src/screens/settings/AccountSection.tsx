import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountEmailRow } from './AccountEmailRow';
import { IdentitySheet } from './IdentitySheet';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet, useShowSheet } from '../../components/sheets/SheetHost';
import { NewPasswordForm } from '../../components/signIn/NewPasswordForm';
import { useExportData } from '../../hooks/account';

function NewPasswordSheet(): ReactElement {
  return (
    <Sheet title="Choose a new password">
      <NewPasswordForm onSaved={useCloseSheet()} />
    </Sheet>
  );
}

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const exportData = useExportData();

  const passwordSheet = (
    <IdentitySheet
      title="Confirm it’s you"
      submitLabel="Continue"
      onConfirmed={() => showSheet(<NewPasswordSheet />)}
    />
  );
  return (
    <Section label="Account">
      <ListCard>
        <AccountEmailRow />
        <ListRow icon="key-outline" title="Set or change password" onPress={() => showSheet(passwordSheet)} />
        <ListRow
          icon="ban-outline"
          tone="warning"
          title="Blocked players"
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
        <ListRow
          icon="download-outline"
          tone="success"
          title="Export my data"
          subtitle="Everything, in one file"
          control={
            <Button
              isSmall
              label="Export"
              variant="tinted"
              isBusy={exportData.isPending}
              onPress={exportData.mutate}
            />
          }
        />
      </ListCard>
    </Section>
  );
}
