import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { selectAuth } from '~/features/Auth/authSlice';
import { LanguagePill } from '~/ui/components/auth/LanguagePill';
import { SignInForm } from '~/ui/components/auth/SignInForm';
import type { RootScreenProps } from '~/ui/containers/routes';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useIsKeyboardVisible } from '~/ui/hooks/useIsKeyboardVisible';
import { ScreenLayout } from '~/ui/layouts/ScreenLayout';
import { Banner } from '~/ui/presentation/Banner';
import { Column } from '~/ui/presentation/Column';
import { Text } from '~/ui/presentation/Text';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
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
        {!isKeyboardVisible && (
          <Column gap="xs" align="center">
            <Image source={require('../../../assets/images/logo.png')} style={styles.logo} />
            <Text variant="value" role="heading" align="center">
              {t('common:appName')}
            </Text>
            <Text color="textSecondary" align="center">
              {t('tagline')}
            </Text>
          </Column>
        )}
        <SignInForm onForgotPassword={email => navigation.navigate('ForgotPassword', { email })} />
      </Column>
      <Column align="center">
        <LanguagePill />
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  logo: { width: 88, height: 88, marginBottom: SPACING.md },
});
