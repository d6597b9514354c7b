import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, TINTS, type Tone } from '~/common/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '~/common/constants/sizes';

import { Column } from './Column';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  /** "danger" is solid red; the other tones are tinted. */
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const isFilled = tone === 'danger';
  return (
    <Row
      gap="md"
      style={[styles.banner, { backgroundColor: isFilled ? COLORS.dangerFilled : TINTS[tone] }]}
    >
      <Icon icon={icon} color={isFilled ? 'text' : tone} />
      <Column flex={1} accessible role="alert" aria-live="polite" style={styles.texts}>
        <Text variant="control">{title}</Text>
        {message ? (
          <Text variant="caption" color={isFilled ? 'text' : 'textSecondary'}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="control" weight="bold" color={isFilled ? 'text' : 'accent'} align="end">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  texts: { paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
