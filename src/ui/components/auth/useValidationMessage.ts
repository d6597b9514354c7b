import type { FieldMetaProps } from 'formik';
import { useTranslation } from 'react-i18next';

import type { AuthValidationKey } from '~/features/Auth/authForms';

/** A field's translated error, shown from the first submit on. */
export function useValidationMessage({
  touched,
  error,
}: FieldMetaProps<string>): string | undefined {
  const { t } = useTranslation('auth');
  return touched && error ? t(`validation.${error as AuthValidationKey}`) : undefined;
}
