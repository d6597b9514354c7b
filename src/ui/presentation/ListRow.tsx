import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '~/common/constants/colors';
import { SPACING } from '~/common/constants/sizes';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';

import { Column } from './Column';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'accessibilityLabel' | 'disabled'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Secondary text, or a badge, at the end of the row. */
  value?: ReactNode;
  /** Replaces the chevron of a pressable row. `null` shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  iconColor,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} isDirectional />,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {/* Large text needs the icon's width. */}
      {icon && !isLargeText && <Icon icon={icon} color={iconColor} />}
      {/* A value that does not fit beside the title wraps below it. */}
      <Row flex={1} wrap justify="space-between" style={styles.texts}>
        <Column gap="xxs" style={styles.shrink}>
          <Text color={titleColor}>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {typeof value === 'string' ? (
          <Text color="textSecondary" style={styles.shrink}>
            {value}
          </Text>
        ) : (
          value
        )}
      </Row>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export const LIST_ROW_HEIGHT = 52;

const styles = StyleSheet.create({
  row: {
    minHeight: LIST_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { columnGap: SPACING.md, rowGap: SPACING.xs },
  shrink: { flexShrink: 1 },
});
