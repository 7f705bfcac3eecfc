import { DEFAULT_LADDER_RULES, isLadderFormatLocked, ladderSettingsSchema } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { LadderForm } from './form/LadderForm';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useGroup } from '../../hooks/groups';
import { useLadder } from '../../hooks/ladders';
import { useCommand } from '../../hooks/useCommand';
import type { RootScreenProps } from '../../navigation/routes';

function NewLadderForm({ groupId }: { groupId: string }): ReactElement {
  const navigation = useNavigation();
  const [ladderId] = useState(randomUUID);
  const sport = useGroup(groupId).data?.sport ?? 'tennis';
  const createLadder = useCommand('createLadder', { successMessage: 'Ladder created' });

  return (
    <LadderForm
      initialSettings={{ ...DEFAULT_LADDER_RULES, name: '', sport, format: 'singles' }}
      isFormatLocked={false}
      submitLabel="Create ladder"
      saveSettings={(settings) => createLadder.mutateAsync({ ladderId, groupId, settings })}
      onSaved={() => navigation.dispatch(StackActions.replace('Ladder', { ladderId }))}
    />
  );
}

function ExistingLadderForm({ ladderId }: { ladderId: string }): ReactElement {
  const navigation = useNavigation();
  const ladderQuery = useLadder(ladderId);
  const editLadder = useCommand('editLadder', { successMessage: 'Ladder saved' });

  return (
    <LinkTargetBoundary
      link={{ type: 'ladder', id: ladderId }}
      query={ladderQuery}
      skeleton={<ListSkeleton />}
    >
      {(ladder) => (
        <LadderForm
          initialSettings={ladderSettingsSchema.parse(ladder)}
          isFormatLocked={isLadderFormatLocked(ladder)}
          submitLabel="Save changes"
          saveSettings={(settings) => editLadder.mutateAsync({ ladderId, settings })}
          onSaved={() => navigation.goBack()}
        />
      )}
    </LinkTargetBoundary>
  );
}

export function LadderFormScreen({ route }: RootScreenProps<'LadderForm'>): ReactElement {
  const { groupId, ladderId } = route.params;

  return (
    <Screen>
      <ScreenHeader isModal title={ladderId ? 'Edit ladder' : 'New ladder'} />
      {ladderId ? <ExistingLadderForm ladderId={ladderId} /> : <NewLadderForm groupId={groupId} />}
    </Screen>
  );
}
