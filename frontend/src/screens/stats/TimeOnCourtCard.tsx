import { ACTIVITY_TYPE_NAMES, ACTIVITY_TYPES, type ActivityType, calculateSum } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { ChartCard } from '../../components/charts/ChartCard';
import { Column, Row } from '../../components/Layout';
import { useTheme } from '../../context/ThemeContext';
import { formatDuration } from '../../utils/formatDates';

const BAR_HEIGHT = 8;

export function TimeOnCourtCard({
  minutesByType,
}: {
  minutesByType: Record<ActivityType, number>;
}): ReactElement | null {
  const { colors } = useTheme();
  const totalMinutes = calculateSum(Object.values(minutesByType));
  if (totalMinutes === 0) return null;

  return (
    <ChartCard
      title="Time on court"
      detail={<AppText variant="captionStrong">{formatDuration(totalMinutes)}</AppText>}
    >
      {ACTIVITY_TYPES.filter((type) => minutesByType[type] > 0).map((type) => (
        <Column key={type} accessible gap={5}>
          <Row justify="space-between">
            <AppText variant="captionStrong">{ACTIVITY_TYPE_NAMES[type]}</AppText>
            <AppText variant="caption" color="textMuted">
              {formatDuration(minutesByType[type])}
            </AppText>
          </Row>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surfaceMuted} />
            <Rect
              width={`${Math.ceil((100 * minutesByType[type]) / totalMinutes)}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={colors.link}
            />
          </Svg>
        </Column>
      ))}
    </ChartCard>
  );
}
