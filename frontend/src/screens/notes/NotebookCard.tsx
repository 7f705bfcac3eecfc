import { COACH_NOTE_TAG, type Note } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { IconSquare } from '../../components/IconSquare';
import { ListCard } from '../../components/ListCard';
import { NotePreview } from '../../components/notes/NotePreview';
import { PlayerAvatar } from '../../components/players/Avatar';
import { useTeamName } from '../../hooks/users';

function describeSubject(note: Note, playerName: string): { subject: string; leading: ReactElement } {
  if (note.playerId !== null)
    return { subject: playerName, leading: <PlayerAvatar userId={note.playerId} /> };
  if (note.activityId !== null) {
    return { subject: 'Activity', leading: <IconSquare icon="tennisball-outline" tone="success" /> };
  }
  if (note.tags.includes(COACH_NOTE_TAG))
    return { subject: 'Coach', leading: <IconSquare icon="sparkles-outline" /> };
  return { subject: 'General', leading: <IconSquare icon="document-text-outline" tone="warning" /> };
}

export function NotebookCard({ note, searchText }: { note: Note; searchText: string }): ReactElement {
  const playerName = useTeamName(note.playerId === null ? [] : [note.playerId]);

  return (
    <ListCard>
      <NotePreview note={note} searchText={searchText} {...describeSubject(note, playerName)} />
    </ListCard>
  );
}
