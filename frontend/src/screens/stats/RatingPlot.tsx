import { DAY_MS, type Instant } from '@crosscourt/domain';
import { format } from 'date-fns/format';
import { Fragment, type ReactElement } from 'react';
import Svg, { Line, Text as SvgText, type TextAnchor } from 'react-native-svg';

import { PLOT, type RatingChartLayout } from './ratingChartLayout';
import { AreaSeries } from '../../components/charts/AreaSeries';
import { selectLabelIndexes } from '../../components/charts/chartGeometry';
import { useTheme } from '../../context/ThemeContext';
import { TEXT_STYLES } from '../../theme/typography';

const WIDTH_PER_DATE_LABEL = 75;
const MAX_DAY_LABEL_SPAN_MS = 365 * DAY_MS;

function getLabelAnchor(index: number, pointCount: number): TextAnchor {
  if (index === 0) return 'start';
  return index === pointCount - 1 ? 'end' : 'middle';
}

function buildDateLabels(times: Instant[], width: number): { index: number; text: string }[] {
  const spanMs = (times.at(-1) ?? 0) - (times[0] ?? 0);
  const pattern = spanMs > MAX_DAY_LABEL_SPAN_MS ? 'MMM ’yy' : 'd MMM';
  // With few points, rounding to a point would put two labels side by side.
  const labelCount = Math.min(Math.floor(width / WIDTH_PER_DATE_LABEL), Math.ceil(times.length / 2));

  return selectLabelIndexes(times.length, Math.max(2, labelCount))
    .map((index) => ({ index, text: format(times[index] ?? 0, pattern) }))
    .filter(({ text }, index, labels) => text !== labels[index + 1]?.text);
}

/** The axes and the line of the rating chart. */
export function RatingPlot({ layout }: { layout: RatingChartLayout }): ReactElement {
  const { width, ticks, points } = layout;
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES.footnote;
  const labelProps = { fontFamily, fontSize, fill: colors.textMuted };
  const dateLabels = buildDateLabels(
    points.map(({ time }) => time),
    width,
  );

  return (
    <Svg width="100%" height={PLOT.height}>
      {ticks.map(({ rating, y }) => (
        <Fragment key={rating}>
          <Line x1={PLOT.left} x2={width} y1={y} y2={y} stroke={colors.border} />
          <SvgText x={0} y={y + 4} {...labelProps}>
            {rating.toFixed(1)}
          </SvgText>
        </Fragment>
      ))}
      <AreaSeries points={points} baselineY={PLOT.bottom} color={colors.link} />
      {dateLabels.map(({ index, text }) => (
        <SvgText
          key={index}
          x={points[index]?.x}
          y={PLOT.height - 4}
          textAnchor={getLabelAnchor(index, points.length)}
          {...labelProps}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}
