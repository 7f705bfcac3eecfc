import { getFirstName } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PrivateNotesSection } from './PrivateNotesSection';
import { useLinkedNotes } from '../../hooks/notes';
import { usePlayerName } from '../../hooks/users';
import { ListRow } from '../ListRow';

export function PlayerNotes({ playerId }: { playerId: string }): ReactElement {
  const navigation = useNavigation();
  const notes = useLinkedNotes({ playerIds: [playerId] });
  const firstName = getFirstName(usePlayerName(playerId));

  return (
    <PrivateNotesSection notes={notes}>
      <ListRow
        icon="create-outline"
        title="Add a note"
        subtitle={
          notes.length === 0
            ? `What works against ${firstName}? You’ll be reminded before you play.`
            : undefined
        }
        onPress={() => navigation.navigate('NoteEditor', { playerId })}
      />
    </PrivateNotesSection>
  );
}
