import { type CommandRequest, roundHomeCoordinate, type UserSettings } from '@crosscourt/domain';
import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { type Mutation, useOnlineMutation } from './useOnlineMutation';
import { runCommand } from '../api/commands';
import { updateSettings } from '../api/users';
import { useUserId } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import type { PositionResult } from '../device/types';
import { showToast } from '../utils/feedback';

export type HomeCoordinates = Pick<UserSettings, 'homeLat' | 'homeLng'>;

export interface NewProfile extends CommandRequest<'saveProfile'> {
  jpegBase64: string | null;
  homeArea: string;
  homeCoordinates: HomeCoordinates;
}

export function useCreateProfile(): Mutation<NewProfile> {
  const { firebase } = useServices();
  const userId = useUserId();

  return useOnlineMutation(async ({ name, sportLevels, jpegBase64, homeArea, homeCoordinates }) => {
    const distanceUnit = getLocales()[0].measurementSystem === 'us' ? 'mi' : 'km';

    // The settings go first, because the app leaves Onboarding as soon as the profile exists.
    await updateSettings(firebase, userId, { homeArea, ...homeCoordinates, distanceUnit });
    await runCommand(firebase, 'saveProfile', { name, sportLevels });
    if (jpegBase64 === null) return;

    await runCommand(firebase, 'setPhoto', { jpegBase64 }).catch(() =>
      showToast('error', 'Your photo didn’t upload. Add it again in Settings.'),
    );
  });
}

export function usePickPhoto(onPicked: (jpegBase64: string) => void): Mutation<void, string | null> {
  const { photoPicker } = useServices();

  return useMutation({
    mutationFn: () => photoPicker.pickPhoto(),
    onSuccess(jpegBase64) {
      if (jpegBase64 !== null) onPicked(jpegBase64);
    },
    onError: () => showToast('error', 'That photo couldn’t be opened. Try another one.'),
  });
}

export function useLocateHome(
  onLocated: (coordinates: HomeCoordinates) => void,
): Mutation<void, PositionResult> {
  const { location } = useServices();

  return useMutation({
    mutationFn: () => location.getPosition(),
    onSuccess(result) {
      if (result.status !== 'available') return;
      onLocated({
        homeLat: roundHomeCoordinate(result.coordinates.lat),
        homeLng: roundHomeCoordinate(result.coordinates.lng),
      });
    },
  });
}
