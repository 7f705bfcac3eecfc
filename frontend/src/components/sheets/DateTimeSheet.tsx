import type { Instant } from '@crosscourt/domain';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { DateTimePickerProps } from '../../device/types';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/formatDates';
import { Button } from '../Button';
import { ChipSelect } from '../Chip';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetHost';

const QUICK_DAY_OFFSETS = { past: [0, -1, -2, -3], future: [0, 1, 2, 3, 4, 5, 6] };

interface DateTimeSheetProps {
  title: string;
  initialValue: Instant;
  /** Which side of now the picker offers. The form still validates the result. */
  direction: 'past' | 'future';
  mode?: DateTimePickerProps['mode'];
  onSubmit: (value: Instant) => void;
}

export function DateTimeSheet({
  title,
  initialValue,
  direction,
  mode = 'datetime',
  onSubmit,
}: DateTimeSheetProps): ReactElement {
  const { DateTimePicker } = useServices();
  const closeSheet = useCloseSheet();
  const now = useNow();
  const [value, setValue] = useState(initialValue);

  const selectedOffset = differenceInCalendarDays(value, now);
  const dayOptions = QUICK_DAY_OFFSETS[direction].map((offset) => ({
    value: offset,
    label: formatDay(addDays(now, offset).getTime(), now),
  }));
  const bounds = direction === 'past' ? { maximum: now } : { minimum: now };

  function submitValue(): void {
    closeSheet();
    onSubmit(value);
  }

  return (
    <Sheet title={title} isContentDraggable={false}>
      <ChipSelect
        options={dayOptions}
        value={selectedOffset}
        onChange={(offset) => setValue(addDays(value, offset - selectedOffset).getTime())}
      />
      <DateTimePicker mode={mode} value={value} onChange={setValue} {...bounds} />
      <Button label="Done" onPress={submitValue} />
    </Sheet>
  );
}
