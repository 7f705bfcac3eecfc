import { hasTournamentPlayers, hasTournamentStarted, SPORT_NAMES } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateFields } from './DateFields';
import { FormatField } from './FormatField';
import { buildExistingTournamentValues } from './formValues';
import { NameField } from './NameField';
import { SportFields } from './SportFields';
import { useTournamentForm } from './useTournamentForm';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Footer } from '../../../components/screen/Footer';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useCommand } from '../../../hooks/useCommand';
import { tournamentErrorMessages } from '../../../utils/errorMessages/tournaments';
import type { TournamentProps } from '../props';

/** Edits the settings only. Members enter at any moment, so entrants change one by one on the tournament's screen. */
export function EditTournamentForm({ tournament }: TournamentProps): ReactElement {
  const navigation = useNavigation();
  const { control, submitForm, allowLeaving } = useTournamentForm(buildExistingTournamentValues(tournament));
  const update = useCommand('updateTournament', {
    successMessage: 'Tournament saved',
    onSuccess() {
      allowLeaving();
      navigation.goBack();
    },
  });
  const hasStarted = hasTournamentStarted(tournament);

  return (
    <>
      <ScrollContent>
        <NameField control={control} />
        {hasTournamentPlayers(tournament) ? (
          <Notice
            icon="lock-closed-outline"
            title={`${SPORT_NAMES[tournament.sport]} ${tournament.matchFormat}`}
            message={
              tournamentErrorMessages[hasStarted ? 'tournament_already_started' : 'tournament_has_entries']
            }
          />
        ) : (
          <SportFields control={control} />
        )}
        {!hasStarted && <FormatField control={control} />}
        <DateFields control={control} />
      </ScrollContent>
      <Footer>
        <Button
          label="Save changes"
          isBusy={update.isPending}
          onPress={() =>
            submitForm(({ settings }) => update.mutate({ tournamentId: tournament.id, settings }))
          }
        />
      </Footer>
    </>
  );
}
