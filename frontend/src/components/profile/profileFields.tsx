import {
  canChangeLevel,
  type DistanceUnit,
  formatCount,
  formatRating,
  nameSchema,
  profileSchema,
  type Sport,
  SPORT_NAMES,
  type User,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { HomeCoordinates, PhotoChoice, ProfileValues } from '../../hooks/profile';
import { AppText } from '../AppText';
import { SportIcon } from '../artwork/SportIcon';
import { FieldError } from '../FieldError';
import { FormTextField } from '../FormTextField';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { HomeCoordinatesField } from './HomeCoordinatesField';
import { PhotoField } from './PhotoField';
import { SportGrid } from './SportGrid';
import { DEFAULT_LEVEL, LevelCard } from '../ratings/LevelCard';

export const profileFormSchema = profileSchema.extend({
  photo: z.custom<PhotoChoice>(),
  homeArea: nameSchema,
  homeCoordinates: z.custom<HomeCoordinates>(),
  distanceUnit: z.custom<DistanceUnit>(),
});

export interface ProfileFieldsProps {
  control: Control<ProfileValues>;
  /** The ratings that the player already holds; none during Onboarding. */
  ratings?: User['ratings'];
}

export function NameFields({ control }: ProfileFieldsProps): ReactElement {
  const name = useWatch({ control, name: 'name' });
  const {
    field: { value, onChange },
  } = useController({ control, name: 'photo' });

  return (
    <>
      <PhotoField name={name} value={value} onChange={onChange} />
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
    </>
  );
}

export function SportFields({ control, ratings = {} }: ProfileFieldsProps): ReactElement {
  const {
    field: { value: sportLevels, onChange },
    fieldState,
  } = useController({ control, name: 'sportLevels' });
  const selectedSports = sportLevels.map(({ sport }) => sport);

  function toggleSport(sport: Sport): void {
    if (selectedSports.includes(sport))
      onChange(sportLevels.filter((sportLevel) => sportLevel.sport !== sport));
    else onChange([...sportLevels, { sport, level: ratings[sport]?.rating ?? DEFAULT_LEVEL }]);
  }

  return (
    <>
      <SportGrid selectedSports={selectedSports} onToggle={toggleSport} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

export function LevelFields({ control, ratings = {} }: ProfileFieldsProps): ReactElement[] {
  const {
    field: { value: sportLevels, onChange },
  } = useController({ control, name: 'sportLevels' });

  function changeLevel(sport: Sport, level: number): void {
    onChange(sportLevels.map((sportLevel) => (sportLevel.sport === sport ? { sport, level } : sportLevel)));
  }

  return sportLevels.map(({ sport, level }) =>
    canChangeLevel(ratings[sport]) ? (
      <LevelCard
        key={sport}
        sport={sport}
        level={level}
        onChange={(newLevel) => changeLevel(sport, newLevel)}
      />
    ) : (
      <ListCard key={sport}>
        <ListRow
          leading={<SportIcon sport={sport} size={44} />}
          title={SPORT_NAMES[sport]}
          subtitle={`Set by your results: ${formatCount(ratings[sport]?.matchesCounted ?? 0, 'match', 'matches')}`}
          trailing={<AppText variant="figure">{formatRating(level)}</AppText>}
        />
      </ListCard>
    ),
  );
}

export function HomeAreaFields({ control }: ProfileFieldsProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'homeCoordinates' });

  return (
    <>
      <FormTextField
        control={control}
        name="homeArea"
        label="Home area"
        icon="location-outline"
        placeholder="Town or neighbourhood"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <HomeCoordinatesField value={value} onChange={onChange} />
    </>
  );
}
