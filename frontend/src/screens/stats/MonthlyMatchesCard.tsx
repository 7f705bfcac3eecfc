import type { MonthlyRecord } from '@crosscourt/domain';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { MonthBar } from './MonthBar';
import { AppText } from '../../components/AppText';
import { ChartCard } from '../../components/charts/ChartCard';
import { LegendItem } from '../../components/charts/LegendItem';
import { useMeasuredWidth } from '../../components/charts/useMeasuredWidth';
import { Row } from '../../components/Layout';
import { useTheme } from '../../context/ThemeContext';

const TITLE = 'Matches per month';

/** A period of one year touches 13 months. A longer one scrolls sideways, starting at its latest month. */
const MAX_FITTED_MONTH_COUNT = 13;

/** The half bar at the edge shows that there are more. */
const VISIBLE_SCROLLING_MONTH_COUNT = 7.5;

/** Keeps a single match from filling the chart's height. */
const MIN_AXIS_MATCH_COUNT = 3;

function describeMonth({ monthStart, wins, losses }: MonthlyRecord): string {
  return `${format(monthStart, 'MMMM yyyy')}: won ${wins}, lost ${losses}.`;
}

export function MonthlyMatchesCard({ records }: { records: MonthlyRecord[] }): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();

  const latestFirstRecords = [...records].reverse();
  const activeRecords = latestFirstRecords.filter(({ wins, losses }) => wins + losses > 0);
  if (activeRecords.length === 0) {
    return (
      <ChartCard title={TITLE}>
        <AppText color="textMuted">No confirmed matches in this period.</AppText>
      </ChartCard>
    );
  }

  const maxMatchCount = Math.max(
    MIN_AXIS_MATCH_COUNT,
    ...activeRecords.map(({ wins, losses }) => wins + losses),
  );
  const isScrollable = records.length > MAX_FITTED_MONTH_COUNT;
  const monthWidth = width / (isScrollable ? VISIBLE_SCROLLING_MONTH_COUNT : records.length);

  return (
    <ChartCard
      title={TITLE}
      detail={
        <Row aria-hidden gap={10}>
          <LegendItem label="Won" color={colors.primary} />
          <LegendItem label="Lost" color={colors.borderStrong} />
        </Row>
      }
    >
      <View accessible role="img" aria-label={activeRecords.map(describeMonth).join(' ')} onLayout={onLayout}>
        <FlatList
          horizontal
          inverted
          scrollEnabled={isScrollable}
          showsHorizontalScrollIndicator={false}
          initialNumToRender={MAX_FITTED_MONTH_COUNT}
          windowSize={5}
          data={latestFirstRecords}
          keyExtractor={({ monthStart }) => String(monthStart)}
          renderItem={({ item }) => (
            <MonthBar
              record={item}
              maxMatchCount={maxMatchCount}
              width={monthWidth}
              hasYearLabel={isScrollable}
            />
          )}
        />
      </View>
    </ChartCard>
  );
}
