import { render, screen } from '@testing-library/react-native';

import type { DatePicker } from '~/common/services/DatePicker';
import { DateTimeField } from '~/ui/components/DateTimeField';
import { ServicesContext } from '~/ui/hooks/useServices';
import { Button } from '~/ui/presentation/Button';
import { createTestServices } from '~tests/support/createTestServices';
import { pressByRole } from '~tests/support/pressByRole';

const PICKED_VALUE = new Date('2027-01-03T14:30:45Z');
const PICKED_MINUTE = new Date('2027-01-03T14:30:00Z');

const INLINE_PICKER: DatePicker = {
  presentation: 'inline',
  Picker: ({ onChange }) => <Button label="Pick" onPress={() => onChange(PICKED_VALUE)} />,
};

async function openField(datePicker: DatePicker, isInSheet = false): Promise<jest.Mock> {
  const onChange = jest.fn();
  render(
    <ServicesContext value={{ ...createTestServices(), datePicker }}>
      <DateTimeField
        label="From"
        isInSheet={isInSheet}
        value={new Date('2027-01-10T08:00:00Z')}
        onChange={onChange}
      />
    </ServicesContext>
  );
  await pressByRole('button', /^From/);
  return onChange;
}

describe('DateTimeField', () => {
  it("reports a dialog's result without seconds", async () => {
    const pickDateTime = async (): Promise<Date> => PICKED_VALUE;
    const onChange = await openField({ presentation: 'dialog', pickDateTime });
    expect(onChange).toHaveBeenCalledWith(PICKED_MINUTE);
  });

  it('keeps the value when a dialog is dismissed', async () => {
    const onChange = await openField({ presentation: 'dialog', pickDateTime: async () => null });
    expect(onChange).not.toHaveBeenCalled();
  });

  it("reports an inline picker's value on Done", async () => {
    const onChange = await openField(INLINE_PICKER);
    await pressByRole('button', 'Pick');
    await pressByRole('button', 'Done');
    expect(onChange).toHaveBeenCalledWith(PICKED_MINUTE);
  });

  it("reports an inline picker's value at once inside a sheet", async () => {
    const onChange = await openField(INLINE_PICKER, true);
    await pressByRole('button', 'Pick');
    expect(onChange).toHaveBeenCalledWith(PICKED_MINUTE);
  });

  it('opens no second sheet inside a sheet', async () => {
    await openField(INLINE_PICKER, true);
    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });

  it("discards an inline picker's value on Close", async () => {
    const onChange = await openField(INLINE_PICKER);
    await pressByRole('button', 'Pick');
    await pressByRole('button', 'Close');
    expect(onChange).not.toHaveBeenCalled();
  });
});
