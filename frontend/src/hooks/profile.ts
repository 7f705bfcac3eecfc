import { type CommandRequest, roundHomeCoordinate, type UserSettings } from '@crosscourt/domain';
import { useMutation } from '@tanstack/react-query';

import { type Mutation, type MutationOptions, useOnlineMutation } from './useOnlineMutation';
import { runCommand } from '../api/commands';
import { updateSettings } from '../api/users';
import { useUserId } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import type { PositionResult } from '../device/types';
import { showToast } from '../utils/feedback';

export type HomeCoordinates = Pick<UserSettings, 'homeLat' | 'homeLng'>;

/** The photo that the profile already has, or a new one. Null in either means no photo. */
export type PhotoChoice = { currentUrl: string | null } | { jpegBase64: string | null };

export interface ProfileValues
  extends CommandRequest<'saveProfile'>, Pick<UserSettings, 'homeArea' | 'distanceUnit'> {
  photo: PhotoChoice;
  homeCoordinates: HomeCoordinates;
}

export function useSaveProfile(options?: MutationOptions<ProfileValues, void>): Mutation<ProfileValues> {
  const { firebase } = useServices();
  const userId = useUserId();

  return useOnlineMutation(async ({ name, sportLevels, photo, homeArea, homeCoordinates, distanceUnit }) => {
    // The settings go first, because the app leaves Onboarding as soon as the profile exists.
    await updateSettings(firebase, userId, { homeArea, ...homeCoordinates, distanceUnit });
    await runCommand(firebase, 'saveProfile', { name, sportLevels });
    if ('jpegBase64' in photo) await runCommand(firebase, 'setPhoto', photo);
  }, options);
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
