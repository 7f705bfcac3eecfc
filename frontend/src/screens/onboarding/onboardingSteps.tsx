import { nameSchema, profileSchema, type Sport } from '@crosscourt/domain';
import type { ComponentType, ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { HomeCoordinatesField } from '../../components/profile/HomeCoordinatesField';
import { formatPhotoDataUrl, PhotoField } from '../../components/profile/PhotoField';
import { SportGrid } from '../../components/profile/SportGrid';
import { DEFAULT_LEVEL, LevelCard } from '../../components/ratings/LevelCard';
import type { HomeCoordinates, NewProfile } from '../../hooks/profile';

export const onboardingSchema = profileSchema.extend({
  jpegBase64: z.string().nullable(),
  homeArea: nameSchema,
  homeCoordinates: z.custom<HomeCoordinates>(),
});

interface StepProps {
  control: Control<NewProfile>;
  onContinue: () => void;
}

function NameStep({ control, onContinue }: StepProps): ReactElement {
  const name = useWatch({ control, name: 'name' });
  const {
    field: { value: jpegBase64, onChange },
  } = useController({ control, name: 'jpegBase64' });

  return (
    <>
      <PhotoField name={name} photoUrl={formatPhotoDataUrl(jpegBase64)} onChange={onChange} />
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={onContinue}
      />
    </>
  );
}

function SportsStep({ control }: StepProps): ReactElement {
  const {
    field: { value: sportLevels, onChange },
    fieldState,
  } = useController({ control, name: 'sportLevels' });
  const selectedSports = sportLevels.map(({ sport }) => sport);

  function toggleSport(sport: Sport): void {
    const otherLevels = sportLevels.filter((sportLevel) => sportLevel.sport !== sport);
    onChange(
      selectedSports.includes(sport) ? otherLevels : [...otherLevels, { sport, level: DEFAULT_LEVEL }],
    );
  }

  return (
    <>
      <SportGrid selectedSports={selectedSports} onToggle={toggleSport} />
      {selectedSports.length === 0 && <FieldError message={fieldState.error?.message} />}
    </>
  );
}

function LevelsStep({ control }: StepProps): ReactElement[] {
  const {
    field: { value: sportLevels, onChange },
  } = useController({ control, name: 'sportLevels' });

  function changeLevel(sport: Sport, level: number): void {
    onChange(sportLevels.map((sportLevel) => (sportLevel.sport === sport ? { sport, level } : sportLevel)));
  }

  return sportLevels.map(({ sport, level }) => (
    <LevelCard
      key={sport}
      sport={sport}
      level={level}
      onChange={(newLevel) => changeLevel(sport, newLevel)}
    />
  ));
}

function HomeAreaStep({ control }: StepProps): ReactElement {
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

interface OnboardingStep {
  title: string;
  message: string;
  /** Must be valid before the next step. */
  field: keyof NewProfile;
  Fields: ComponentType<StepProps>;
}

export const ONBOARDING_STEPS: [OnboardingStep, ...OnboardingStep[]] = [
  {
    title: 'What’s your name?',
    message: 'Other players see it on ladders, matches and messages.',
    field: 'name',
    Fields: NameStep,
  },
  {
    title: 'What do you play?',
    message: 'Choose as many as you like. Each sport has its own rating.',
    field: 'sportLevels',
    Fields: SportsStep,
  },
  {
    title: 'How well do you play?',
    message: 'A best guess is fine. Your rating settles over your first ten matches.',
    field: 'sportLevels',
    Fields: LevelsStep,
  },
  {
    title: 'Where do you play?',
    message: 'We use it to find games near you. Nobody else sees it, and you can skip it.',
    field: 'homeArea',
    Fields: HomeAreaStep,
  },
];
