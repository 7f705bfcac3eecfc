import type { Sport } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { SPORT_COLORS } from '../../theme/colors';
import { Column } from '../Layout';

const RACKET_ROTATION = 'rotate(40 16 16)';

const GLYPHS: Record<Sport, ReactElement> = {
  tennis: (
    <>
      <G transform={RACKET_ROTATION}>
        <Ellipse cx={16} cy={9.5} rx={6.5} ry={8.5} />
        <Path d="M13.8 2V17M18.2 2V17M10.3 5.8H21.7M9.6 9.5H22.4M10.3 13.2H21.7" strokeWidth={0.8} />
        <Path d="M12.6 17L16 23.5L19.4 17" />
        <Path d="M16 24V31" strokeWidth={3} />
      </G>
      <Circle cx={25} cy={26} r={2.8} fill="currentColor" stroke="none" />
    </>
  ),
  padel: (
    <G transform={RACKET_ROTATION}>
      <Path d="M16 23.5C12 19.5 7.5 16.5 7.5 10.5A8.5 8.5 0 0 1 24.5 10.5C24.5 16.5 20 19.5 16 23.5ZM11 18.2H21" />
      <Path
        d="M14 6.8h.01M18 6.8h.01M12 10.3h.01M16 10.3h.01M20 10.3h.01M14 13.8h.01M18 13.8h.01"
        strokeWidth={1.9}
      />
      <Path d="M16 24V30" strokeWidth={3} />
    </G>
  ),
  pickleball: (
    <>
      <G transform={RACKET_ROTATION}>
        <Rect x={8} y={3} width={13} height={17} rx={5} fill="currentColor" />
        <Path d="M14.5 21V29" strokeWidth={3.4} />
      </G>
      <Circle cx={25} cy={26} r={4} strokeWidth={1.4} />
      <Path d="M25 24.3h.01M23.5 26.9h.01M26.5 26.9h.01" strokeWidth={1.4} />
    </>
  ),
  beach_tennis: (
    <>
      <G transform={RACKET_ROTATION}>
        <Ellipse cx={14} cy={10.5} rx={6.8} ry={8.8} />
        <Path d="M12 7.5h.01M16 7.5h.01M12 12.5h.01M16 12.5h.01" strokeWidth={1.9} />
        <Path d="M14 20V28" strokeWidth={3} />
      </G>
      <Path d="M14 27q2-2.6 4 0t4 0t4 0t4 0" strokeWidth={1.6} />
    </>
  ),
};

/** The sport's racket on a square of its colour. */
export function SportIcon({ sport, size = 40 }: { sport: Sport; size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: SPORT_COLORS[sport] }}
    >
      <Svg width={size * 0.66} height={size * 0.66} viewBox="0 0 32 32" color={colors.onFill}>
        <G fill="none" stroke="currentColor" strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round">
          {GLYPHS[sport]}
        </G>
      </Svg>
    </Column>
  );
}
