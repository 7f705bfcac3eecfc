import type { ReactElement } from 'react';

import { PrivateNotesSection } from './PrivateNotesSection';
import { useLinkedNotes } from '../../hooks/notes';

export function ActivityNotes({ activityId }: { activityId: string }): ReactElement | null {
  const notes = useLinkedNotes({ activityId });
  return notes.length > 0 ? <PrivateNotesSection notes={notes} /> : null;
}
