import type { ComponentType } from 'react';

import {
  HomeAreaFields,
  LevelFields,
  NameFields,
  type ProfileFieldsProps,
  SportFields,
} from '../../components/profile/profileFields';
import type { ProfileValues } from '../../hooks/profile';

interface OnboardingStep {
  title: string;
  message: string;
  /** Must be valid before the next step. */
  field: keyof ProfileValues;
  Fields: ComponentType<ProfileFieldsProps>;
}

export const ONBOARDING_STEPS: [OnboardingStep, ...OnboardingStep[]] = [
  {
    title: 'What’s your name?',
    message: 'Other players see it on ladders, matches and messages.',
    field: 'name',
    Fields: NameFields,
  },
  {
    title: 'What do you play?',
    message: 'Choose as many as you like. Each sport has its own rating.',
    field: 'sportLevels',
    Fields: SportFields,
  },
  {
    title: 'How well do you play?',
    message: 'A best guess is fine. Your rating settles over your first ten matches.',
    field: 'sportLevels',
    Fields: LevelFields,
  },
  {
    title: 'Where do you play?',
    message: 'We use it to find games near you. Nobody else sees it, and you can skip it.',
    field: 'homeArea',
    Fields: HomeAreaFields,
  },
];
