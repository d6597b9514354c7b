import { useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MAX_PASSWORD_LENGTH, signInFormSchema } from '~/features/Auth/authForms';
import { selectAuth, signInErrorDismissed, signInRequested } from '~/features/Auth/authSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Button } from '~/ui/presentation/Button';
import { Column } from '~/ui/presentation/Column';
import { TextField } from '~/ui/presentation/TextField';

import { EmailField } from './EmailField';
import { SubmitError } from './SubmitError';
import { useValidationMessage } from './useValidationMessage';

interface SignInFormProps {
  onForgotPassword: (email: string) => void;
}

export function SignInForm({ onForgotPassword }: SignInFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { status, signInError } = useAppSelector(selectAuth);
  const passwordInput = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: signInFormSchema,
    onSubmit: async ({ email, password }) => {
      dispatch(signInRequested({ email: email.trim(), password }));
    },
  });
  const emailError = useValidationMessage(form.getFieldMeta('email'));
  const passwordError = useValidationMessage(form.getFieldMeta('password'));

  function changeField(name: keyof typeof form.values, text: string): void {
    if (signInError) dispatch(signInErrorDismissed());
    void form.setFieldValue(name, text);
  }

  return (
    <Column gap="md">
      <EmailField
        value={form.values.email}
        error={emailError}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={text => changeField('email', text)}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label={t('password')}
        value={form.values.password}
        error={passwordError}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_PASSWORD_LENGTH}
        returnKeyType="go"
        onChangeText={text => changeField('password', text)}
        onSubmitEditing={form.submitForm}
      />
      {signInError && <SubmitError error={signInError} />}
      <Button label={t('signIn')} isLoading={status === 'signingIn'} onPress={form.submitForm} />
      <Button
        label={t('forgotPassword')}
        variant="text"
        onPress={() => onForgotPassword(form.values.email.trim())}
      />
    </Column>
  );
}
