import { SESSION_LIMITS } from '@crosscourt/domain';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { SessionFormValues } from './formValues';
import { DateTimeRow } from '../../../components/DateTimeRow';
import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { StepperRow } from '../../../components/StepperRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatDate, formatTime } from '../../../utils/formatDates';

const DEFAULT_WEEK_COUNT = 4;

export function ScheduleFields({
  control,
  canRepeat,
}: {
  control: Control<SessionFormValues>;
  canRepeat: boolean;
}): ReactElement {
  const {
    field: { value: start, onChange: changeStart },
    fieldState: { error: startError },
  } = useController({ control, name: 'details.start' });
  const { value: weekCount, onChange: changeWeekCount } = useController({ control, name: 'weekCount' }).field;

  return (
    <>
      <ListCard>
        <DateTimeRow
          title="Start"
          sheetTitle="When do you start?"
          direction="future"
          value={start}
          onChange={changeStart}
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
