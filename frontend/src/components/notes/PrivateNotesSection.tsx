import type { Note } from '@crosscourt/domain';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { NotePreview } from './NotePreview';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Tag } from '../Tag';

const INITIAL_NOTE_COUNT = 3;
const NOTE_COUNT_INCREMENT = 10;

/** The viewer's notes within another screen. Children are rows that follow the notes. */
export function PrivateNotesSection({ notes, children }: PropsWithChildren<{ notes: Note[] }>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT);

  return (
    <Section label="My notes" action={<Tag tone="neutral" icon="lock-closed" label="Only you" />}>
      <ListCard>
        {notes.slice(0, visibleCount).map((note) => (
          <NotePreview key={note.id} note={note} />
        ))}
        {notes.length > visibleCount && (
          <ListRow
            icon="chevron-down"
            tone="neutral"
            title="Show older notes"
            value={String(notes.length - visibleCount)}
            trailing={null}
            onPress={() => setVisibleCount(visibleCount + NOTE_COUNT_INCREMENT)}
          />
        )}
        {children}
      </ListCard>
    </Section>
  );
}
