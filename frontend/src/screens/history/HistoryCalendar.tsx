import {
  type ActivitySummary,
  groupActivitiesByDay,
  type Instant,
  selectActivitiesInMonth,
  SPORT_NAMES,
  SPORTS,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useMemo, useState } from 'react';

import { describeActivityTotals } from './describeActivityTotals';
import { MonthGrid } from './MonthGrid';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LegendItem } from '../../components/charts/LegendItem';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useTodayStart } from '../../hooks/stats';
import { SPORT_COLORS } from '../../theme/colors';

function SportLegend({ summaries }: { summaries: ActivitySummary[] }): ReactElement | null {
  const sports = SPORTS.filter((sport) => summaries.some((summary) => summary.sport === sport));
  if (sports.length === 0) return null;

  return (
    <Row aria-hidden justify="center" canWrap style={{ rowGap: 2 }}>
      {sports.map((sport) => (
        <LegendItem key={sport} label={SPORT_NAMES[sport]} color={SPORT_COLORS[sport]} />
      ))}
    </Row>
  );
}

/** Returns the day of the latest activity in the month of `dayStart`, or `dayStart` if that month has none. */
function findLatestActiveDay(history: ActivitySummary[], dayStart: Instant): Instant {
  const [latestSummary] = selectActivitiesInMonth(history, dayStart);
  return startOfDay(latestSummary?.start ?? dayStart).getTime();
}

/** A month of `history`, which is newest first, above the activities of the selected day. */
export function HistoryCalendar({ history }: { history: ActivitySummary[] }): ReactElement {
  const navigation = useNavigation();
  const todayStart = useTodayStart();
  const [dayStart, setDayStart] = useState(() => findLatestActiveDay(history, todayStart));

  const monthSummaries = useMemo(() => selectActivitiesInMonth(history, dayStart), [history, dayStart]);
  const summariesByDay = groupActivitiesByDay(monthSummaries);
  const daySummaries = summariesByDay.get(dayStart) ?? [];

  function changeMonth(monthOffset: number): void {
    setDayStart(
      findLatestActiveDay(history, Math.min(addMonths(dayStart, monthOffset).getTime(), todayStart)),
    );
  }

  return (
    <ScrollContent>
      <Card>
        <Row gap={4}>
          <IconButton icon="chevron-back" label="Previous month" onPress={() => changeMonth(-1)} />
          <Column accessible aria-live="polite" gap={0} isFlexible>
            <AppText variant="button" align="center">
              {format(dayStart, 'MMMM yyyy')}
            </AppText>
            <AppText variant="caption" color="textMuted" align="center">
              {describeActivityTotals(monthSummaries)}
            </AppText>
          </Column>
          <IconButton
            icon="chevron-forward"
            label="Next month"
            isDisabled={isSameMonth(dayStart, todayStart)}
            onPress={() => changeMonth(1)}
          />
        </Row>
        <MonthGrid
          selectedDayStart={dayStart}
          todayStart={todayStart}
          summariesByDay={summariesByDay}
          onSelectDay={setDayStart}
        />
        <SportLegend summaries={monthSummaries} />
      </Card>
      <Section
        label={format(dayStart, 'EEEE d MMMM')}
        action={
          dayStart !== todayStart && <TextButton label="Today" onPress={() => setDayStart(todayStart)} />
        }
      >
        <ListCard>
          {daySummaries.map((summary) => (
            <ActivityRow key={summary.id} summary={summary} />
          ))}
          <ListRow
            icon="add"
            title="Log activity"
            subtitle={daySummaries.length === 0 ? 'Nothing logged on this day' : undefined}
            onPress={() => navigation.navigate('LogActivity', { day: dayStart })}
          />
        </ListCard>
      </Section>
    </ScrollContent>
  );
}
