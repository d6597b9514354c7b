import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePicker, InlineDatePickerProps } from '~/common/services/DatePicker';

const INPUT_STYLE = { colorScheme: 'dark', font: '18px system-ui', padding: 12, borderRadius: 12 };

const formatInputValue = (date?: Date): string | undefined =>
  date && format(date, "yyyy-MM-dd'T'HH:mm");

function BrowserPicker(props: InlineDatePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={props.accessibilityLabel}
      style={INPUT_STYLE}
      defaultValue={formatInputValue(props.value)}
      min={formatInputValue(props.minimumDate)}
      max={formatInputValue(props.maximumDate)}
      onChange={event => {
        const date = parseISO(event.target.value);
        if (isValid(date)) props.onChange(date);
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: BrowserPicker };
