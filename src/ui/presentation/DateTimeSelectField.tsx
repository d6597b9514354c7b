import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';

import { formatDateTime, type DateInput } from '~/common/format/dates';
import { useLanguage } from '~/ui/hooks/useLanguage';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateTimeSelectFieldProps extends FieldProps {
  value: DateInput;
  onPress: () => void;
}

export function DateTimeSelectField({ value, ...props }: DateTimeSelectFieldProps): ReactElement {
  const language = useLanguage();
  return (
    <SelectField value={formatDateTime(language, value, new Date())} icon={Calendar} {...props} />
  );
}
