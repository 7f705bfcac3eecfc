import { type Activity, getHealthWindow } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HealthMetricsCard } from './HealthMetricsCard';
import { useServices } from '../../context/ServicesContext';
import { useSyncActivityHealth } from '../../hooks/health/healthMutations';
import { useHasHealthConnection, useHealthMetrics } from '../../hooks/health/healthQueries';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** The next step for an activity that has no samples: connecting a source, or syncing it. */
function MissingHealthRow({ activity }: { activity: Activity }): ReactElement {
  const navigation = useNavigation();
  const hasConnection = useHasHealthConnection();
  const sync = useSyncActivityHealth();

  return (
    <ListRow
      icon="watch-outline"
      title={hasConnection ? 'No health data yet' : 'Add heart rate and calories'}
      subtitle={hasConnection ? 'Check your wearable' : 'Connect a wearable'}
      onPress={() => navigation.navigate('Wearables')}
      control={
        hasConnection && (
          <Button
            isSmall
            variant="tinted"
            label="Sync"
            isBusy={sync.isPending}
            onPress={() => sync.mutate(activity)}
          />
        )
      }
    />
  );
}

/** The viewer's own health figures for `activity`. */
export function ActivityHealthCard({ activity }: { activity: Activity }): ReactElement | null {
  const { healthSources } = useServices();
  const { data: metrics, error, refetch } = useHealthMetrics(activity.id);

  // A queued edit can change the time, and its upload then clears the samples.
  if (activity.status === 'draft') return null;
  if (metrics) return <HealthMetricsCard metrics={metrics} window={getHealthWindow(activity)} />;

  if (metrics === undefined && error) {
    return (
      <ListCard>
        <ListRow
          icon="watch-outline"
          tone="warning"
          title="Health data didn’t load"
          control={<Button isSmall variant="secondary" label="Retry" onPress={refetch} />}
        />
      </ListCard>
    );
  }

  if (metrics === undefined || healthSources.length === 0 || activity.status === 'void') return null;
  return (
    <ListCard>
      <MissingHealthRow activity={activity} />
    </ListCard>
  );
}
