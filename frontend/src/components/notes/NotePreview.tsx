import { getNoteExcerpt, type Note, truncateText } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNoteUpload } from '../../hooks/notes';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/layout';
import { formatTimeAgo } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Tag, type TagProps } from '../Tag';
import { Touchable } from '../Touchable';

const MAX_EXCERPT_LENGTH = 240;
const MAX_VISIBLE_TAG_COUNT = 4;
const MAX_VISIBLE_TAG_LENGTH = 24;

const WAITING_TAG: TagProps = { label: 'Waiting to upload', tone: 'warning', icon: 'cloud-upload-outline' };
const REJECTED_TAG: TagProps = { label: 'Not uploaded', tone: 'danger', icon: 'alert-circle-outline' };

interface NotePreviewProps {
  note: Note;
  leading?: ReactNode;
  /** What the note is linked to, shown before its date. */
  subject?: string;
  /** Starts the excerpt at the sentence that matches. */
  searchText?: string;
}

/** The title, excerpt and tags of a note, for use inside a `ListCard`. Pressing it opens the editor. */
export function NotePreview({ note, leading, subject, searchText = '' }: NotePreviewProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const upload = useNoteUpload(note.id);
  const hiddenTagCount = note.tags.length - MAX_VISIBLE_TAG_COUNT;

  return (
    <Touchable style={styles.preview} onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}>
      <Row>
        {leading}
        <Column gap={1} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {note.title || 'Note'}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(subject, formatTimeAgo(note.updatedAt, now))}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      {note.body !== '' && (
        <AppText numberOfLines={3}>
          {truncateText(getNoteExcerpt(note.body, searchText), MAX_EXCERPT_LENGTH)}
        </AppText>
      )}
      {(upload !== undefined || note.tags.length > 0) && (
        <Row gap={6} canWrap>
          {upload && <Tag {...(upload.rejection ? REJECTED_TAG : WAITING_TAG)} />}
          {note.tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
            <Tag key={tag} label={`#${truncateText(tag, MAX_VISIBLE_TAG_LENGTH)}`} />
          ))}
          {hiddenTagCount > 0 && <Tag tone="neutral" label={`+${hiddenTagCount}`} />}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 10, paddingHorizontal: SPACING.cardPadding, paddingVertical: 14 },
});
