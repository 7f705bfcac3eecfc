import { isUnconfirmed } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ActivityForm } from './form/ActivityForm';
import { buildExistingActivityValues } from './form/formValues';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useActivity, useUploadedActivity } from '../../hooks/activities';
import type { RootScreenProps } from '../../navigation/routes';

const SENT_LOCK_REASON =
  'The other side will be asked to check your correction. To change the sport or players, delete the match and log it again.';

export function EditActivityScreen({ route, navigation }: RootScreenProps<'EditActivity'>): ReactElement {
  const { activityId } = route.params;
  const activityQuery = useActivity(activityId);
  const { data: uploadedActivity } = useUploadedActivity(activityId);
  const isSent = Boolean(uploadedActivity && isUnconfirmed(uploadedActivity));

  return (
    <Screen>
      <ScreenHeader isModal title={isSent ? 'Correct match' : 'Edit activity'} />
      <LinkTargetBoundary
        link={{ type: 'match', id: activityId }}
        query={activityQuery}
        skeleton={<ListSkeleton />}
      >
        {(activity) => (
          <ActivityForm
            activityId={activityId}
            initialValues={buildExistingActivityValues(activity)}
            origin={
              activity.match
                ? { ...activity.match, sport: activity.sport, source: activity.source }
                : undefined
            }
            previousEditedAt={activity.editedAt}
            lineupLockReason={isSent ? SENT_LOCK_REASON : null}
            onSaved={() => navigation.goBack()}
          />
        )}
      </LinkTargetBoundary>
    </Screen>
  );
}
