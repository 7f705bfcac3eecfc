import { type LadderSettings, ladderSettingsSchema, MATCH_FORMAT_NAMES } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { LadderRuleFields } from './LadderRuleFields';
import { Button } from '../../../components/Button';
import { buildOptions } from '../../../components/Chip';
import { FormTextField } from '../../../components/FormTextField';
import { formatDiscipline } from '../../../components/ladders/ladderText';
import { Notice } from '../../../components/Notice';
import { Footer } from '../../../components/screen/Footer';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import { SportSelect } from '../../../components/SportSelect';

interface LadderFormProps {
  initialSettings: LadderSettings;
  isFormatLocked: boolean;
  submitLabel: string;
  saveSettings: (settings: LadderSettings) => Promise<unknown>;
  onSaved: () => void;
}

export function LadderForm({
  initialSettings,
  isFormatLocked,
  submitLabel,
  saveSettings,
  onSaved,
}: LadderFormProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, formState, handleSubmit } = useForm<LadderSettings>({
    resolver: zodResolver(ladderSettingsSchema),
    defaultValues: initialSettings,
  });
  const { field: sportField } = useController({ control, name: 'sport' });
  const { field: formatField } = useController({ control, name: 'format' });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const submission = useMutation({
    mutationFn: saveSettings,
    onSuccess() {
      allowLeaving();
      onSaved();
    },
  });

  function submitForm(): Promise<void> {
    return handleSubmit(
      (settings) => submission.mutate(settings),
      (errors) => (errors.name ? scrollRef.current?.scrollTo({ y: 0 }) : scrollRef.current?.scrollToEnd()),
    )();
  }

  return (
    <>
      <ScrollContent ref={scrollRef}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Spring ladder"
          icon="podium-outline"
          returnKeyType="done"
        />
        {isFormatLocked ? (
          <Notice
            icon="lock-closed-outline"
            title={formatDiscipline(initialSettings)}
            message="The sport and format are fixed once players join. Rule changes apply to new challenges."
          />
        ) : (
          <Section label="Sport and format">
            <SportSelect value={sportField.value} onChange={sportField.onChange} />
            <SegmentedControl
              options={buildOptions(MATCH_FORMAT_NAMES)}
              value={formatField.value}
              onChange={formatField.onChange}
            />
          </Section>
        )}
        <LadderRuleFields control={control} />
      </ScrollContent>
      <Footer>
        <Button label={submitLabel} isBusy={submission.isPending} onPress={submitForm} />
      </Footer>
    </>
  );
}
