import type { HealthWindow, HeartRateMetrics } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { formatTime } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { AreaSeries } from '../charts/AreaSeries';
import { createLinearScale } from '../charts/chartGeometry';
import { useMeasuredWidth } from '../charts/useMeasuredWidth';
import { Column, Row } from '../Layout';

const HEIGHT = 84;
const VERTICAL_PADDING = 6;

interface HeartRateChartProps {
  heartRate: HeartRateMetrics;
  window: HealthWindow;
}

export function HeartRateChart({
  heartRate: { points, average, peak },
  window,
}: HeartRateChartProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();

  const values = points.map(({ value }) => value);
  const scaleX = createLinearScale([window.start, window.end], [0, width]);
  const scaleY = createLinearScale(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - VERTICAL_PADDING, VERTICAL_PADDING],
  );
  const chartPoints = points.map(({ start, end, value }) => ({
    x: scaleX((start + end) / 2),
    y: scaleY(value),
  }));

  return (
    <Column
      accessible
      role="img"
      aria-label={`Heart rate chart. Average ${average}, peak ${peak} beats per minute.`}
      gap={2}
      onLayout={onLayout}
    >
      <Svg width="100%" height={HEIGHT}>
        {width > 0 && <AreaSeries points={chartPoints} baselineY={HEIGHT} color={colors.danger} />}
      </Svg>
      <Row justify="space-between">
        {[window.start, window.end].map((instant) => (
          <AppText key={instant} variant="footnote" color="textMuted">
            {formatTime(instant)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}
