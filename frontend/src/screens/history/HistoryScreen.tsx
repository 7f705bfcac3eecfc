import type { ActivitySummary } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { HistoryCalendar } from './HistoryCalendar';
import { HistoryList } from './HistoryList';
import { Button } from '../../components/Button';
import { buildOptions } from '../../components/Chip';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton, Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useActivityHistory } from '../../hooks/activities';
import type { RootScreenProps } from '../../navigation/routes';

type HistoryView = 'calendar' | 'list';

const VIEW_OPTIONS = buildOptions<HistoryView>({ calendar: 'Calendar', list: 'List' });

function CalendarSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={360} />
      <SkeletonBlock height={120} />
    </Skeleton>
  );
}

export function HistoryScreen({ navigation }: RootScreenProps<'History'>): ReactElement {
  const [view, setView] = useState<HistoryView>('calendar');
  const historyQuery = useActivityHistory();

  function renderHistory(history: ActivitySummary[]): ReactElement {
    if (history.length > 0) {
      return view === 'calendar' ? <HistoryCalendar history={history} /> : <HistoryList history={history} />;
    }
    return (
      <ScrollContent>
        <EmptyState
          icon="calendar"
          title="No activities yet"
          message="Every match, practice, lesson and rally you log is kept here."
        >
          <Button label="Log activity" icon="add" onPress={() => navigation.navigate('LogActivity')} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="History">
        {historyQuery.data?.length !== 0 && (
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
        )}
      </ScreenHeader>
      <QueryBoundary
        query={historyQuery}
        skeleton={view === 'calendar' ? <CalendarSkeleton /> : <ListSkeleton rowCount={8} />}
      >
        {renderHistory}
      </QueryBoundary>
    </Screen>
  );
}
