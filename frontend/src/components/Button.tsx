import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { useTheme } from '../context/ThemeContext';
import { type ColorName, TONES } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { RADII } from '../theme/layout';

const VARIANTS = {
  primary: { foreground: 'onFill', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  tinted: TONES.link,
  danger: { foreground: 'onFill', background: 'dangerFill' },
  dangerTinted: TONES.danger,
  accent: TONES.accent,
  onFill: TONES.onFill,
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For a button inside a row or card. */
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  isFlexible,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = isDisabled ? TONES.neutral : VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isSmall ? 3 : 0}
      onPress={() => onPress()}
      style={[
        isSmall ? styles.small : styles.regular,
        isFlexible && styles.flexible,
        { backgroundColor: colors[background] },
      ]}
    >
      <Row gap={isSmall ? 6 : 8} justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} size={isSmall ? 16 : 20} color={foreground} />}
        <AppText
          variant={isSmall ? 'buttonSmall' : 'button'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  regular: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  small: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.chip,
  },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
