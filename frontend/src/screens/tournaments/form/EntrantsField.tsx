import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { TournamentFieldsProps } from './formValues';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useTeamName } from '../../../hooks/users';
import { ADD_ENTRANTS_LABELS, TeamPickerSheet } from '../entrants/TeamPickerSheet';
import { TeamRow } from '../TeamRow';

function RemovableTeamRow({
  playerIds,
  onRemove,
}: {
  playerIds: string[];
  onRemove: () => void;
}): ReactElement {
  const name = useTeamName(playerIds, { isViewerNamed: true });
  return (
    <TeamRow
      playerIds={playerIds}
      control={<IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />}
    />
  );
}

export function EntrantsField({
  control,
  groupId,
}: TournamentFieldsProps & { groupId: string }): ReactElement {
  const showSheet = useShowSheet();
  const [sport, matchFormat] = useWatch({ control, name: ['settings.sport', 'settings.matchFormat'] });
  const {
    field: { value: teams, onChange: setTeams },
    fieldState,
  } = useController({ control, name: 'teams' });

  function pickTeams(): void {
    showSheet(
      <TeamPickerSheet
        tournament={{ groupId, sport, matchFormat, entrants: teams.flat() }}
        onSubmit={(newTeams) => setTeams([...teams, ...newTeams])}
      />,
    );
  }

  return (
    <Section label="Entrants">
      <FieldError message={fieldState.error?.message} />
      <ListCard>
        <ListRow
          icon="person-add-outline"
          title={ADD_ENTRANTS_LABELS[matchFormat]}
          subtitle="Optional. Members can also enter themselves."
          onPress={pickTeams}
        />
        {teams.map((team) => (
          <RemovableTeamRow
            key={team.join()}
            playerIds={team}
            onRemove={() => setTeams(teams.filter((other) => other !== team))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
