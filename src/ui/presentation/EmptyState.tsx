import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '~/common/constants/colors';
import { SPACING } from '~/common/constants/sizes';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';

import { Button, type ButtonProps } from './Button';
import { Column } from './Column';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  /** What the user can do next. */
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading' | 'variant'>;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  // Large text needs the space, or the action would be out of view.
  const isLargeText = useIsLargeText();
  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={[styles.container, isLargeText && styles.compact]}
    >
      <IconTile icon={icon} tone={tone} isLarge={!isLargeText} />
      <Column gap="xs" style={styles.texts}>
        <Text variant="section" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  compact: { paddingHorizontal: 0, paddingVertical: SPACING.lg },
  action: { minWidth: 160 },
  texts: { maxWidth: 320 },
});
