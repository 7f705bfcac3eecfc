import { type Activity, ACTIVITY_TYPE_NAMES, getOpponentIds, isMatchActivity } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ActivityFooter } from './detail/ActivityFooter';
import { ActivityHero } from './detail/ActivityHero';
import { ActivityMenuButton } from './detail/ActivityMenuButton';
import { MatchOutcomeTiles } from './detail/MatchOutcomeTiles';
import { MatchPlayers } from './detail/MatchPlayers';
import { MatchStatusNotice } from './detail/MatchStatusNotice';
import { UploadNotice } from './detail/UploadNotice';
import { ActivityHealthCard } from '../../components/health/ActivityHealthCard';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { ActivityNotes } from '../../components/notes/ActivityNotes';
import { CoachReminderCard } from '../../components/notes/CoachReminderCard';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { DetailSkeleton } from '../../components/states/Skeleton';
import { useUserId } from '../../context/AccountContext';
import { useActivity } from '../../hooks/activities';
import type { RootScreenProps } from '../../navigation/routes';

function ActivityDetail({ activity }: { activity: Activity }): ReactElement {
  const userId = useUserId();
  const isParticipant = activity.participantIds.includes(userId);

  return (
    <>
      <ScrollContent>
        <ActivityHero activity={activity} />
        <UploadNotice activityId={activity.id} />
        {isMatchActivity(activity) && (
          <>
            <MatchStatusNotice activity={activity} />
            <MatchOutcomeTiles activity={activity} />
            <CoachReminderCard opponentIds={getOpponentIds(activity.match, userId)} sport={activity.sport} />
          </>
        )}
        {isParticipant && <ActivityHealthCard activity={activity} />}
        {isParticipant && <ActivityNotes activityId={activity.id} />}
        {isMatchActivity(activity) && <MatchPlayers activity={activity} />}
      </ScrollContent>
      <ActivityFooter activity={activity} />
    </>
  );
}

export function ActivityDetailScreen({ route }: RootScreenProps<'ActivityDetail'>): ReactElement {
  const { activityId } = route.params;
  const activityQuery = useActivity(activityId);
  const loadedActivity = activityQuery.data;

  return (
    <Screen>
      <ScreenHeader title={loadedActivity ? ACTIVITY_TYPE_NAMES[loadedActivity.type] : 'Activity'}>
        {loadedActivity && <ActivityMenuButton activity={loadedActivity} />}
      </ScreenHeader>
      <LinkTargetBoundary
        link={{ type: 'match', id: activityId }}
        query={activityQuery}
        skeleton={<DetailSkeleton />}
      >
        {(activity) => <ActivityDetail activity={activity} />}
      </LinkTargetBoundary>
    </Screen>
  );
}
