import { ACTIVITY_TYPE_NAMES, SPORT_NAMES } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { useAccount } from '../../context/AccountContext';
import { useEnqueueOperations, useUploadItems } from '../../hooks/uploads';
import { createLoadedQuery } from '../../hooks/useLiveQuery';
import type { RootScreenProps } from '../../navigation/routes';
import type { UploadItem, UploadOperation } from '../../offline/uploadItems';
import { getRejectionMessage } from '../../utils/errorMessages';
import { formatDate } from '../../utils/formatDates';

function describeOperation(operation: UploadOperation): string {
  switch (operation.type) {
    case 'saveActivity': {
      const { sport, type, start } = operation.input;
      return `${SPORT_NAMES[sport]} ${ACTIVITY_TYPE_NAMES[type].toLowerCase()}, ${formatDate(start)}`;
    }
    case 'saveNote':
      return operation.note.title || 'Note';
    case 'deleteActivity':
      return 'Deleting an activity';
    case 'deleteNote':
      return 'Deleting a note';
  }
}

function UploadRow({ item: { id, operation, rejection } }: { item: UploadItem }): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const { uploadQueue } = useAccount();
  const enqueueOperations = useEnqueueOperations();
  const title = describeOperation(operation);

  const discardSheet = (
    <ConfirmSheet
      title="Discard this change?"
      message="It will be removed from this phone and never uploaded."
      confirmLabel="Discard"
      onConfirm={() => uploadQueue.discardItem(id)}
    />
  );
  const menu = (
    <ActionSheet
      title={title}
      actions={[
        operation.type === 'saveActivity' && {
          title: 'Open',
          icon: 'open-outline',
          onPress: () => navigation.navigate('ActivityDetail', { activityId: id }),
        },
        operation.type === 'saveNote' && {
          title: 'Open',
          icon: 'open-outline',
          onPress: () => navigation.navigate('NoteEditor', { noteId: id }),
        },
        { title: 'Retry now', icon: 'refresh', onPress: () => enqueueOperations.mutate([operation]) },
        { title: 'Discard', icon: 'trash-outline', tone: 'danger', onPress: () => showSheet(discardSheet) },
      ]}
    />
  );

  return (
    <ListRow
      icon={rejection ? 'alert-circle-outline' : 'cloud-upload-outline'}
      tone={rejection ? 'danger' : 'warning'}
      title={title}
      subtitle={rejection ? getRejectionMessage(rejection) : 'Waiting to upload'}
      onPress={() => showSheet(menu)}
    />
  );
}

export function UploadsScreen({ navigation }: RootScreenProps<'Uploads'>): ReactElement {
  const items = useUploadItems();

  return (
    <Screen>
      <ScreenHeader title="Uploads" />
      <PagedList
        isGrouped
        query={createLoadedQuery(items)}
        header={
          items.length > 0 && (
            <Notice
              icon="phone-portrait-outline"
              message="These are saved on this phone, and upload by themselves when there’s a connection."
            />
          )
        }
        renderItem={(item) => <UploadRow item={item} />}
        empty={
          <EmptyState
            icon="cloud-done"
            title="Everything is uploaded"
            message="Activities and notes you save without a signal will wait here."
          >
            <Button label="Done" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
