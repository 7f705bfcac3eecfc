import { DAY_MS, formatCount, type Instant } from '@crosscourt/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipSelect } from '../../components/Chip';
import { ListCard } from '../../components/ListCard';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet } from '../../components/sheets/SheetHost';
import { StepperRow } from '../../components/StepperRow';
import { formatDate } from '../../utils/formatDates';

const PRESET_DAY_COUNTS = [3, 7, 14, 30];

interface DayCountSheetProps {
  title: string;
  message: string;
  /** The instant that the days are counted from. */
  start: Instant;
  initialDayCount: number;
  bounds: { minimum: number; maximum: number };
  submitLabel: string;
  /** The sheet stays open until the promise resolves. */
  onSubmit: (dayCount: number) => Promise<unknown>;
}

export function DayCountSheet({
  title,
  message,
  start,
  initialDayCount,
  bounds,
  submitLabel,
  onSubmit,
}: DayCountSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const submission = useMutation({ mutationFn: () => onSubmit(dayCount), onSuccess: closeSheet });

  const presets = PRESET_DAY_COUNTS.filter((value) => value <= bounds.maximum).map((value) => ({
    value,
    label: formatCount(value, 'day'),
  }));
  return (
    <Sheet title={title}>
      <AppText color="textMuted">{message}</AppText>
      <ChipSelect options={presets} value={dayCount} onChange={setDayCount} />
      <ListCard>
        <StepperRow
          title="Days"
          subtitle={`Until ${formatDate(start + dayCount * DAY_MS)}`}
          value={dayCount}
          onChange={setDayCount}
          {...bounds}
        />
      </ListCard>
      <Button label={submitLabel} isBusy={submission.isPending} onPress={submission.mutate} />
    </Sheet>
  );
}
