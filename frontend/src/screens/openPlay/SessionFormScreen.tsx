import { getSessionDetails, type OpenSession } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { type ReactElement, useState } from 'react';

import { buildDefaultValues, type SessionFormValues } from './form/formValues';
import { SessionForm } from './form/SessionForm';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { useLevelPrompt } from '../../components/ratings/useLevelPrompt';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useViewer } from '../../context/ViewerContext';
import { useSession } from '../../hooks/openPlay';
import { useCommand } from '../../hooks/useCommand';
import type { RootScreenProps } from '../../navigation/routes';

function NewSession(): ReactElement {
  const navigation = useNavigation();
  const viewer = useViewer();
  const ensureLevel = useLevelPrompt();
  const [sessionId] = useState(() => randomUUID());
  const [initialValues] = useState(() => buildDefaultValues(viewer, Date.now()));
  const createSession = useCommand('createSession', { successMessage: 'Session created' });

  function saveSession(values: SessionFormValues, allowLeaving: () => void): void {
    const input = { ...values, sessionId, timeZone: getCalendars()[0].timeZone ?? 'UTC' };

    function openSession(): void {
      allowLeaving();
      navigation.dispatch(StackActions.replace('Session', { sessionId }));
    }
    ensureLevel(values.details.sport, () => createSession.mutate(input, { onSuccess: openSession }));
  }

  return (
    <>
      <ScreenHeader isModal title="New session" />
      <SessionForm
        initialValues={initialValues}
        editedSession={null}
        isSaving={createSession.isPending}
        onSubmit={saveSession}
      />
    </>
  );
}

function EditSession({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useNavigation();
  const sessionQuery = useSession(sessionId);
  const updateSession = useCommand('updateSession', { successMessage: 'Session saved' });

  function saveChanges({ details }: SessionFormValues, allowLeaving: () => void): void {
    function closeForm(): void {
      allowLeaving();
      navigation.goBack();
    }
    updateSession.mutate({ sessionId, details }, { onSuccess: closeForm });
  }

  function renderForm(session: OpenSession): ReactElement {
    const initialValues = { details: getSessionDetails(session), weekCount: 1 };
    return (
      <SessionForm
        initialValues={initialValues}
        editedSession={session}
        isSaving={updateSession.isPending}
        onSubmit={saveChanges}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        isModal
        title="Edit session"
        subtitle={sessionQuery.data?.seriesId ? 'Changes this date only' : 'Players are told about changes'}
      />
      <LinkTargetBoundary
        link={{ type: 'session', id: sessionId }}
        query={sessionQuery}
        skeleton={<ListSkeleton />}
      >
        {renderForm}
      </LinkTargetBoundary>
    </>
  );
}

export function SessionFormScreen({ route }: RootScreenProps<'SessionForm'>): ReactElement {
  const sessionId = route.params?.sessionId;
  return <Screen>{sessionId === undefined ? <NewSession /> : <EditSession sessionId={sessionId} />}</Screen>;
}
