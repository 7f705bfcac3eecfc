import {
  formatCount,
  type Sport,
  SPORT_NAMES,
  type SportStats,
  STATS_PERIOD_NAMES,
  type StatsPeriod,
} from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { InsightsSection } from './InsightsSection';
import { MonthlyMatchesCard } from './MonthlyMatchesCard';
import { RatingCard } from './RatingCard';
import { StatsSkeleton } from './StatsSkeleton';
import { HealthTiles, PlayTiles } from './StatTiles';
import { TimeOnCourtCard } from './TimeOnCourtCard';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { buildOptions } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { TabHeader, Toolbar } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SportSelect } from '../../components/SportSelect';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { useViewer } from '../../context/ViewerContext';
import { useSportStats } from '../../hooks/stats';
import type { TabScreenProps } from '../../navigation/routes';

const PERIOD_OPTIONS = buildOptions(STATS_PERIOD_NAMES);

interface StatsContentProps {
  sport: Sport;
  stats: SportStats;
  periodSelect: ReactElement;
}

function StatsContent({ sport, stats, periodSelect }: StatsContentProps): ReactElement {
  const sportRating = useViewer().ratings[sport];

  return (
    <>
      {sportRating ? (
        <RatingCard sport={sport} sportRating={sportRating} stats={stats}>
          {periodSelect}
        </RatingCard>
      ) : (
        periodSelect
      )}
      <PlayTiles stats={stats} />
      <MonthlyMatchesCard records={stats.monthlyRecords} />
      {stats.unconfirmedMatchCount > 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          {`${formatCount(stats.unconfirmedMatchCount, 'more match', 'more matches')} will count once confirmed.`}
        </AppText>
      )}
      <HealthTiles stats={stats} />
      <TimeOnCourtCard minutesByType={stats.minutesByType} />
      <InsightsSection stats={stats} />
    </>
  );
}

export function StatsScreen({ route, navigation }: TabScreenProps<'Stats'>): ReactElement {
  const viewer = useViewer();
  const sport = route.params?.sport ?? viewer.sports[0] ?? 'tennis';
  const [period, setPeriod] = useState<StatsPeriod>('90_days');
  const statsQuery = useSportStats(sport, period);

  const periodSelect = <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />;
  const emptyState = (
    <EmptyState
      sport={sport}
      title="Log your first activity"
      message={`Your ${SPORT_NAMES[sport].toLowerCase()} rating, win rate and practice hours will show up here.`}
    >
      <Button label="Log activity" icon="add" onPress={() => navigation.navigate('LogActivity', { sport })} />
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader title="Stats">
        <IconButton icon="watch-outline" label="Wearables" onPress={() => navigation.navigate('Wearables')} />
        <IconButton icon="calendar-outline" label="History" onPress={() => navigation.navigate('History')} />
      </TabHeader>
      <Toolbar>
        <SportSelect value={sport} onChange={(newSport) => navigation.setParams({ sport: newSport })} />
      </Toolbar>
      <QueryBoundary query={statsQuery} skeleton={<StatsSkeleton />}>
        {(stats) => (
          <ScrollContent>
            {stats ? <StatsContent sport={sport} stats={stats} periodSelect={periodSelect} /> : emptyState}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
