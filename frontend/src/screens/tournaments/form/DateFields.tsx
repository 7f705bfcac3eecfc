import { getTournamentDate, parseTournamentDate } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { TournamentFieldsProps } from './formValues';
import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { DateTimeSheet } from '../../../components/sheets/DateTimeSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { formatDate } from '../../../utils/formatDates';

interface DateRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  calendarDate: string;
  onChange: (calendarDate: string) => void;
}

function DateRow({ title, icon, calendarDate, onChange }: DateRowProps): ReactElement {
  const showSheet = useShowSheet();
  const dayStart = parseTournamentDate(calendarDate);

  function pickDate(): void {
    showSheet(
      <DateTimeSheet
        title={title}
        mode="date"
        direction="future"
        initialValue={Math.max(dayStart, Date.now())}
        onSubmit={(instant) => onChange(getTournamentDate(instant))}
      />,
    );
  }

  return <ListRow icon={icon} title={title} value={formatDate(dayStart)} onPress={pickDate} />;
}

export function DateFields({ control }: TournamentFieldsProps): ReactElement {
  const {
    field: { value: startDate, onChange: setStartDate },
  } = useController({ control, name: 'settings.startDate', rules: { deps: ['settings.endDate'] } });
  const {
    field: { value: endDate, onChange: setEndDate },
    fieldState,
  } = useController({ control, name: 'settings.endDate' });

  function changeStartDate(calendarDate: string): void {
    setStartDate(calendarDate);
    if (endDate < calendarDate) setEndDate(calendarDate);
  }

  return (
    <Section label="Dates">
      <ListCard>
        <DateRow
          icon="calendar-outline"
          title="First day"
          calendarDate={startDate}
          onChange={changeStartDate}
        />
        <DateRow icon="flag-outline" title="Last day" calendarDate={endDate} onChange={setEndDate} />
      </ListCard>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
