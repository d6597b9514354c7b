import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerOptions } from '~/common/services/DatePicker';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServices } from '~/ui/hooks/useServices';
import { BottomSheet } from '~/ui/presentation/BottomSheet';
import { Button } from '~/ui/presentation/Button';
import { Column } from '~/ui/presentation/Column';
import { DateTimeSelectField } from '~/ui/presentation/DateTimeSelectField';
import type { FieldProps } from '~/ui/presentation/Field';

interface DateTimeFieldProps extends FieldProps, DatePickerOptions {
  /** Android limits only the day, so the form must still validate the time against the limits. */
  onChange: (value: Date) => void;
}

export function DateTimeField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { datePicker } = useServices();
  const [draftValue, setDraftValue] = useState(value);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function confirmValue(pickedValue: Date | null): void {
    setIsSheetVisible(false);
    if (pickedValue) onChange(startOfMinute(pickedValue));
  }

  async function openPicker(): Promise<void> {
    if (datePicker.presentation === 'dialog') {
      confirmValue(await datePicker.pickDateTime({ value, minimumDate, maximumDate }));
    } else {
      setDraftValue(value);
      setIsSheetVisible(true);
    }
  }

  return (
    <>
      <DateTimeSelectField {...fieldProps} value={value} onPress={openPicker} />
      {datePicker.presentation === 'inline' && (
        <BottomSheet
          isVisible={isSheetVisible}
          title={fieldProps.label}
          onClose={() => confirmValue(null)}
          footer={<Button label={t('actions.done')} onPress={() => confirmValue(draftValue)} />}
        >
          <Column align="center">
            <datePicker.Picker
              accessibilityLabel={fieldProps.label}
              language={language}
              value={draftValue}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              onChange={setDraftValue}
            />
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
