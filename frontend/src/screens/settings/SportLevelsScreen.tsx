import type { ReactElement } from 'react';

import { useProfileForm } from './useProfileForm';
import { Button } from '../../components/Button';
import { LevelFields, SportFields } from '../../components/profile/profileFields';
import { Footer } from '../../components/screen/Footer';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { useViewer } from '../../context/ViewerContext';

export function SportLevelsScreen(): ReactElement {
  const { ratings } = useViewer();
  const { control, isSaving, submitProfile } = useProfileForm();

  return (
    <Screen>
      <ScreenHeader isModal title="Sports and levels" subtitle="A sport you remove keeps its rating" />
      <ScrollContent>
        <SportFields control={control} ratings={ratings} />
        <Section label="Levels">
          <LevelFields control={control} ratings={ratings} />
        </Section>
      </ScrollContent>
      <Footer>
        <Button label="Save" isBusy={isSaving} onPress={submitProfile} />
      </Footer>
    </Screen>
  );
}
