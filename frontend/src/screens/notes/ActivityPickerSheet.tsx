import { summarizeActivity } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ActivityRow } from '../../components/activities/ActivityRow';
import { ListSheet } from '../../components/sheets/ListSheet';
import { useCloseSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { useUserId } from '../../context/AccountContext';
import { FORM_HISTORY_LENGTH, useActivityHistory, useRecentActivities } from '../../hooks/activities';

export function ActivityPickerSheet({ onSelect }: { onSelect: (activityId: string) => void }): ReactElement {
  const userId = useUserId();
  const closeSheet = useCloseSheet();
  const history = useActivityHistory();
  // The recent activities are prefetched, so they are there offline when the whole history is not.
  const recentSummaries = useRecentActivities(FORM_HISTORY_LENGTH).data?.map((activity) =>
    summarizeActivity(activity, userId),
  );

  function selectActivity(activityId: string): void {
    closeSheet();
    onSelect(activityId);
  }

  return (
    <ListSheet
      title="Which activity?"
      query={{ ...history, data: history.data ?? recentSummaries }}
      renderItem={(summary) => <ActivityRow summary={summary} onPress={() => selectActivity(summary.id)} />}
      empty={
        <EmptyState title="No activities yet" message="Matches and practices that you log are listed here." />
      }
    />
  );
}
