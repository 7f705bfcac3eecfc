import { MAX_RATING, MIN_RATING, roundRating, type Sport, SPORT_NAMES } from '@crosscourt/domain';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { SPORT_COLORS } from '../../theme/colors';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/layout';
import { AppText } from '../AppText';
import { SportIcon } from '../artwork/SportIcon';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { getLevelDescription, getLevelName } from './levelDescriptions';

export const DEFAULT_LEVEL = 3;

interface LevelCardProps {
  sport: Sport;
  level: number;
  onChange: (level: number) => void;
}

/** A slider for a self-rated level, with a plain description of that level. */
export function LevelCard({ sport, level, onChange }: LevelCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card>
      <Row>
        <SportIcon sport={sport} size={44} />
        <Column gap={0} isFlexible>
          <AppText variant="bodyStrong">{SPORT_NAMES[sport]}</AppText>
          <AppText variant="caption" color="textMuted">
            {getLevelName(level)}
          </AppText>
        </Column>
        <AppText variant="figureLarge">{level.toFixed(1)}</AppText>
      </Row>
      <View>
        <Slider
          accessibilityLabel={`${SPORT_NAMES[sport]} level`}
          minimumValue={MIN_RATING}
          maximumValue={MAX_RATING}
          step={0.1}
          value={level}
          onValueChange={(value) => onChange(roundRating(value))}
          tapToSeek
          minimumTrackTintColor={SPORT_COLORS[sport]}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={SPORT_COLORS[sport]}
          style={styles.slider}
        />
        <Row justify="space-between">
          <AppText variant="footnote" color="textMuted">
            1.0 Beginner
          </AppText>
          <AppText variant="footnote" color="textMuted">
            7.0 Pro
          </AppText>
        </Row>
      </View>
      <View style={styles.description}>
        <AppText aria-live="polite">{getLevelDescription(sport, level)}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { height: TOUCH_TARGET, marginTop: -8 },
  description: {
    minHeight: 66,
    justifyContent: 'center',
    padding: SPACING.gap,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
