import { createContext, use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, TONE_BORDERS, type Tone } from '~/common/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '~/common/constants/sizes';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';

import { Column } from './Column';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  /** "danger" is solid red; the other tones are outlined. */
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** True where several banners share little space. Only screen readers then get the message. */
export const CompactBannerContext = createContext(false);

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const isFilled = tone === 'danger';
  const isStacked = useIsLargeText();
  const isCompact = use(CompactBannerContext);
  const actionColor = isFilled ? 'text' : 'accent';
  const actionButton = action && (
    <Touchable
      accessibilityLabel={action.label}
      aria-busy={action.isLoading}
      onPress={action.onPress}
      style={[styles.action, !isStacked && styles.inlineAction]}
    >
      {action.isLoading ? (
        <ActivityIndicator color={COLORS[actionColor]} />
      ) : (
        <Text variant="control" weight="bold" color={actionColor}>
          {action.label}
        </Text>
      )}
    </Touchable>
  );

  return (
    <Row
      gap="md"
      style={[styles.banner, isFilled && styles.filled, { borderColor: TONE_BORDERS[tone] }]}
    >
      <View style={isStacked && styles.stackedIcon}>
        <Icon icon={icon} color={isFilled ? 'text' : tone} />
      </View>
      <Column flex={1}>
        <Column
          accessible
          role="alert"
          aria-live="polite"
          accessibilityHint={isCompact ? message : undefined}
          style={!isCompact && styles.texts}
        >
          <Text variant="control">{title}</Text>
          {message && !isCompact ? (
            <Text variant="caption" color={isFilled ? 'text' : 'textSecondary'}>
              {message}
            </Text>
          ) : null}
        </Column>
        {isStacked && actionButton}
      </Column>
      {!isStacked && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    backgroundColor: COLORS.surface,
  },
  filled: { backgroundColor: COLORS.dangerFilled },
  stackedIcon: { alignSelf: 'flex-start', paddingTop: SPACING.md },
  texts: { paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    alignItems: 'flex-start',
  },
  inlineAction: { maxWidth: '40%', alignItems: 'flex-end' },
});
