import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { type HomeCoordinates, useLocateHome } from '../../hooks/profile';
import { useIsCompact } from '../../hooks/useIsCompact';
import { showErrorToast } from '../../utils/feedback';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

export const NO_HOME_COORDINATES: HomeCoordinates = { homeLat: null, homeLng: null };

interface HomeCoordinatesFieldProps {
  value: HomeCoordinates;
  onChange: (coordinates: HomeCoordinates) => void;
}

export function HomeCoordinatesField({ value, onChange }: HomeCoordinatesFieldProps): ReactElement {
  const { mutate: locateHome, data: result, isPending } = useLocateHome(onChange);
  const isCompact = useIsCompact();
  const hasCoordinates = value.homeLat !== null;
  const icon = hasCoordinates ? 'checkmark' : 'navigate-outline';

  return (
    <>
      <ListCard>
        <ListRow
          icon={isCompact ? undefined : icon}
          tone={hasCoordinates ? 'success' : 'link'}
          title={hasCoordinates ? 'Home position set' : 'Near home now?'}
          subtitle="Kept to about 1 km, and only you can see it."
          control={
            hasCoordinates ? (
              <Button
                isSmall
                label="Remove"
                variant="secondary"
                onPress={() => onChange(NO_HOME_COORDINATES)}
              />
            ) : (
              <Button isSmall label="Locate me" variant="tinted" isBusy={isPending} onPress={locateHome} />
            )
          }
        />
      </ListCard>
      {result?.status === 'unavailable' && (
        <Notice tone="warning" message="We couldn’t find your position. You can carry on without it." />
      )}
      {result?.status === 'denied' && (
        <Notice
          tone="warning"
          message="Location is off for Crosscourt. Open play will list sessions by date, without distances."
        >
          {!result.canAskAgain && (
            <Button isSmall label="Open settings" onPress={() => void openSettings().catch(showErrorToast)} />
          )}
        </Notice>
      )}
    </>
  );
}
