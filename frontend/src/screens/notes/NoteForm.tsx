import type { Note, NoteContent } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { noteFormSchema } from './noteFormSchema';
import { NoteLinkFields } from './NoteLinkFields';
import { NoteTagsField } from './NoteTagsField';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/screen/Footer';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useDiscardGuard } from '../../components/sheets/useDiscardGuard';
import { useNoteUpload } from '../../hooks/notes';
import { useEnqueueOperations } from '../../hooks/uploads';
import type { UploadOperation } from '../../offline/uploadItems';
import { getRejectionMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/feedback';

function buildSaveOperation(note: Note, content: NoteContent): UploadOperation {
  return { type: 'saveNote', note: { ...note, ...content, updatedAt: Date.now() } };
}

export function NoteForm({ note, isNew }: { note: Note; isNew: boolean }): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const enqueueOperations = useEnqueueOperations();
  const rejection = useNoteUpload(note.id)?.rejection;
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { ...note, tags: note.tags.join(', ') },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function submitOperation(operation: UploadOperation, successMessage: string): void {
    enqueueOperations.mutate([operation], {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
        showToast('success', successMessage);
      },
    });
  }

  function confirmDeletion(): void {
    showSheet(
      <ConfirmSheet
        title="Delete this note?"
        message="It will be removed from your notebook for good."
        confirmLabel="Delete"
        onConfirm={() => submitOperation({ type: 'deleteNote', noteId: note.id }, 'Note deleted')}
      />,
    );
  }

  return (
    <>
      <ScreenHeader isModal title={isNew ? 'New note' : 'Edit note'} subtitle="Only you can read it">
        {!isNew && <IconButton icon="trash-outline" label="Delete note" onPress={confirmDeletion} />}
      </ScreenHeader>
      <ScrollContent>
        {rejection && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title="Not uploaded"
            message={getRejectionMessage(rejection)}
          />
        )}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What is it about?"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('body')}
        />
        <FormTextField
          multiline
          control={control}
          name="body"
          label="Note"
          placeholder="Start with the one thing to remember next time."
          style={styles.body}
        />
        <NoteTagsField control={control} />
        <NoteLinkFields control={control} />
      </ScrollContent>
      <Footer>
        <Button
          label="Save note"
          isBusy={enqueueOperations.isPending}
          onPress={handleSubmit((content) =>
            submitOperation(buildSaveOperation(note, content), 'Note saved'),
          )}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 150 } });
