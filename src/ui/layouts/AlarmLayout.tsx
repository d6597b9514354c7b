import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';
import { useDirection } from '~/ui/hooks/useDirection';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { useIsShortWindow } from '~/ui/hooks/useIsShortWindow';
import type { IconComponent } from '~/ui/presentation/Icon';
import { PulsingIcon } from '~/ui/presentation/PulsingIcon';
import { Text } from '~/ui/presentation/Text';
import { Touchable } from '~/ui/presentation/Touchable';

const ICON_SHARE_OF_HEIGHT = 0.15;

interface AlarmLayoutProps {
  icon: IconComponent;
  /** The content is long, so a small phone omits the icon. Large text always does. */
  isCrowded?: boolean;
  buttonLabel: string;
  /** Called for the button, Android's back button and VoiceOver's escape gesture. */
  onPress: () => void;
  children: ReactNode;
}

/** A red view that covers the whole app, sheets and dialogs included. */
export function AlarmLayout({
  icon,
  isCrowded = false,
  buttonLabel,
  onPress,
  children,
}: AlarmLayoutProps): ReactElement {
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const hasIcon = !useIsLargeText() && !(isCrowded && isShortWindow);

  const content = (
    <View
      role="alertdialog"
      onAccessibilityEscape={onPress}
      style={[styles.screen, { direction, paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {hasIcon && (
          <View style={styles.icon}>
            <PulsingIcon icon={icon} size={height * ICON_SHARE_OF_HEIGHT} />
          </View>
        )}
        {children}
      </ScrollView>
      <Touchable onPress={onPress} style={styles.button}>
        <Text variant="section" weight="bold" color="dangerFilled" align="center">
          {buttonLabel}
        </Text>
      </Touchable>
    </View>
  );

  // iOS does not present a Modal while a sheet or the share dialog is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal onRequestClose={onPress} statusBarTranslucent navigationBarTranslucent>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dangerFilled },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  icon: { alignItems: 'center' },
  button: {
    minHeight: 68,
    justifyContent: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.xl,
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.xl,
    backgroundColor: COLORS.text,
  },
});
