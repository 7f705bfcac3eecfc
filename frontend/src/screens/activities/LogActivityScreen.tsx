import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { ActivityForm } from './form/ActivityForm';
import { buildNewActivityValues } from './form/formValues';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useViewer } from '../../context/ViewerContext';
import { FORM_HISTORY_LENGTH, HOME_ACTIVITY_COUNT, useRecentActivities } from '../../hooks/activities';
import type { RootScreenProps } from '../../navigation/routes';

const ORGANISER_LOCK_REASON =
  'You’re recording this result as an organiser. Any of the players can confirm or dispute it.';

export function LogActivityScreen({
  route: { params },
  navigation,
}: RootScreenProps<'LogActivity'>): ReactElement {
  const viewer = useViewer();
  // The form never waits for the network: Home's list is current, and the longer one is usually cached.
  const { data: latestActivities = [] } = useRecentActivities(HOME_ACTIVITY_COUNT);
  const { data: earlierActivities = [] } = useRecentActivities(FORM_HISTORY_LENGTH);
  const [activityId] = useState(randomUUID);
  const [initialValues] = useState(() =>
    buildNewActivityValues(viewer, [...latestActivities, ...earlierActivities], params, Date.now()),
  );

  const isOrganiser = !initialValues.lineup.teamA.includes(viewer.id);
  return (
    <Screen>
      <ScreenHeader isModal title={isOrganiser ? 'Record result' : 'Log activity'} />
      <ActivityForm
        activityId={activityId}
        initialValues={initialValues}
        origin={params?.prefill}
        lineupLockReason={isOrganiser ? ORGANISER_LOCK_REASON : null}
        onSaved={() => navigation.replace('ActivityDetail', { activityId })}
      />
    </Screen>
  );
}
