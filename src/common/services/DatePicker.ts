import type { ComponentType } from 'react';

export interface DatePickerOptions {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface InlineDatePickerProps extends DatePickerOptions {
  accessibilityLabel: string;
  language: string;
  onChange: (value: Date) => void;
}

/** The platform shows its own dialogs (Android). */
export interface DialogDatePicker {
  presentation: 'dialog';
  /** Resolves to null when the user dismisses a dialog. */
  pickDateTime(options: DatePickerOptions): Promise<Date | null>;
}

/** The platform supplies a view that the app places in a sheet (iOS). */
export interface InlineDatePicker {
  presentation: 'inline';
  Picker: ComponentType<InlineDatePickerProps>;
}

export type DatePicker = DialogDatePicker | InlineDatePicker;
