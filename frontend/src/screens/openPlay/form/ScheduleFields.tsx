import { SESSION_LIMITS } from '@crosscourt/domain';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { SessionFormValues } from './formValues';
import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { DateTimeSheet } from '../../../components/sheets/DateTimeSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { StepperRow } from '../../../components/StepperRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useNow } from '../../../hooks/useNow';
import { formatDate, formatDayAndTime, formatTime } from '../../../utils/formatDates';

const DEFAULT_WEEK_COUNT = 4;

export function ScheduleFields({
  control,
  canRepeat,
}: {
  control: Control<SessionFormValues>;
  canRepeat: boolean;
}): ReactElement {
  const now = useNow();
  const showSheet = useShowSheet();
  const {
    field: { value: start, onChange: changeStart },
    fieldState: { error: startError },
  } = useController({ control, name: 'details.start' });
  const { value: weekCount, onChange: changeWeekCount } = useController({ control, name: 'weekCount' }).field;

  function chooseStart(): void {
    showSheet(
      <DateTimeSheet
        title="When do you start?"
        direction="future"
        initialValue={start}
        onSubmit={changeStart}
      />,
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title="Start"
          value={formatDayAndTime(start, now)}
          onPress={chooseStart}
        />
        {canRepeat && (
          <SwitchRow
            icon="repeat"
            title="Repeat weekly"
            subtitle={`${format(start, 'EEEE')}s at ${formatTime(start)}`}
            isOn={weekCount > 1}
            onChange={(isOn) => changeWeekCount(isOn ? DEFAULT_WEEK_COUNT : 1)}
          />
        )}
        {weekCount > 1 && (
          <StepperRow
            title="Weeks"
            subtitle={`Until ${formatDate(addWeeks(start, weekCount - 1).getTime())}`}
            value={weekCount}
            minimum={2}
            maximum={SESSION_LIMITS.weekCount}
            onChange={changeWeekCount}
          />
        )}
      </ListCard>
      <FieldError message={startError?.message} />
    </>
  );
}
