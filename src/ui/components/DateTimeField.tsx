import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
  /** Sheets cannot be nested, so an inline picker then expands below the field. */
  isInSheet?: boolean;
}

export function DateTimeField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  isInSheet = false,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { datePicker } = useServices();
  const [draftValue, setDraftValue] = useState(value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function confirmValue(pickedValue: Date | null): void {
    setIsPickerVisible(false);
    if (pickedValue) onChange(startOfMinute(pickedValue));
  }

  async function openPicker(): Promise<void> {
    if (datePicker.presentation === 'dialog') {
      confirmValue(await datePicker.pickDateTime({ value, minimumDate, maximumDate }));
    } else {
      setDraftValue(value);
      setIsPickerVisible(!isPickerVisible);
    }
  }

  const inlinePicker = datePicker.presentation === 'inline' && (
    <Column align="center" style={styles.picker}>
      <datePicker.Picker
        accessibilityLabel={fieldProps.label}
        language={language}
        value={isInSheet ? value : draftValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={isInSheet ? date => onChange(startOfMinute(date)) : setDraftValue}
      />
    </Column>
  );

  return (
    <>
      <DateTimeSelectField {...fieldProps} value={value} onPress={openPicker} />
      {isInSheet ? (
        isPickerVisible && inlinePicker
      ) : (
        <BottomSheet
          isVisible={isPickerVisible}
          title={fieldProps.label}
          onClose={() => confirmValue(null)}
          footer={<Button label={t('actions.done')} onPress={() => confirmValue(draftValue)} />}
        >
          {inlinePicker}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { width: '100%' } });
