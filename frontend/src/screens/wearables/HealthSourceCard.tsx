import type { ReactElement } from 'react';

import { ConnectionControls } from './ConnectionControls';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Tag } from '../../components/Tag';
import type { HealthConnection } from '../../device/health/connectionStorage';
import type { HealthAvailability, HealthSource } from '../../device/health/types';
import { useHealthAvailability, useHealthConnection } from '../../hooks/health/healthQueries';
import type { Tone } from '../../theme/colors';
import { showErrorToast } from '../../utils/feedback';

function getStatus(
  availability: HealthAvailability,
  { isConnected, problem }: HealthConnection,
): { label: string; tone: Tone } {
  if (availability !== 'available') return { label: 'Unavailable', tone: 'neutral' };
  if (problem === 'denied') return { label: 'No access', tone: 'warning' };
  return isConnected ? { label: 'Connected', tone: 'success' } : { label: 'Not connected', tone: 'link' };
}

export function HealthSourceCard({ source }: { source: HealthSource }): ReactElement {
  const availability = useHealthAvailability(source);
  const connection = useHealthConnection(source);

  if (!availability || !connection) {
    return (
      <Skeleton>
        <SkeletonBlock height={190} />
      </Skeleton>
    );
  }

  const status = getStatus(availability, connection);
  return (
    <Card>
      <Row>
        <IconSquare icon="watch-outline" tone={status.tone} size={44} />
        <Row accessible isFlexible justify="space-between" canWrap style={{ rowGap: 2 }}>
          <AppText variant="button">{source.name}</AppText>
          <Tag {...status} />
        </Row>
      </Row>
      {availability === 'available' && <ConnectionControls source={source} connection={connection} />}
      {availability === 'unavailable' && (
        <AppText color="textMuted">{`${source.name} isn’t available on this phone. You can still log activities and follow your stats.`}</AppText>
      )}
      {availability === 'install_required' && (
        <>
          <AppText color="textMuted">{`Install or update ${source.name}, then come back here to connect it.`}</AppText>
          <Button
            label={`Get ${source.name}`}
            icon="download-outline"
            onPress={() => source.openSettings().catch(showErrorToast)}
          />
        </>
      )}
    </Card>
  );
}
