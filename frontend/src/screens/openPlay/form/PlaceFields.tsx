import { type Coordinates, getSessionCoordinates, type OpenSession } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { SessionFormValues } from './formValues';
import { AppText } from '../../../components/AppText';
import { Chip, ChipRow } from '../../../components/Chip';
import { FormTextField } from '../../../components/FormTextField';
import { useServices } from '../../../context/ServicesContext';
import { useLatestSessionPerPlace } from '../../../hooks/openPlay';
import { MapCard, VENUE_MAP_RADIUS_KM, WORLD_MAP_AREA } from '../MapCard';

function getPinHint(hasMap: boolean, hasCoordinates: boolean): string {
  if (hasMap) {
    return hasCoordinates
      ? 'Tap the map to move the pin to the courts. Other players can see it.'
      : 'Tap the map to place a pin, so that players nearby can find the session.';
  }
  return hasCoordinates
    ? 'A new place is listed near you, to about 1 km. A place you’ve used keeps its position.'
    : 'Without your location, this session won’t appear in searches by distance. You can still invite players and share it.';
}

interface PlaceFieldsProps {
  form: UseFormReturn<SessionFormValues>;
  defaultCoordinates: Coordinates | null;
}

export function PlaceFields({
  form: { control, setValue },
  defaultCoordinates,
}: PlaceFieldsProps): ReactElement {
  const hasMap = useServices().SessionMap !== null;
  const previousSessions = useLatestSessionPerPlace();
  const { sport, place, coordinates: chosenCoordinates } = useWatch({ control, name: 'details' });

  // Kept apart from the pin, so that moving the pin does not reset the creator's pan and zoom.
  const [chosenCenter, setChosenCenter] = useState(chosenCoordinates);
  const center = chosenCenter ?? defaultCoordinates;
  const coordinates = chosenCoordinates ?? defaultCoordinates;

  function movePin(newCoordinates: Coordinates | null): void {
    setValue('details.coordinates', newCoordinates, { shouldDirty: true });
  }

  function reusePlace(session: OpenSession): void {
    setValue('details.place', session.place, { shouldDirty: true, shouldValidate: true });
    movePin(getSessionCoordinates(session));
    setChosenCenter(getSessionCoordinates(session));
  }

  return (
    <>
      <FormTextField
        control={control}
        name="details.place"
        label="Place"
        icon="location-outline"
        placeholder="Club, park or court"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {previousSessions.length > 0 && (
        <ChipRow>
          {previousSessions.map((session) => (
            <Chip
              key={session.id}
              label={session.place}
              accessibilityLabel={`Use ${session.place}`}
              isSelected={session.place === place}
              onPress={() => reusePlace(session)}
            />
          ))}
        </ChipRow>
      )}
      <MapCard
        height={170}
        area={center ? { center, radiusKm: VENUE_MAP_RADIUS_KM } : WORLD_MAP_AREA}
        pins={
          coordinates ? [{ id: 'place', coordinates, sport, label: 'Session pin', isSelected: false }] : []
        }
        onMapPress={movePin}
      />
      <AppText variant="caption" color="textMuted">
        {getPinHint(hasMap, coordinates !== null)}
      </AppText>
    </>
  );
}
