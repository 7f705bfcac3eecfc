import { type OpenSession, SESSION_LIMITS, type SessionLevelRange, type Sport } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { sessionFormSchema, type SessionFormValues } from './formValues';
import { PlaceFields } from './PlaceFields';
import { ScheduleFields } from './ScheduleFields';
import { useDefaultCoordinates } from './useDefaultCoordinates';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import {
  ANY_LEVEL_RANGE,
  getLevelRangeAround,
  LevelRangeSteppers,
} from '../../../components/openPlay/LevelRangeSteppers';
import { Footer } from '../../../components/screen/Footer';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { Section } from '../../../components/Section';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import { SportSelect } from '../../../components/SportSelect';
import { StepperRow } from '../../../components/StepperRow';
import { TextButton } from '../../../components/TextButton';
import { useViewer } from '../../../context/ViewerContext';

interface SessionFormProps {
  initialValues: SessionFormValues;
  /** Null when creating a session. */
  editedSession: OpenSession | null;
  isSaving: boolean;
  /** Call `allowLeaving` once the values are saved, before navigating away. */
  onSubmit: (values: SessionFormValues, allowLeaving: () => void) => void;
}

export function SessionForm({
  initialValues,
  editedSession,
  isSaving,
  onSubmit,
}: SessionFormProps): ReactElement {
  const { ratings } = useViewer();
  const defaultCoordinates = useDefaultCoordinates();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useForm({ resolver: zodResolver(sessionFormSchema), defaultValues: initialValues });
  const { control, formState, handleSubmit, setValue } = form;
  const { sport, slots, minLevel, maxLevel } = useWatch({ control, name: 'details' });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const playerCount = editedSession?.players.length ?? 1;

  function changeLevelRange(range: SessionLevelRange): void {
    setValue('details.minLevel', range.minLevel, { shouldDirty: true });
    setValue('details.maxLevel', range.maxLevel, { shouldDirty: true });
  }

  /** The suggested level range follows the sport. One that the creator has changed stays. */
  function changeSport(newSport: Sport): void {
    const suggestedRange = getLevelRangeAround(ratings[sport]?.rating);
    if (minLevel === suggestedRange.minLevel && maxLevel === suggestedRange.maxLevel) {
      changeLevelRange(getLevelRangeAround(ratings[newSport]?.rating));
    }
    setValue('details.sport', newSport, { shouldDirty: true });
  }

  function submitValues({ details, weekCount }: SessionFormValues): void {
    const coordinates = details.coordinates ?? defaultCoordinates;
    onSubmit({ details: { ...details, coordinates }, weekCount }, allowLeaving);
  }

  function submitForm(): Promise<void> {
    return handleSubmit(submitValues, () => scrollRef.current?.scrollTo({ y: 0 }))();
  }

  return (
    <>
      <ScrollContent ref={scrollRef}>
        <SportSelect value={sport} onChange={changeSport} />
        <ScheduleFields control={control} canRepeat={editedSession === null} />
        <PlaceFields form={form} defaultCoordinates={defaultCoordinates} />
        <Section
          label="Who can join"
          action={<TextButton label="Any level" onPress={() => changeLevelRange(ANY_LEVEL_RANGE)} />}
        >
          <ListCard>
            <StepperRow
              title="Players"
              subtitle={playerCount > 1 ? `${playerCount} have joined` : 'Including you'}
              value={slots}
              minimum={Math.max(SESSION_LIMITS.minSlotCount, playerCount)}
              maximum={SESSION_LIMITS.maxSlotCount}
              onChange={(slotCount) => setValue('details.slots', slotCount, { shouldDirty: true })}
            />
          </ListCard>
          <LevelRangeSteppers range={{ minLevel, maxLevel }} onChange={changeLevelRange} />
          <AppText variant="caption" color="textMuted">
            Players outside this range can ask you to let them in.
          </AppText>
        </Section>
      </ScrollContent>
      <Footer>
        <Button
          label={editedSession ? 'Save changes' : 'Create session'}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </Footer>
    </>
  );
}
