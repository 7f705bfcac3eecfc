import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors.onAccent} />
      <Path d="M18 18L25 25M39 39L46 46" stroke={colors.onFill} strokeWidth={7} strokeLinecap="round" />
      <Path d="M18 46L35 29" stroke={colors.accent} strokeWidth={7} strokeLinecap="round" />
      <Circle cx={45} cy={19} r={6.5} fill={colors.accent} />
    </Svg>
  );
}
