import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a `Row`. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
