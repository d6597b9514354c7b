import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { MIN_TOUCH_TARGET, SPACING } from '~/common/constants/sizes';
import { detectScript, FONT_FAMILIES, TEXT_VARIANTS } from '~/common/constants/typography';
import { useDirection } from '~/ui/hooks/useDirection';

import { fieldStyles } from './Field';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The text box shared by `TextField` and `SearchField`. */
export function Input({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const direction = useDirection();
  const script = detectScript(props.value || props.placeholder || '');

  return (
    <View
      style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        cursorColor={COLORS.accent}
        selectionColor={COLORS.accent}
        placeholderTextColor={COLORS.offline}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          // Unlike Text, TextInput does not mirror its alignment.
          {
            fontFamily: FONT_FAMILIES[script].regular,
            textAlign: direction === 'rtl' ? 'right' : 'left',
          },
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { paddingStart: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    color: COLORS.text,
    fontSize: TEXT_VARIANTS.label.fontSize,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 180,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
