import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectAuth } from '~/features/Auth/authSlice';
import { Brand } from '~/ui/components/auth/Brand';
import { LanguagePill } from '~/ui/components/auth/LanguagePill';
import { SignInForm } from '~/ui/components/auth/SignInForm';
import type { RootScreenProps } from '~/ui/containers/routes';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useIsKeyboardVisible } from '~/ui/hooks/useIsKeyboardVisible';
import { ScreenLayout } from '~/ui/layouts/ScreenLayout';
import { Banner } from '~/ui/presentation/Banner';
import { Column } from '~/ui/presentation/Column';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { isSignOutPending } = useAppSelector(selectAuth);
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <ScreenLayout>
      {isSignOutPending && (
        <Banner
          tone="caution"
          icon={BellRing}
          title={t('signOutPending.title')}
          message={t('signOutPending.message')}
        />
      )}
      <Column gap="xl" justify="center" style={styles.content}>
        {/* On a small phone, the form and its button fit above the keyboard only without this. */}
        {!isKeyboardVisible && <Brand />}
        <SignInForm onForgotPassword={email => navigation.navigate('ForgotPassword', { email })} />
      </Column>
      <Column align="center">
        <LanguagePill />
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
