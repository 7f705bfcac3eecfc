import { type ActivitySummary, buildMonthGrid, type Instant } from '@crosscourt/domain';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';

import { CalendarDay } from './CalendarDay';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const MONDAY_INDEX = 1;

/** The phone numbers weekdays from 1 for Sunday; `Date` numbers them from 0. */
function getFirstWeekdayIndex(): number {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY_INDEX;
}

interface MonthGridProps {
  selectedDayStart: Instant;
  todayStart: Instant;
  summariesByDay: Map<Instant, ActivitySummary[]>;
  onSelectDay: (dayStart: Instant) => void;
}

/** The weeks of the month that contains the selected day. */
export function MonthGrid({
  selectedDayStart,
  todayStart,
  summariesByDay,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const firstWeekdayIndex = getFirstWeekdayIndex();
  const initials = [
    ...WEEKDAY_INITIALS.slice(firstWeekdayIndex),
    ...WEEKDAY_INITIALS.slice(0, firstWeekdayIndex),
  ];

  function renderCell(dayStart: Instant | null, index: number): ReactElement {
    if (dayStart === null) return <Column key={index} isFlexible />;
    return (
      <CalendarDay
        key={index}
        dayStart={dayStart}
        todayStart={todayStart}
        summaries={summariesByDay.get(dayStart) ?? []}
        isSelected={dayStart === selectedDayStart}
        onPress={() => onSelectDay(dayStart)}
      />
    );
  }

  return (
    <Column gap={0} style={{ marginHorizontal: -10 }}>
      <Row aria-hidden gap={0} style={{ marginBottom: 4 }}>
        {initials.map((initial, index) => (
          <AppText key={index} variant="label" color="textMuted" align="center" isFlexible>
            {initial}
          </AppText>
        ))}
      </Row>
      {buildMonthGrid(selectedDayStart, firstWeekdayIndex).map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map(renderCell)}
        </Row>
      ))}
    </Column>
  );
}
