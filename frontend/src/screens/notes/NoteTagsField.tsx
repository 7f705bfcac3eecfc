import { parseNoteTags, rankNoteTags, removeDuplicates } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { NoteFormControl } from './noteFormSchema';
import { Chip, ChipRow } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { useLocalNotes } from '../../hooks/notes';

const DEFAULT_TAGS = ['serve', 'return', 'tactics', 'footwork', 'mental'];
const MAX_SUGGESTION_COUNT = 10;

export function NoteTagsField({ control }: { control: NoteFormControl }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'tags' });
  const tags = parseNoteTags(value);
  const suggestions = removeDuplicates([...rankNoteTags(useLocalNotes()), ...DEFAULT_TAGS]);

  function toggleTag(tag: string): void {
    const nextTags = tags.includes(tag) ? tags.filter((otherTag) => otherTag !== tag) : [...tags, tag];
    onChange(nextTags.join(', '));
  }

  return (
    <>
      <TextField
        label="Tags"
        icon="pricetag-outline"
        placeholder="Separate with commas"
        autoCapitalize="none"
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
      />
      <ChipRow>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((tag) => (
          <Chip key={tag} label={`#${tag}`} isSelected={tags.includes(tag)} onPress={() => toggleTag(tag)} />
        ))}
      </ChipRow>
    </>
  );
}
