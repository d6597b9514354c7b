import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKGROUND_GRADIENT, COLORS } from '~/common/constants/colors';
import { SPACING } from '~/common/constants/sizes';
import { RefreshControl } from '~/ui/presentation/RefreshControl';

export interface ScreenSlots {
  /** Filters and banners that stay above the scrolling content. */
  toolbar?: ReactNode;
  /** Actions that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the children are a list; give that list `LIST_CONTENT_STYLE`. */
  isScrollable?: boolean;
  /** Enables pull to refresh on scrollable content. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children: ReactNode;
}

interface ScreenLayoutProps extends ScreenSlots {
  header?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
}

/** Fills the list's height, so that an empty state is centred. */
export const LIST_CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.lg,
};

export function ScreenLayout({
  header,
  toolbar,
  footer,
  hasTabBar = false,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <LinearGradient colors={BACKGROUND_GRADIENT} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: Math.max(insets.top, SPACING.md) }]}
      >
        {header}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: contentInset + SPACING.lg }]}
            refreshControl={
              onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, { paddingBottom: contentInset }]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, SPACING.lg) }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.bar,
  },
});
