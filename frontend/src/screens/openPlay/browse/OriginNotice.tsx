import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import type { DistanceOrigin } from '../../../hooks/openPlayOrigin';
import { showErrorToast } from '../../../utils/feedback';

/** Says why the device position is not used, and what is used instead. */
export function OriginNotice({ origin }: { origin: DistanceOrigin }): ReactElement | null {
  const { position, coordinates, isLocating, refreshPosition } = origin;
  if (position === undefined || position.status === 'available') return null;

  const cause = position.status === 'denied' ? 'Location is off' : 'We couldn’t find your position';
  const actions = (
    <Row gap={28}>
      {position.status === 'denied' && !position.canAskAgain && (
        <TextButton label="Open settings" onPress={() => void openSettings().catch(showErrorToast)} />
      )}
      <TextButton label="Use my location" isDisabled={isLocating} onPress={refreshPosition} />
    </Row>
  );

  if (coordinates) {
    return (
      <Column gap={4}>
        <AppText
          variant="caption"
          color="textMuted"
        >{`${cause}, so distances are from your home area.`}</AppText>
        {actions}
      </Column>
    );
  }
  return (
    <Notice
      icon="navigate-outline"
      title={cause}
      message="You have no home position either, so sessions everywhere are listed by date, without distances."
    >
      {actions}
    </Notice>
  );
}
