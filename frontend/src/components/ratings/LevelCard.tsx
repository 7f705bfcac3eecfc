import {
  INVALID_LEVEL_MESSAGE,
  MAX_RATING,
  MIN_RATING,
  parseLevel,
  roundRating,
  type Sport,
  SPORT_NAMES,
} from '@crosscourt/domain';
import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getLevelDescription, getLevelName } from './levelDescriptions';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { SPORT_COLORS } from '../../theme/colors';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/layout';
import { FONTS } from '../../theme/typography';
import { AppText } from '../AppText';
import { SportIcon } from '../artwork/SportIcon';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { Column, Row } from '../Layout';
import { ThemedTextInput } from '../ThemedTextInput';

export const DEFAULT_LEVEL = 3;

function formatLevel(level: number): string {
  return Number.isInteger(level) ? level.toFixed(1) : String(level);
}

interface LevelCardProps {
  sport: Sport;
  level: number;
  onChange: (level: number) => void;
}

/** A self-rated level, set by slider or typed, with a plain description of that level. */
export function LevelCard({ sport, level, onChange }: LevelCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeTypedText(text: string): void {
    setTypedText(text);
    onChange(parseLevel(text) ?? level);
  }

  function changeSliderValue(value: number): void {
    setTypedText(null);
    onChange(roundRating(value));
  }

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
        <ThemedTextInput
          aria-label={`${SPORT_NAMES[sport]} level as a number`}
          value={typedText ?? formatLevel(level)}
          onChangeText={changeTypedText}
          onBlur={() => setTypedText(null)}
          inputMode="decimal"
          selectTextOnFocus
          allowFontScaling={false}
          style={styles.figure}
        />
      </Row>
      {typedText !== null && parseLevel(typedText) === null && <FieldError message={INVALID_LEVEL_MESSAGE} />}
      <View>
        <Slider
          accessibilityLabel={`${SPORT_NAMES[sport]} level`}
          minimumValue={MIN_RATING}
          maximumValue={MAX_RATING}
          step={0.1}
          value={level}
          onValueChange={changeSliderValue}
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
  figure: {
    width: 76,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.figure,
    fontSize: 40,
    textAlign: 'right',
    color: colors.text,
  },
  slider: { height: TOUCH_TARGET, marginTop: -8 },
  description: {
    minHeight: 66,
    justifyContent: 'center',
    padding: SPACING.gap,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
