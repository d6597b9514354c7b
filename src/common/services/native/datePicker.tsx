import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type {
  DatePicker,
  DatePickerOptions,
  DialogDatePicker,
  InlineDatePicker,
  InlineDatePickerProps,
} from '../DatePicker';

function openAndroidDialog(
  mode: 'date' | 'time',
  options: DatePickerOptions
): Promise<Date | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...options,
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  );
}

// Android has no `datetime` mode. The time dialog keeps the day of the value that it is given.
async function pickAndroidDateTime(options: DatePickerOptions): Promise<Date | null> {
  const date = await openAndroidDialog('date', options);
  return date && openAndroidDialog('time', { value: date });
}

function IosPicker({ language, onChange, ...props }: InlineDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      mode="datetime"
      display="spinner"
      themeVariant="dark"
      locale={`${language}@numbers=latn;calendar=gregorian;hours=h23`}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const androidDatePicker: DialogDatePicker = {
  presentation: 'dialog',
  pickDateTime: pickAndroidDateTime,
};

export const iosDatePicker: InlineDatePicker = { presentation: 'inline', Picker: IosPicker };

export const datePicker: DatePicker = Platform.OS === 'android' ? androidDatePicker : iosDatePicker;
