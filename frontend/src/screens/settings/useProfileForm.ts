import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type Control, useForm } from 'react-hook-form';

import { profileFormSchema } from '../../components/profile/profileFields';
import { DEFAULT_LEVEL } from '../../components/ratings/LevelCard';
import { useDiscardGuard } from '../../components/sheets/useDiscardGuard';
import { useViewer } from '../../context/ViewerContext';
import { type ProfileValues, useSaveProfile } from '../../hooks/profile';
import { useSettings } from '../../hooks/users';

interface ProfileForm {
  control: Control<ProfileValues>;
  isSaving: boolean;
  submitProfile: () => Promise<void>;
}

/** A form over the viewer's profile that closes its screen once it is saved. */
export function useProfileForm(): ProfileForm {
  const navigation = useNavigation();
  const { name, photoUrl, sports, ratings } = useViewer();
  const { homeArea, homeLat, homeLng, distanceUnit } = useSettings();

  const sportLevels = sports.map((sport) => ({ sport, level: ratings[sport]?.rating ?? DEFAULT_LEVEL }));
  const { control, formState, handleSubmit } = useForm<ProfileValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      name,
      sportLevels,
      photo: { currentUrl: photoUrl },
      homeArea,
      homeCoordinates: { homeLat, homeLng },
      distanceUnit,
    },
  });

  const allowLeaving = useDiscardGuard(formState.isDirty);
  const saveProfile = useSaveProfile({
    successMessage: 'Profile saved',
    onSuccess() {
      allowLeaving();
      navigation.goBack();
    },
  });
  return {
    control,
    isSaving: saveProfile.isPending,
    submitProfile: handleSubmit((values) => saveProfile.mutate(values)),
  };
}
