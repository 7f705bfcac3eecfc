import { summarizeActivity } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ActivityPickerSheet } from './ActivityPickerSheet';
import type { NoteFormControl } from './noteFormSchema';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { PlayerPickerSheet } from '../../components/players/PlayerPickerSheet';
import { PlayerRow } from '../../components/players/PlayerRow';
import { Section } from '../../components/Section';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useUserId } from '../../context/AccountContext';
import { useActivity } from '../../hooks/activities';

interface LinkedActivityRowProps extends Pick<ListRowProps, 'onPress' | 'control'> {
  activityId: string;
}

function LinkedActivityRow({ activityId, ...rowProps }: LinkedActivityRowProps): ReactElement {
  const userId = useUserId();
  const { data: activity } = useActivity(activityId);

  if (activity)
    return <ActivityRow summary={summarizeActivity(activity, userId)} trailing={null} {...rowProps} />;
  return (
    <ListRow
      icon="tennisball-outline"
      title="Activity"
      subtitle={activity === null ? 'No longer available' : undefined}
      {...rowProps}
    />
  );
}

export function NoteLinkFields({ control }: { control: NoteFormControl }): ReactElement {
  const showSheet = useShowSheet();
  const { value: playerId, onChange: setPlayerId } = useController({ control, name: 'playerId' }).field;
  const { value: activityId, onChange: setActivityId } = useController({ control, name: 'activityId' }).field;

  function pickPlayer(): void {
    showSheet(<PlayerPickerSheet title="Who is it about?" onSelect={setPlayerId} />);
  }

  function pickActivity(): void {
    showSheet(<ActivityPickerSheet onSelect={setActivityId} />);
  }

  return (
    <Section label="Linked to">
      <ListCard>
        {playerId === null ? (
          <ListRow
            icon="person-outline"
            title="Link a player"
            subtitle="Get a reminder before you play them"
            onPress={pickPlayer}
          />
        ) : (
          <PlayerRow
            userId={playerId}
            onPress={pickPlayer}
            control={<IconButton icon="close" label="Unlink player" onPress={() => setPlayerId(null)} />}
          />
        )}
        {activityId === null ? (
          <ListRow
            icon="tennisball-outline"
            tone="success"
            title="Link an activity"
            subtitle="A match, practice, lesson or rally"
            onPress={pickActivity}
          />
        ) : (
          <LinkedActivityRow
            activityId={activityId}
            onPress={pickActivity}
            control={<IconButton icon="close" label="Unlink activity" onPress={() => setActivityId(null)} />}
          />
        )}
      </ListCard>
    </Section>
  );
}
