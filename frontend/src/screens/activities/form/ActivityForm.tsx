import {
  ACTIVITY_TYPE_NAMES,
  hasRegisteredOpponent,
  type Instant,
  isCompetitionSource,
  SPORT_NAMES,
} from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { buildOptions } from '../../../components/Chip';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { useLevelPrompt } from '../../../components/ratings/useLevelPrompt';
import { Footer } from '../../../components/screen/Footer';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import { SportSelect } from '../../../components/SportSelect';
import { SwitchRow } from '../../../components/SwitchRow';
import { useUserId } from '../../../context/AccountContext';
import type { MatchPrefill } from '../../../hooks/agenda/types';
import { useEnqueueOperations } from '../../../hooks/uploads';
import { useSideNames } from '../useSideNames';
import { buildOperations } from './buildOperations';
import { DetailFields } from './DetailFields';
import { activityFormSchema } from './formSchema';
import type { ActivityFormValues } from './formValues';
import { LineupFields } from './LineupFields';
import { MatchOptionFields } from './MatchOptionFields';
import { ResultFields } from './ResultFields';
import { useMatchSource } from './useMatchSource';

const TYPE_OPTIONS = buildOptions(ACTIVITY_TYPE_NAMES);

interface ActivityFormProps {
  activityId: string;
  initialValues: ActivityFormValues;
  /** The arrangement that the form was opened for, if any. */
  origin: MatchPrefill | undefined;
  /** When editing: `editedAt` of the version being replaced. */
  previousEditedAt?: Instant;
  /** Fixes the sport and the players, and tells the viewer why. */
  lineupLockReason: string | null;
  onSaved: () => void;
}

export function ActivityForm({
  activityId,
  initialValues,
  origin,
  previousEditedAt = 0,
  lineupLockReason,
  onSaved,
}: ActivityFormProps): ReactElement {
  const ownerId = useUserId();
  const ensureLevel = useLevelPrompt();
  const enqueueOperations = useEnqueueOperations();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(activityFormSchema),
    defaultValues: initialValues,
  });
  const values = useWatch({ control }) as ActivityFormValues;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const { source: chosenSource, competition } = useMatchSource(values, origin);
  const sideNames = useSideNames(values.lineup);

  const source = lineupLockReason === null ? chosenSource : (origin?.source ?? null);
  const isMatch = values.type === 'match';
  const isViewerPlaying = values.lineup.teamA.includes(ownerId);

  function scrollToTop(): void {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function storeActivity(validValues: ActivityFormValues): void {
    // The server ignores an edit that is not newer than the last, and a phone's clock can move back.
    const editedAt = Math.max(Date.now(), previousEditedAt + 1);

    enqueueOperations.mutate(buildOperations(validValues, { activityId, ownerId, editedAt, source }), {
      onSuccess() {
        allowLeaving();
        onSaved();
      },
    });
  }

  function submitForm(): Promise<void> {
    return handleSubmit(
      (validValues) =>
        isViewerPlaying
          ? ensureLevel(validValues.sport, () => storeActivity(validValues))
          : storeActivity(validValues),
      (errors) => {
        if (errors.lineup ?? errors.scoreCells ?? errors.winner) scrollToTop();
      },
    )();
  }

  const recipientName = isViewerPlaying ? sideNames.B : 'the players';
  return (
    <>
      <ScrollContent ref={scrollRef}>
        {lineupLockReason === null ? (
          <>
            <SportSelect value={values.sport} onChange={(sport) => setValue('sport', sport)} />
            <SegmentedControl
              options={TYPE_OPTIONS}
              value={values.type}
              onChange={(type) => setValue('type', type)}
            />
            {isMatch && <LineupFields control={control} source={source} />}
            {isMatch && competition && (
              <ListCard>
                <SwitchRow
                  icon="trophy-outline"
                  tone="warning"
                  title={`Counts for ${competition.label}`}
                  subtitle="Turn off if this was a friendly."
                  isOn={!values.isFriendly}
                  onChange={(isOn) => setValue('isFriendly', !isOn)}
                />
              </ListCard>
            )}
          </>
        ) : (
          <Notice
            icon="lock-closed-outline"
            title={`${SPORT_NAMES[values.sport]} ${values.lineup.format}`}
            message={lineupLockReason}
          />
        )}
        {isMatch && (
          <ResultFields
            control={control}
            values={{
              ...values,
              isExcludedFromRating: values.isExcludedFromRating && !isCompetitionSource(source),
            }}
          />
        )}
        <DetailFields control={control} />
        {isMatch && (
          <MatchOptionFields
            control={control}
            isCompetition={isCompetitionSource(source)}
            onUnfinished={scrollToTop}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={
            isMatch && hasRegisteredOpponent(values.lineup) ? `Save and send to ${recipientName}` : 'Save'
          }
          isBusy={enqueueOperations.isPending}
          onPress={submitForm}
        />
      </Footer>
    </>
  );
}
