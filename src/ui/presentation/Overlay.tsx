import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '~/common/constants/colors';
import { SPACING } from '~/common/constants/sizes';
import { useDirection } from '~/ui/hooks/useDirection';
import { useIsScreenFocused } from '~/ui/hooks/useIsScreenFocused';

interface OverlayProps {
  isVisible: boolean;
  /** Called for the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  justify: 'center' | 'flex-end';
  children: ReactNode;
}

/**
 * The modal layer under sheets and dialogs. Do not nest it: when two close together, iOS keeps the
 * outer one as an invisible view that blocks every touch.
 */
export function Overlay({ isVisible, onClose, justify, children }: OverlayProps): ReactElement {
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  // An opened alarm pushes another screen, which a modal of this one would cover.
  const isScreenFocused = useIsScreenFocused();

  return (
    <Modal
      visible={isVisible && isScreenFocused}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* A modal is a separate root view and does not inherit the app's layout direction. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { direction }]}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { justifyContent: justify, paddingTop: insets.top + SPACING.lg }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  content: { flex: 1 },
});
