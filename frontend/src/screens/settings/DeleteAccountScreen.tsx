import type { ReactElement } from 'react';

import { IdentitySheet } from './IdentitySheet';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Footer } from '../../components/screen/Footer';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useExportData, useForgetDeletedAccount } from '../../hooks/account';
import { useCommand } from '../../hooks/useCommand';

const EFFECTS: ListRowProps[] = [
  {
    icon: 'trash-outline',
    tone: 'danger',
    title: 'Erased for good',
    subtitle: 'Your profile, ratings, notes, messages, posts, health data and practices.',
  },
  {
    icon: 'exit-outline',
    tone: 'warning',
    title: 'You leave everything',
    subtitle: 'Groups, ladders, tournaments and sessions. Unconfirmed matches become void.',
  },
  {
    icon: 'checkmark-done-outline',
    tone: 'neutral',
    title: 'Confirmed matches stay',
    subtitle: 'Your opponents keep them, with you shown as “Deleted player”.',
  },
  {
    icon: 'people-outline',
    tone: 'neutral',
    title: 'Your groups carry on',
    subtitle: 'If you’re the only organiser, the longest-standing member takes over.',
  },
];

export function DeleteAccountScreen(): ReactElement {
  const showSheet = useShowSheet();
  const exportData = useExportData();
  const deleteAccount = useCommand('deleteAccount', { onSuccess: useForgetDeletedAccount() });

  const identitySheet = (
    <IdentitySheet
      title="Confirm it’s you"
      submitLabel="Delete for good"
      onConfirmed={() => deleteAccount.mutate({})}
    />
  );
  return (
    <Screen>
      <ScreenHeader title="" />
      <ScrollContent>
        <ScreenIntro title="Delete your account?" message="This can’t be undone. Here’s what happens." />
        <ListCard>
          {EFFECTS.map((effect) => (
            <ListRow key={effect.title} {...effect} />
          ))}
        </ListCard>
        <Button
          label="Export my data first"
          icon="download-outline"
          variant="secondary"
          isBusy={exportData.isPending}
          onPress={exportData.mutate}
        />
      </ScrollContent>
      <Footer>
        <Button
          label="Delete my account"
          variant="danger"
          isBusy={deleteAccount.isPending}
          onPress={() => showSheet(identitySheet)}
        />
      </Footer>
    </Screen>
  );
}
