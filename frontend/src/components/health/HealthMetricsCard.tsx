import { convertToKm, type HealthMetrics, type HealthWindow } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { HeartRateChart } from './HeartRateChart';
import { useSettings } from '../../hooks/users';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { ChartCard } from '../charts/ChartCard';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';

const METERS_PER_KM = 1000;

function HealthFigure({ value, unit }: { value: string; unit: string }): ReactElement {
  return (
    <Column accessible aria-label={`${value} ${unit}`} gap={0} style={{ flexGrow: 1 }}>
      <AppText variant="figure">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {unit}
      </AppText>
    </Column>
  );
}

interface HealthMetricsCardProps {
  metrics: HealthMetrics;
  window: HealthWindow;
}

export function HealthMetricsCard({ metrics, window }: HealthMetricsCardProps): ReactElement {
  const { heartRate, calories, steps, distanceMeters } = metrics;
  const { distanceUnit } = useSettings();
  const metersPerUnit = convertToKm(1, distanceUnit) * METERS_PER_KM;

  return (
    <ChartCard
      title={heartRate ? 'Heart rate' : 'Effort'}
      detail={
        heartRate && (
          <AppText variant="caption" color="textMuted">
            {joinDetails(heartRate.sourceName, `peak ${heartRate.peak}`)}
          </AppText>
        )
      }
    >
      {heartRate && <HeartRateChart heartRate={heartRate} window={window} />}
      <Row canWrap>
        {heartRate && <HealthFigure value={String(heartRate.average)} unit="avg bpm" />}
        {calories !== null && <HealthFigure value={calories.toLocaleString('en')} unit="kcal" />}
        {steps !== null && <HealthFigure value={steps.toLocaleString('en')} unit="steps" />}
        {distanceMeters !== null && (
          <HealthFigure value={(distanceMeters / metersPerUnit).toFixed(1)} unit={distanceUnit} />
        )}
      </Row>
      <Row gap={5}>
        <Icon name="lock-closed" size={11} color="textMuted" />
        <AppText variant="footnote" color="textMuted">
          Only you can see this
        </AppText>
      </Row>
    </ChartCard>
  );
}
