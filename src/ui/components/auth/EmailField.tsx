import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_EMAIL_LENGTH } from '~/features/Auth/authForms';
import { TextField } from '~/ui/presentation/TextField';

export function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      {...props}
    />
  );
}
