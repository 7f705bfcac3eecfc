import type { ReactElement } from 'react';

import { useProfileForm } from './useProfileForm';
import { Button } from '../../components/Button';
import { HomeAreaFields, NameFields } from '../../components/profile/profileFields';
import { Footer } from '../../components/screen/Footer';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';

export function EditProfileScreen(): ReactElement {
  const { control, isSaving, submitProfile } = useProfileForm();

  return (
    <Screen>
      <ScreenHeader isModal title="Edit profile" />
      <ScrollContent>
        <NameFields control={control} />
        <HomeAreaFields control={control} />
      </ScrollContent>
      <Footer>
        <Button label="Save" isBusy={isSaving} onPress={submitProfile} />
      </Footer>
    </Screen>
  );
}
