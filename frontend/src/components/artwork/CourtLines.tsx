import type { Sport } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

/** Each court to scale, 240 units long and centred on the origin. */
const COURT_PATHS: Record<Sport, string> = {
  tennis: 'M-55 -120H55V120H-55ZM-41.5 -120V120M41.5 -120V120M-41.5 -65H41.5M-41.5 65H41.5M0 -65V65M-64 0H64',
  padel: 'M-60 -120H60V120H-60ZM-60 -83H60M-60 83H60M0 -86V86M-66 0H66',
  pickleball: 'M-55 -120H55V120H-55ZM-55 -38H55M-55 38H55M0 -120V-38M0 38V120M-62 0H62',
  beach_tennis: 'M-60 -120H60V120H-60ZM-72 0H72',
};

interface CourtLinesProps {
  sport: Sport;
  size: number;
  /** Positions the square drawing within a parent that hides its overflow. */
  style: StyleProp<ViewStyle>;
}

/** The sport's court, drawn faintly and at an angle behind content on a fill. */
export function CourtLines({ sport, size, style }: CourtLinesProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[{ position: 'absolute', pointerEvents: 'none' }, style]}>
      <Svg width={size} height={size} viewBox="-135 -135 270 270">
        <Path
          d={COURT_PATHS[sport]}
          transform="rotate(32)"
          fill={colors.onFill}
          fillOpacity={0.03}
          stroke={colors.onFill}
          strokeOpacity={0.18}
          strokeWidth={1.6}
        />
      </Svg>
    </View>
  );
}
