import type { Sport } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { DateFields } from './DateFields';
import { EntrantsField } from './EntrantsField';
import { FormatField } from './FormatField';
import { buildNewTournamentValues } from './formValues';
import { NameField } from './NameField';
import { SportFields } from './SportFields';
import { useTournamentForm } from './useTournamentForm';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Footer } from '../../../components/screen/Footer';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useViewer } from '../../../context/ViewerContext';
import { useGroup } from '../../../hooks/groups';
import { useCommand } from '../../../hooks/useCommand';
import { showToast } from '../../../utils/feedback';

function useDefaultSport(groupId: string): Sport {
  const [viewerSport = 'tennis'] = useViewer().sports;
  return useGroup(groupId).data?.sport ?? viewerSport;
}

export function NewTournamentForm({ groupId }: { groupId: string }): ReactElement {
  const navigation = useNavigation();
  const defaultSport = useDefaultSport(groupId);
  const [tournamentId] = useState(randomUUID);
  const [initialValues] = useState(() => buildNewTournamentValues(defaultSport, Date.now()));
  const { control, submitForm, allowLeaving } = useTournamentForm(initialValues);
  const create = useCommand('createTournament', {
    onSuccess(_, { state }) {
      showToast('success', state === 'draft' ? 'Draft saved' : 'Announced in the feed');
      allowLeaving();
      navigation.dispatch(StackActions.replace('Tournament', { tournamentId }));
    },
  });
  const pendingState = create.isPending ? create.variables.state : null;

  function saveTournament(state: 'draft' | 'open'): Promise<void> {
    return submitForm((values) => create.mutate({ ...values, tournamentId, groupId, state }));
  }

  return (
    <>
      <ScrollContent>
        <NameField control={control} />
        <SportFields control={control} />
        <FormatField control={control} />
        <DateFields control={control} />
        <EntrantsField control={control} groupId={groupId} />
      </ScrollContent>
      <Footer>
        <Row gap={10}>
          <Button
            isFlexible
            label="Save draft"
            variant="secondary"
            isBusy={pendingState === 'draft'}
            isDisabled={pendingState === 'open'}
            onPress={() => saveTournament('draft')}
          />
          <Button
            isFlexible
            label="Open entries"
            isBusy={pendingState === 'open'}
            isDisabled={pendingState === 'draft'}
            onPress={() => saveTournament('open')}
          />
        </Row>
      </Footer>
    </>
  );
}
