import type { NotificationCategory } from '../notifications/definition';

export type DistanceUnit = 'km' | 'mi';

/** Stored at `users/{id}/private/settings`. The owner writes only the fields that they change. */
export interface UserSettings {
  homeArea: string;
  homeLat: number | null;
  homeLng: number | null;
  distanceUnit: DistanceUnit;
  mutedCategories: NotificationCategory[];
  isEmailEnabled: boolean;
  hasCoachConsent: boolean;
}

export const DEFAULT_SETTINGS: UserSettings = {
  homeArea: '',
  homeLat: null,
  homeLng: null,
  distanceUnit: 'km',
  mutedCategories: [],
  isEmailEnabled: true,
  hasCoachConsent: false,
};

/** Rounds a home coordinate to two decimals (about 1 km), so that no exact address is stored. */
export function roundHomeCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}
