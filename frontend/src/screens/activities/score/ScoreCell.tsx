import type { ReactElement } from 'react';

import { ThemedTextInput } from '../../../components/ThemedTextInput';
import { createThemedStyles } from '../../../context/ThemeContext';
import { RADII } from '../../../theme/layout';
import { FONTS } from '../../../theme/typography';

interface ScoreCellProps {
  label: string;
  text: string;
  width: number;
  isActive: boolean;
  isWinning: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

export function ScoreCell({
  label,
  text,
  width,
  isActive,
  isWinning,
  onChangeText,
  onFocus,
}: ScoreCellProps): ReactElement {
  const styles = useStyles();

  return (
    <ThemedTextInput
      aria-label={label}
      value={text}
      onChangeText={onChangeText}
      onFocus={onFocus}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={1.1}
      style={[styles.cell, { width }, isWinning && styles.winning, isActive && styles.active]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    height: 46,
    padding: 0,
    borderRadius: RADII.chip,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceMuted,
    color: colors.textMuted,
    fontFamily: FONTS.figure,
    fontSize: 26,
    textAlign: 'center',
  },
  winning: { backgroundColor: colors.linkTint, color: colors.link },
  active: { borderColor: colors.link, backgroundColor: colors.surface, color: colors.text },
}));
