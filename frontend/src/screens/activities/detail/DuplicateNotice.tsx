import { type ActivityInput, summarizeActivity } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActivityRow } from '../../../components/activities/ActivityRow';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../context/AccountContext';
import { useUploadedActivity } from '../../../hooks/activities';
import { useLinkedNotes } from '../../../hooks/notes';
import { useEnqueueOperations } from '../../../hooks/uploads';

interface DuplicateNoticeProps {
  input: ActivityInput;
  existingId: string;
}

export function DuplicateNotice({ input, existingId }: DuplicateNoticeProps): ReactElement {
  const navigation = useNavigation();
  const { uploadQueue, userId } = useAccount();
  const enqueueOperations = useEnqueueOperations();
  const { data: existingMatch } = useUploadedActivity(existingId);
  const notes = useLinkedNotes({ activityId: input.activityId });

  function keepExistingMatch(): void {
    enqueueOperations.mutate(
      notes.map((note) => ({ type: 'saveNote', note: { ...note, activityId: existingId } })),
    );
    navigation.dispatch(StackActions.replace('ActivityDetail', { activityId: existingId }));
    void uploadQueue.discardItem(input.activityId);
  }

  return (
    <Notice
      tone="warning"
      icon="copy-outline"
      title="Already logged?"
      message="Someone has already logged a match between the same players."
    >
      {existingMatch && (
        <ListCard>
          <ActivityRow summary={summarizeActivity(existingMatch, userId)} />
        </ListCard>
      )}
      <Button label="Use that match" onPress={keepExistingMatch} />
      <Button
        label="This is a different match"
        variant="secondary"
        onPress={() =>
          enqueueOperations.mutate([{ type: 'saveActivity', input: { ...input, isDistinctMatch: true } }])
        }
      />
    </Notice>
  );
}
