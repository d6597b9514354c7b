import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsManagerOrOwner } from '~/features/Auth/authSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { IconButton } from '~/ui/presentation/IconButton';

/** Renders nothing for an operator. */
export function OverviewButton(): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  if (!useAppSelector(selectIsManagerOrOwner)) return null;
  return (
    <IconButton
      icon={Building2}
      label={t('overview')}
      onPress={() => navigation.navigate('Overview')}
    />
  );
}
