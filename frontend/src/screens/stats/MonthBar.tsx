import type { MonthlyRecord } from '@crosscourt/domain';
import { format } from 'date-fns/format';
import { type ReactElement, useId } from 'react';
import Svg, { ClipPath, Defs, G, Rect, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../theme/typography';

const BASELINE_Y = 96;
const MAX_BAR_HEIGHT = 76;
const EMPTY_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 44;
const LABEL_HEIGHT = 16;
const MIN_WIDTH_FOR_MONTH_NAME = 30;

interface MonthBarProps {
  record: MonthlyRecord;
  /** The match count that fills the chart's height. */
  maxMatchCount: number;
  width: number;
  hasYearLabel: boolean;
}

/** One month's wins below its losses, with the total above and the month's name beneath. */
export function MonthBar({
  record: { monthStart, wins, losses },
  maxMatchCount,
  width,
  hasYearLabel,
}: MonthBarProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();

  const matchCount = wins + losses;
  const heightPerMatch = MAX_BAR_HEIGHT / maxMatchCount;
  const barHeight = Math.max(EMPTY_BAR_HEIGHT, matchCount * heightPerMatch);
  const barWidth = Math.min(MAX_BAR_WIDTH, width * 0.68);
  const bar = { x: (width - barWidth) / 2, y: BASELINE_Y - barHeight, width: barWidth, height: barHeight };
  const monthName = format(monthStart, width < MIN_WIDTH_FOR_MONTH_NAME ? 'MMMMM' : 'MMM');
  const labels = hasYearLabel ? [monthName, format(monthStart, '’yy')] : [monthName];

  return (
    <Svg width={width} height={BASELINE_Y + labels.length * LABEL_HEIGHT + 4}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...bar} rx={Math.min(8, barWidth / 3, barHeight / 2)} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect {...bar} fill={matchCount === 0 ? colors.surfaceMuted : colors.borderStrong} />
        <Rect
          {...bar}
          y={BASELINE_Y - wins * heightPerMatch}
          height={wins * heightPerMatch}
          fill={colors.primary}
        />
      </G>
      {matchCount > 0 && (
        <SvgText
          x={width / 2}
          y={bar.y - 6}
          textAnchor="middle"
          fontFamily={FONTS.semiBold}
          fontSize={12}
          fill={colors.text}
        >
          {matchCount}
        </SvgText>
      )}
      {labels.map((label, index) => (
        <SvgText
          key={label}
          x={width / 2}
          y={BASELINE_Y + (index + 1) * LABEL_HEIGHT}
          textAnchor="middle"
          fontFamily={FONTS.regular}
          fontSize={11}
          fill={colors.textMuted}
        >
          {label}
        </SvgText>
      ))}
    </Svg>
  );
}
