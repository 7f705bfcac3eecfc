import {
  ACTIVITY_TYPE_NAMES,
  type ActivitySummary,
  type ActivityType,
  groupActivitiesByMonth,
  type Instant,
  type Sport,
} from '@crosscourt/domain';
import { format } from 'date-fns/format';
import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, type SectionListRenderItemInfo } from 'react-native';

import { describeActivityTotals } from './describeActivityTotals';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { buildOptions, ChipSelect, type Option } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { ListCardCell } from '../../components/ListCard';
import { Toolbar } from '../../components/screen/ScreenHeader';
import { useContentStyle } from '../../components/screen/useContentStyle';
import { SPORT_OPTIONS } from '../../components/SportSelect';
import { EmptyState } from '../../components/states/EmptyState';

const SPORT_FILTERS: Option<Sport | null>[] = [{ value: null, label: 'All sports' }, ...SPORT_OPTIONS];
const TYPE_FILTERS: Option<ActivityType | null>[] = [
  { value: null, label: 'All types' },
  ...buildOptions(ACTIVITY_TYPE_NAMES),
];

interface MonthSection {
  key: string;
  monthStart: Instant;
  data: ActivitySummary[];
}

function buildSections(
  history: ActivitySummary[],
  sport: Sport | null,
  type: ActivityType | null,
): MonthSection[] {
  const summaries = history.filter(
    (summary) => (sport === null || summary.sport === sport) && (type === null || summary.type === type),
  );
  return [...groupActivitiesByMonth(summaries)].map(([monthStart, data]) => ({
    key: String(monthStart),
    monthStart,
    data,
  }));
}

function renderMonthHeader({ section }: { section: MonthSection }): ReactElement {
  return (
    <Row
      accessible
      role="heading"
      justify="space-between"
      canWrap
      style={{ rowGap: 0, paddingTop: 16, paddingBottom: 8 }}
    >
      <AppText variant="label" color="textMuted">
        {format(section.monthStart, 'MMM yyyy')}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {describeActivityTotals(section.data)}
      </AppText>
    </Row>
  );
}

function renderActivity({
  item,
  index,
  section,
}: SectionListRenderItemInfo<ActivitySummary, MonthSection>): ReactElement {
  return (
    <ListCardCell isFirst={index === 0} isLast={index === section.data.length - 1}>
      <ActivityRow summary={item} />
    </ListCardCell>
  );
}

/** `history`, which is newest first, as a virtualized list with a section per month. */
export function HistoryList({ history }: { history: ActivitySummary[] }): ReactElement {
  const contentStyle = useContentStyle();
  const [sport, setSport] = useState<Sport | null>(null);
  const [type, setType] = useState<ActivityType | null>(null);
  const sections = useMemo(() => buildSections(history, sport, type), [history, sport, type]);

  function clearFilters(): void {
    setSport(null);
    setType(null);
  }

  return (
    <>
      <Toolbar>
        <ChipSelect options={SPORT_FILTERS} value={sport} onChange={setSport} />
        <ChipSelect options={TYPE_FILTERS} value={type} onChange={setType} />
      </Toolbar>
      <SectionList
        // A new key returns the list to its top when a filter changes.
        key={`${sport}/${type}`}
        sections={sections}
        renderSectionHeader={renderMonthHeader}
        renderItem={renderActivity}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <EmptyState
            sport={sport ?? undefined}
            icon="funnel"
            title="Nothing like that yet"
            message="None of your activities has this sport and type."
          >
            <Button label="Clear filters" variant="tinted" onPress={clearFilters} />
          </EmptyState>
        }
      />
    </>
  );
}
