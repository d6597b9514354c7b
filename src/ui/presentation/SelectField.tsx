import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';

import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string;
  placeholder?: string;
  /** Replaces the chevron. */
  icon?: IconComponent;
  onPress: () => void;
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function SelectField({
  value,
  placeholder = '',
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[fieldStyles.box, styles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
      >
        <Text color={value ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
          {text}
        </Text>
        <Icon icon={icon ?? ChevronRight} isDirectional={!icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  value: { flex: 1 },
});
