import { getTournamentRoundName } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { BracketMetrics } from './bracketLayout';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import { SPACING, TOUCH_TARGET } from '../../../theme/layout';
import type { TournamentProps } from '../props';

interface RoundLabelsProps extends TournamentProps {
  metrics: BracketMetrics;
  horizontalOffset: SharedValue<number>;
  onSelect: (roundIndex: number) => void;
}

/** The column headings. They sit outside the horizontal scroll view, so that they can stick to the top. */
export function RoundLabels({
  tournament,
  metrics,
  horizontalOffset,
  onSelect,
}: RoundLabelsProps): ReactElement {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -horizontalOffset.get() }] }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.row, { width: metrics.roundCount * metrics.columnWidth }, offsetStyle]}>
        {Array.from({ length: metrics.roundCount }, (_, roundIndex) => (
          <Touchable key={roundIndex} onPress={() => onSelect(roundIndex)} style={styles.label}>
            <AppText variant="label" color="textMuted" numberOfLines={1}>
              {getTournamentRoundName(tournament, roundIndex)}
            </AppText>
          </Touchable>
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden', backgroundColor: colors.background },
  row: { flexDirection: 'row', marginLeft: SPACING.gutter },
  label: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
}));
