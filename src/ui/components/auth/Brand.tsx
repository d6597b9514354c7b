import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { useIsShortWindow } from '~/ui/hooks/useIsShortWindow';
import { Column } from '~/ui/presentation/Column';
import { Text } from '~/ui/presentation/Text';

/** The logo, name and tagline. Where height is scarce, the logo is small and beside the name. */
export function Brand(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortWindow() || isLargeText;

  return (
    <Column gap={isCompact ? 'sm' : 'xs'}>
      <View style={[styles.lockup, isCompact && styles.compactLockup]}>
        <Image
          source={require('../../../../assets/images/logo.png')}
          style={isCompact ? styles.compactLogo : styles.logo}
        />
        <Text variant={isCompact ? 'title' : 'value'} role="heading">
          {t('common:appName')}
        </Text>
      </View>
      <Text color="textSecondary" align="center">
        {t('tagline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  lockup: { alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  compactLockup: { flexDirection: 'row', gap: SPACING.md },
  logo: { width: 88, height: 88 },
  compactLogo: { width: 44, height: 44 },
});
