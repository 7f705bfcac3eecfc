import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { HOME_ACTIVITY_COUNT, useRecentActivities } from '../../hooks/activities';
import { useOwnMemberships } from '../../hooks/groups';
import { useConnections } from '../../hooks/users';

/** The first steps that a new player has not taken yet. It disappears once they have a few activities. */
export function GettingStartedSection(): ReactElement | null {
  const navigation = useNavigation();
  const activityCount = useRecentActivities(HOME_ACTIVITY_COUNT).data?.length;
  const hasNoGroup = useOwnMemberships().data?.length === 0;
  const hasNoContact = useConnections().contactIds.length === 0;

  const isNewPlayer = activityCount !== undefined && activityCount < HOME_ACTIVITY_COUNT;
  if (!isNewPlayer || !(hasNoGroup || hasNoContact || activityCount === 0)) return null;

  return (
    <Section label="Get started">
      <ListCard>
        {hasNoContact && (
          <ListRow
            icon="person-add-outline"
            title="Add who you play with"
            subtitle="Search by name, or share your code"
            onPress={() => navigation.navigate('Contacts')}
          />
        )}
        {hasNoGroup && (
          <ListRow
            icon="people-outline"
            tone="success"
            title="Join your club"
            subtitle="Ladders, tournaments and club news"
            onPress={() => navigation.navigate('Tabs', { screen: 'Groups' })}
          />
        )}
        {activityCount === 0 && (
          <ListRow
            icon="create-outline"
            tone="warning"
            title="Log your first match"
            subtitle="Confirmed matches move your rating"
            onPress={() => navigation.navigate('LogActivity')}
          />
        )}
      </ListCard>
    </Section>
  );
}
