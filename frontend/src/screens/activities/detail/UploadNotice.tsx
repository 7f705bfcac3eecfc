import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DuplicateNotice } from './DuplicateNotice';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../context/AccountContext';
import { useEnqueueOperations, useUploadItems } from '../../../hooks/uploads';
import { getRejectionMessage } from '../../../utils/errorMessages';

/** Says that the activity is still on the phone and, if the server refused it, why. */
export function UploadNotice({ activityId }: { activityId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { uploadQueue } = useAccount();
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
  if (rejection.code === 'match_already_settled') {
    return (
      <Notice tone="warning" title="Your correction came too late" message={getRejectionMessage(rejection)}>
        <Button isSmall label="Discard my correction" onPress={() => uploadQueue.discardItem(activityId)} />
      </Notice>
    );
  }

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
