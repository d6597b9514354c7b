import { useFormik } from 'formik';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '~/common/format/text';
import { passwordResetFormSchema } from '~/features/Auth/authForms';
import {
  passwordResetCleared,
  passwordResetRequested,
  selectPasswordReset,
} from '~/features/Auth/passwordResetSlice';
import { EmailField } from '~/ui/components/auth/EmailField';
import { SubmitError } from '~/ui/components/auth/SubmitError';
import { useValidationMessage } from '~/ui/components/auth/useValidationMessage';
import type { RootScreenProps } from '~/ui/containers/routes';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { DetailScreenLayout } from '~/ui/layouts/DetailScreenLayout';
import { Button } from '~/ui/presentation/Button';
import { Column } from '~/ui/presentation/Column';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { Text } from '~/ui/presentation/Text';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { status, error } = useAppSelector(selectPasswordReset);
  const form = useFormik({
    initialValues: { email: route.params.email },
    validationSchema: passwordResetFormSchema,
    onSubmit: async ({ email }) => {
      dispatch(passwordResetRequested({ email: email.trim() }));
    },
  });
  const emailError = useValidationMessage(form.getFieldMeta('email'));

  useEffect(() => () => void dispatch(passwordResetCleared()), [dispatch]);

  return (
    <DetailScreenLayout title={t('forgotPassword')} onBack={navigation.goBack}>
      {status === 'sent' ? (
        <EmptyState
          icon={MailCheck}
          tone="normal"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', {
            email: isolateLeftToRight(language, form.values.email.trim()),
          })}
          action={{ label: t('reset.backToSignIn'), onPress: navigation.goBack }}
        />
      ) : (
        <Column gap="lg">
          <Text color="textSecondary">{t('reset.intro')}</Text>
          <EmailField
            value={form.values.email}
            error={emailError}
            editable={status === 'idle'}
            returnKeyType="send"
            onChangeText={form.handleChange('email')}
            onSubmitEditing={form.submitForm}
          />
          {error && <SubmitError error={error} />}
          <Button
            label={t('reset.submit')}
            isLoading={status === 'sending'}
            onPress={form.submitForm}
          />
        </Column>
      )}
    </DetailScreenLayout>
  );
}
