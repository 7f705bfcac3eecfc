import { summarizeActivity } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActivityRow } from '../../components/activities/ActivityRow';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { QueryPlaceholder } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useUserId } from '../../context/AccountContext';
import { HOME_ACTIVITY_COUNT, useRecentActivities } from '../../hooks/activities';

export function RecentActivitySection(): ReactElement | null {
  const navigation = useNavigation();
  const userId = useUserId();
  const activitiesQuery = useRecentActivities(HOME_ACTIVITY_COUNT);
  const activities = activitiesQuery.data;

  if (activities?.length === 0) return null;
  return (
    <Section
      label="Recent activity"
      action={<TextButton label="History" onPress={() => navigation.navigate('History')} />}
    >
      {activities ? (
        <ListCard>
          {activities.map((activity) => (
            <ActivityRow key={activity.id} summary={summarizeActivity(activity, userId)} />
          ))}
        </ListCard>
      ) : (
        <QueryPlaceholder
          query={activitiesQuery}
          skeleton={<ListSkeleton rowCount={HOME_ACTIVITY_COUNT} />}
        />
      )}
    </Section>
  );
}
