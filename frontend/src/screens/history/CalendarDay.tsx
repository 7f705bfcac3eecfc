import { type ActivitySummary, type Instant, removeDuplicates, SPORT_NAMES } from '@crosscourt/domain';
import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeActivityTotals } from './describeActivityTotals';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../context/ThemeContext';
import { type ColorName, SPORT_COLORS } from '../../theme/colors';
import { TOUCH_TARGET } from '../../theme/layout';

const CIRCLE_SIZE = 32;
const MAX_DAY_FONT_SCALE = 1.3;

interface CalendarDayProps {
  dayStart: Instant;
  todayStart: Instant;
  summaries: readonly ActivitySummary[];
  isSelected: boolean;
  onPress: () => void;
}

function getNumberColor({ dayStart, todayStart, summaries }: CalendarDayProps): ColorName {
  if (summaries.length > 0) return 'onFill';
  if (dayStart === todayStart) return 'link';
  return dayStart > todayStart ? 'textMuted' : 'text';
}

/** A day with activities is filled with the colour of its latest one, and counts them if there are several. */
export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { dayStart, todayStart, summaries, isSelected, onPress } = props;
  const styles = useStyles();
  const sports = removeDuplicates(summaries.map(({ sport }) => sport));
  const isToday = dayStart === todayStart;
  const isFuture = dayStart > todayStart;

  return (
    <Touchable
      aria-label={clsx(
        isToday && 'Today,',
        `${format(dayStart, 'EEEE d MMMM')}:`,
        describeActivityTotals(summaries),
        sports.map((sport) => SPORT_NAMES[sport]),
      )}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View
          style={[
            styles.circle,
            isToday && styles.today,
            sports[0] && { backgroundColor: SPORT_COLORS[sports[0]] },
          ]}
        >
          <AppText
            variant={isFuture ? 'caption' : 'captionStrong'}
            color={getNumberColor(props)}
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          >
            {format(dayStart, 'd')}
          </AppText>
        </View>
        {summaries.length > 1 && (
          <View style={styles.badge}>
            <AppText variant="tag" color="onAccent" align="center" allowFontScaling={false}>
              {summaries.length}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: CIRCLE_SIZE, borderWidth: 2, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.text },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.linkTint },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 15,
    borderRadius: 8,
    backgroundColor: colors.accent,
  },
}));
