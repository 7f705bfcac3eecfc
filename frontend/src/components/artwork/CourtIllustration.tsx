import type { Sport } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { SPORT_COLORS } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { Icon } from '../Icon';

/** A court in perspective, with a ball in flight or `icon` above the net. */
export function CourtIllustration({ sport, icon }: { sport: Sport; icon?: IconName }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={200} height={184} viewBox="0 0 200 184">
        <Circle cx={100} cy={92} r={92} fill={colors.linkTint} />
        <Path
          d="M54 66H146L190 148H10Z"
          fill={SPORT_COLORS[sport]}
          stroke={SPORT_COLORS[sport]}
          strokeWidth={12}
          strokeLinejoin="round"
        />
        <Path
          d="M58 70H142L180 144H20ZM34 116H166M100 70V84M100 116V144"
          fill="none"
          stroke={colors.onFill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d="M30 82H170V100H30Z" fill={colors.onAccent} fillOpacity={0.35} />
        <Path
          d="M30 104V82H170V104"
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M62 132C72 60 96 22 134 34"
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="2 7"
        />
        <Circle
          cx={144}
          cy={37}
          r={icon ? 24 : 10}
          fill={colors.accent}
          stroke={colors.onAccent}
          strokeWidth={2}
        />
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={24} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    left: 120,
    top: 13,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
