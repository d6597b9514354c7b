import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type TextFieldProps = FieldProps & Omit<InputProps, 'isInvalid' | 'leading' | 'trailing'>;

/** With `secureTextEntry`, the field has a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  style,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Input
        accessibilityLabel={label}
        isInvalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
              size="md"
              color="textSecondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...props}
      />
    </Field>
  );
}
