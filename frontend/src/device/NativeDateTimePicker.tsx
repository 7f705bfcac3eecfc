import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { useTheme } from '../context/ThemeContext';
import { formatDate, formatTime, is24HourClock } from '../utils/formatDates';

type SharedOptions = Pick<
  ComponentProps<typeof DateTimePicker>,
  'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
>;

function buildOptions({ value, minimum, maximum, onChange }: DateTimePickerProps): SharedOptions {
  return {
    value: new Date(value),
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
    onValueChange: (_event, date) => onChange(date.getTime()),
  };
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <DateTimePicker
      {...buildOptions(props)}
      mode={props.mode}
      display="spinner"
      minuteInterval={5}
      themeVariant={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidPicker(props: DateTimePickerProps): ReactElement {
  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({ ...buildOptions(props), mode, is24Hour: is24HourClock() });
  }

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title="Date"
        value={formatDate(props.value)}
        onPress={() => openDialog('date')}
      />
      {props.mode === 'datetime' && (
        <ListRow
          icon="time-outline"
          title="Time"
          value={formatTime(props.value)}
          onPress={() => openDialog('time')}
        />
      )}
    </ListCard>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
