import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. Defaults to "Search". */
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = placeholder ?? t('actions.search');

  return (
    <Input
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={t('actions.clearSearch')}
            size="md"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
