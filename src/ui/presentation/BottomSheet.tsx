import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';
import { useReducedMotion } from '~/ui/hooks/useReducedMotion';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

const SLIDE_DISTANCE = 96;
const SLIDE_DURATION_MS = 240;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Pass false when the children hold their own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isVisible || isMotionReduced) return;
    translateY.setValue(SLIDE_DISTANCE);
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isVisible, isMotionReduced, translateY]);

  return (
    <Overlay isVisible={isVisible} onClose={onClose} justify="flex-end">
      <Animated.View
        style={[
          styles.sheet,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg), transform: [{ translateY }] },
        ]}
      >
        <Row gap="sm" style={styles.header}>
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('actions.close')} color="textSecondary" onPress={onClose} />
        </Row>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrink]}>{children}</View>
        )}
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: COLORS.sheet,
  },
  header: { paddingStart: SPACING.lg, paddingEnd: SPACING.sm, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  shrink: { flexShrink: 1 },
  aboveFooter: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: COLORS.border },
});
