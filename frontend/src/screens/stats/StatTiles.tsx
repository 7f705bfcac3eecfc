import { calculateWinPercentage, formatWinLossRecord, type SportStats } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { joinDetails } from '../../utils/joinDetails';

const TILE_GAP = 8;

interface StatTileProps {
  icon: IconName;
  color: ColorName;
  value: string;
  label: string;
  accessibilityLabel: string;
}

function StatTile({ icon, color, value, label, accessibilityLabel }: StatTileProps): ReactElement {
  return (
    <Card accessibilityLabel={accessibilityLabel} style={styles.tile}>
      <Row gap={6} canWrap>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="figure">{value}</AppText>
      </Row>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

/** "2" or "14.5". */
function formatHours(minutes: number): string {
  return (minutes / 60).toLocaleString('en', { maximumFractionDigits: 1 });
}

export function PlayTiles({ stats: { record, minutesByType } }: { stats: SportStats }): ReactElement {
  const isCompact = useIsCompact();
  const winPercentage = calculateWinPercentage(record);
  const matchCount = (record.wins + record.losses).toLocaleString('en');
  const practiceHours = formatHours(minutesByType.practice);

  return (
    <Row gap={TILE_GAP} align="stretch">
      <StatTile
        icon="trophy-outline"
        color="success"
        value={winPercentage === null ? '–' : `${winPercentage}%`}
        label={joinDetails('Win rate', winPercentage !== null && formatWinLossRecord(record))}
        accessibilityLabel={
          winPercentage === null
            ? 'Win rate: no matches'
            : `Win rate: ${winPercentage}%, won ${record.wins}, lost ${record.losses}`
        }
      />
      <StatTile
        icon="time-outline"
        color="link"
        value={practiceHours}
        label="Practice (h)"
        accessibilityLabel={`Practice hours: ${practiceHours}`}
      />
      {!isCompact && (
        <StatTile
          icon="tennisball-outline"
          color="warning"
          value={matchCount}
          label="Matches"
          accessibilityLabel={`Matches: ${matchCount}`}
        />
      )}
    </Row>
  );
}

export function HealthTiles({
  stats: { averageHeartRate, averageCalories },
}: {
  stats: SportStats;
}): ReactElement | null {
  if (averageHeartRate === null && averageCalories === null) return null;

  return (
    <Row gap={TILE_GAP} align="stretch">
      {averageHeartRate !== null && (
        <StatTile
          icon="heart-outline"
          color="danger"
          value={String(averageHeartRate)}
          label="Avg heart rate"
          accessibilityLabel={`Average heart rate: ${averageHeartRate} beats per minute`}
        />
      )}
      {averageCalories !== null && (
        <StatTile
          icon="flame-outline"
          color="warning"
          value={averageCalories.toLocaleString('en')}
          label="Avg calories"
          accessibilityLabel={`Average calories: ${averageCalories} per activity`}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 0, paddingHorizontal: 12, paddingVertical: 10 },
});
