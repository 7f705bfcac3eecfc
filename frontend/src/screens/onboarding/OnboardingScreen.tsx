import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ONBOARDING_STEPS } from './onboardingSteps';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { NO_HOME_COORDINATES } from '../../components/profile/HomeCoordinatesField';
import { profileFormSchema } from '../../components/profile/profileFields';
import { Footer } from '../../components/screen/Footer';
import { BareScreen } from '../../components/screen/Screen';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { createThemedStyles } from '../../context/ThemeContext';
import { useSignOut } from '../../hooks/auth';
import { type ProfileValues, useSaveProfile } from '../../hooks/profile';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { SPACING } from '../../theme/layout';

const EMPTY_PROFILE: ProfileValues = {
  name: '',
  photo: { currentUrl: null },
  sportLevels: [],
  homeArea: '',
  homeCoordinates: NO_HOME_COORDINATES,
  distanceUnit: getLocales()[0].measurementSystem === 'us' ? 'mi' : 'km',
};

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const signOut = useSignOut();
  const saveProfile = useSaveProfile();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: EMPTY_PROFILE,
    mode: 'onChange',
  });
  const [stepIndex, setStepIndex] = useState(0);
  useHardwareBack(() => setStepIndex(stepIndex - 1), stepIndex > 0);

  const { title, message, field, Fields } = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;

  async function completeStep(): Promise<void> {
    if (isLastStep) await form.handleSubmit((profile) => saveProfile.mutate(profile))();
    else if (await form.trigger(field)) setStepIndex(stepIndex + 1);
  }

  return (
    <BareScreen>
      <Row style={styles.header}>
        {stepIndex === 0 ? (
          <IconButton icon="close" label="Sign out" onPress={signOut} />
        ) : (
          <IconButton icon="chevron-back" label="Back" onPress={() => setStepIndex(stepIndex - 1)} />
        )}
        {ONBOARDING_STEPS.map((step, index) => (
          <View
            key={step.title}
            style={[styles.progressSegment, index <= stepIndex && styles.reachedSegment]}
          />
        ))}
      </Row>
      <ScrollContent key={stepIndex}>
        <ScreenIntro
          overline={`Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`}
          title={title}
          message={message}
        />
        <Fields control={form.control} />
      </ScrollContent>
      <Footer>
        <Button
          label={isLastStep ? 'Start playing' : 'Continue'}
          isBusy={saveProfile.isPending}
          onPress={completeStep}
        />
      </Footer>
    </BareScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
  progressSegment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
}));
