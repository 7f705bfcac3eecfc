import type { Instant } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ListRow } from './ListRow';
import { DateTimeSheet } from './sheets/DateTimeSheet';
import { useShowSheet } from './sheets/SheetHost';
import { useNow } from '../hooks/useNow';
import { formatDayAndTime } from '../utils/formatDates';

interface DateTimeRowProps {
  title: string;
  sheetTitle: string;
  direction: 'past' | 'future';
  value: Instant;
  onChange: (value: Instant) => void;
}

export function DateTimeRow({
  title,
  sheetTitle,
  direction,
  value,
  onChange,
}: DateTimeRowProps): ReactElement {
  const now = useNow();
  const showSheet = useShowSheet();

  const sheet = (
    <DateTimeSheet title={sheetTitle} direction={direction} initialValue={value} onSubmit={onChange} />
  );
  return (
    <ListRow
      icon="calendar-outline"
      title={title}
      value={formatDayAndTime(value, now)}
      onPress={() => showSheet(sheet)}
    />
  );
}
