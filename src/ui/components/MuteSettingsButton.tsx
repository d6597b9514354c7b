import { useNavigation } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/ui/presentation/IconButton';

export function MuteSettingsButton(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Volume2}
      isDirectional
      label={t('muteSettings')}
      onPress={() => navigation.navigate('MuteSettings')}
    />
  );
}
