import { LIMITS } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { ActivityFormValues } from './formValues';
import { Button } from '../../../components/Button';
import { ChipSelect } from '../../../components/Chip';
import { DateTimeRow } from '../../../components/DateTimeRow';
import { FieldError } from '../../../components/FieldError';
import { FormTextField } from '../../../components/FormTextField';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet, useShowSheet } from '../../../components/sheets/SheetHost';
import { StepperRow } from '../../../components/StepperRow';
import { formatDuration } from '../../../utils/formatDates';

const DURATION_OPTIONS = [30, 45, 60, 90, 120, 150, 180].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));

function DurationSheet({
  initialMinutes,
  onSubmit,
}: {
  initialMinutes: number;
  onSubmit: (minutes: number) => void;
}): ReactElement {
  const closeSheet = useCloseSheet();
  const [hours, setHours] = useState(Math.floor(initialMinutes / 60));
  const [minutes, setMinutes] = useState(initialMinutes % 60);
  const totalMinutes = hours * 60 + minutes;

  function submitDuration(durationMin: number): void {
    closeSheet();
    onSubmit(durationMin);
  }

  return (
    <Sheet title="How long did you play?">
      <ChipSelect canWrap options={DURATION_OPTIONS} value={totalMinutes} onChange={submitDuration} />
      <ListCard>
        <StepperRow
          title="Hours"
          value={hours}
          minimum={0}
          maximum={LIMITS.durationMinutes / 60}
          onChange={setHours}
        />
        <StepperRow title="Minutes" value={minutes} minimum={0} maximum={55} step={5} onChange={setMinutes} />
      </ListCard>
      <Button label="Done" onPress={() => submitDuration(totalMinutes)} />
    </Sheet>
  );
}

export function DetailFields({ control }: { control: Control<ActivityFormValues> }): ReactElement {
  const showSheet = useShowSheet();
  const {
    field: { value: start, onChange: changeStart },
    fieldState: startState,
  } = useController({ control, name: 'start' });
  const {
    field: { value: durationMin, onChange: changeDuration },
    fieldState: durationState,
  } = useController({ control, name: 'durationMin' });

  return (
    <>
      <ListCard>
        <DateTimeRow
          title="Start"
          sheetTitle="When did you start?"
          direction="past"
          value={start}
          onChange={changeStart}
        />
        <ListRow
          icon="time-outline"
          title="Duration"
          value={formatDuration(durationMin)}
          onPress={() => showSheet(<DurationSheet initialMinutes={durationMin} onSubmit={changeDuration} />)}
        />
      </ListCard>
      <FieldError message={startState.error?.message ?? durationState.error?.message} />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        icon="location-outline"
        placeholder="Club or court (optional)"
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label="Private notes"
        placeholder="What worked, and what to try next time"
        hint="Saved to your notebook. Only you can see it."
      />
    </>
  );
}
