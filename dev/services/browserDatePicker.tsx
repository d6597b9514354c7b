import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';
import { formatDate, formatTime } from '~/common/format/dates';
import type { DatePicker, InlineDatePickerProps } from '~/common/services/DatePicker';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

// The input ignores the app's language and style, so it lies invisibly over the formatted value.
const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
} as const;

const VALUE_STYLE = {
  padding: SPACING.md,
  borderRadius: RADIUS.md,
  backgroundColor: COLORS.surfaceSunken,
};

const formatInputValue = (date?: Date): string | undefined =>
  date && format(date, "yyyy-MM-dd'T'HH:mm");

function BrowserPicker(props: InlineDatePickerProps): ReactElement {
  const language = useLanguage();
  return (
    <Row wrap gap="sm" justify="center">
      {[formatDate(language, props.value), formatTime(language, props.value)].map(text => (
        <Text key={text} variant="headline" color="accent" style={VALUE_STYLE}>
          {text}
        </Text>
      ))}
      <input
        type="datetime-local"
        aria-label={props.accessibilityLabel}
        style={INPUT_STYLE}
        defaultValue={formatInputValue(props.value)}
        min={formatInputValue(props.minimumDate)}
        max={formatInputValue(props.maximumDate)}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => {
          const date = parseISO(event.target.value);
          if (isValid(date)) props.onChange(date);
        }}
      />
    </Row>
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: BrowserPicker };
