import { type CoachReply, createCoachNote } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatReplyAsPlainText } from './replyBlocks';
import { TextButton } from '../../components/TextButton';
import { useLocalNotes } from '../../hooks/notes';
import { useEnqueueOperations } from '../../hooks/uploads';
import { showToast } from '../../utils/feedback';

export function SaveReplyButton({
  reply,
  questionText,
}: {
  reply: CoachReply;
  questionText: string;
}): ReactElement {
  const navigation = useNavigation();
  const enqueueOperations = useEnqueueOperations();
  const isSaved = useLocalNotes().some((note) => note.id === reply.id);

  function saveReply(): void {
    const note = createCoachNote(
      reply,
      { title: questionText, body: formatReplyAsPlainText(reply.text) },
      Date.now(),
    );
    enqueueOperations.mutate([{ type: 'saveNote', note }], {
      onSuccess: () => showToast('success', 'Saved to your notebook'),
    });
  }

  return isSaved ? (
    <TextButton label="Open note" onPress={() => navigation.navigate('NoteEditor', { noteId: reply.id })} />
  ) : (
    <TextButton label="Save as note" onPress={saveReply} />
  );
}
