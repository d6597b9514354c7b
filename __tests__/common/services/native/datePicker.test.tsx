import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { androidDatePicker, datePicker, iosDatePicker } from '~/common/services/native/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date('2027-01-10T08:00:00Z');
const PICKED_DAY = new Date('2027-01-03T08:00:00Z');
const PICKED_TIME = new Date('2027-01-03T14:30:00Z');

const openDialog = jest.mocked(DateTimePickerAndroid.open);

/** Null dismisses the dialog. */
function answerDialogs(answers: (Date | null)[]): void {
  openDialog.mockReset();
  for (const date of answers) {
    openDialog.mockImplementationOnce(({ onValueChange, onDismiss }) =>
      date
        ? onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date)
        : onDismiss?.()
    );
  }
}

describe('datePicker', () => {
  it("is the picker of the preset's platform", () => {
    expect(datePicker).toBe(Platform.OS === 'android' ? androidDatePicker : iosDatePicker);
  });
});

describe('androidDatePicker', () => {
  it('opens the time dialog on the day picked in the date dialog', async () => {
    answerDialogs([PICKED_DAY, PICKED_TIME]);
    expect(await androidDatePicker.pickDateTime({ value: INITIAL_VALUE })).toBe(PICKED_TIME);
    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: 'date', value: INITIAL_VALUE }],
      [{ mode: 'time', value: PICKED_DAY }],
    ]);
  });

  it.each([
    ['date', [null]],
    ['time', [PICKED_DAY, null]],
  ])('resolves to null when the %s dialog is dismissed', async (_mode, answers) => {
    answerDialogs(answers);
    expect(await androidDatePicker.pickDateTime({ value: INITIAL_VALUE })).toBeNull();
  });
});

describe('iosDatePicker', () => {
  it('reports the picked date and time', () => {
    const onChange = jest.fn();
    render(
      <iosDatePicker.Picker
        accessibilityLabel="From"
        language="en"
        value={INITIAL_VALUE}
        onChange={onChange}
      />
    );
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_TIME);
    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
  });
});
