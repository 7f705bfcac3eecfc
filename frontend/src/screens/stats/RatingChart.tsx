import { formatCount, formatRating, type RatingHistoryEntry } from '@crosscourt/domain';
import { memo, type ReactElement, useMemo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { calculateRatingChartLayout, PLOT } from './ratingChartLayout';
import { RatingPlot } from './RatingPlot';
import { AppText } from '../../components/AppText';
import { findNearestIndex } from '../../components/charts/chartGeometry';
import { ScrubArea } from '../../components/charts/ScrubArea';
import { useMeasuredWidth } from '../../components/charts/useMeasuredWidth';
import { Column } from '../../components/Layout';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatDate } from '../../utils/formatDates';

const MARKER_SIZE = 16;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Scrubbing moves only the marker, and must not rebuild the paths. */
const MemoizedRatingPlot = memo(RatingPlot);

function describeHistory(history: readonly RatingHistoryEntry[]): string {
  const firstEntry = history[0];
  const lastEntry = history.at(-1);
  if (!firstEntry || !lastEntry) return 'No rated matches in this period';

  const highestRating = Math.max(firstEntry.before, ...history.map(({ after }) => after));
  const matchCount = formatCount(history.length, 'match', 'matches');
  return `From ${formatRating(firstEntry.before)} to ${formatRating(lastEntry.after)} over ${matchCount}, highest ${formatRating(highestRating)}`;
}

interface RatingChartProps {
  history: readonly RatingHistoryEntry[];
  currentRating: number;
  /** Index in `history` of the match under the finger. */
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

export function RatingChart({
  history,
  currentRating,
  selectedIndex,
  onSelect,
}: RatingChartProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const layout = useMemo(
    () => calculateRatingChartLayout(history, currentRating, width),
    [history, currentRating, width],
  );
  const summary = useMemo(() => describeHistory(history), [history]);

  // The first point precedes the first match, so the match at an index is drawn one point later.
  const markedIndex = selectedIndex ?? history.length - 1;
  const markedEntry = history[markedIndex];
  const markedPoint = layout.points[markedIndex + 1];

  function selectIndex(index: number): void {
    if (history.length > 0) onSelect(Math.max(0, Math.min(history.length - 1, index)));
  }
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex(markedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <ScrubArea
      onScrub={(x) => selectIndex(findNearestIndex(x, layout.points.length, layout.xRange) - 1)}
      onScrubEnd={() => onSelect(null)}
    >
      <View
        accessible
        accessibilityRole={markedEntry ? 'adjustable' : 'image'}
        aria-label={`Rating chart. ${summary}.`}
        aria-valuetext={
          markedEntry && `${formatRating(markedEntry.after)} on ${formatDate(markedEntry.confirmedAt)}`
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={{ height: PLOT.height }}
      >
        {width > 0 && <MemoizedRatingPlot layout={layout} />}
        {width > 0 && markedPoint && (
          <>
            {selectedIndex !== null && <View style={[styles.cursor, { left: markedPoint.x }]} />}
            <View style={[styles.marker, { left: markedPoint.x, top: markedPoint.y }]} />
          </>
        )}
        {history.length === 0 && (
          <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.emptyArea]}>
            <AppText variant="caption" color="textMuted" align="center" style={styles.emptyText}>
              {summary}
            </AppText>
          </Column>
        )}
      </View>
    </ScrubArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    width: 2,
    height: PLOT.bottom,
    marginLeft: -1,
    backgroundColor: colors.borderStrong,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.link,
    backgroundColor: colors.accent,
  },
  emptyArea: { left: PLOT.left, bottom: PLOT.height - PLOT.bottom - PLOT.top },
  emptyText: { paddingHorizontal: 8, backgroundColor: colors.surface },
}));
