import { type ActivityInput, summarizeActivity } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActivityRow } from '../../../components/activities/ActivityRow';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../context/AccountContext';
import { useUploadedActivity } from '../../../hooks/activities';
import { useEnqueueOperations, useUploadItems } from '../../../hooks/uploads';
import { getRejectionMessage } from '../../../utils/errorMessages';

interface DuplicateNoticeProps {
  input: ActivityInput;
  existingId: string;
}

function DuplicateNotice({ input, existingId }: DuplicateNoticeProps): ReactElement {
  const navigation = useNavigation();
  const { uploadQueue, userId } = useAccount();
  const enqueueOperations = useEnqueueOperations();
  const { data: existingMatch } = useUploadedActivity(existingId);

  function keepExistingMatch(): void {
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

/** Says that the activity is still on the phone and, if the server refused it, why. */
export function UploadNotice({ activityId }: { activityId: string }): ReactElement | null {
  const navigation = useNavigation();
  const enqueueOperations = useEnqueueOperations();
  const item = useUploadItems().find(({ id }) => id === activityId);
  if (item?.operation.type !== 'saveActivity') return null;

  const { operation, rejection } = item;
  if (!rejection) {
    return (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        title="Waiting to upload"
        message="It’s saved on this phone, and uploads as soon as there’s a connection."
      />
    );
  }
  if (rejection.details.activityId)
    return <DuplicateNotice input={operation.input} existingId={rejection.details.activityId} />;

  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title="Not uploaded"
      message={getRejectionMessage(rejection)}
    >
      <Row>
        <Button
          isSmall
          isFlexible
          label="Retry"
          variant="secondary"
          onPress={() => enqueueOperations.mutate([operation])}
        />
        <Button
          isSmall
          isFlexible
          label="Edit"
          onPress={() => navigation.navigate('EditActivity', { activityId })}
        />
      </Row>
    </Notice>
  );
}
