import { useNavigation } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/ui/presentation/IconButton';

import { useStartedMutes } from './mute/useStartedMutes';

export function MuteSettingsButton(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const isMuted = useStartedMutes().length > 0;
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      color={isMuted ? 'caution' : 'text'}
      isDirectional
      label={t('muteSettings')}
      onPress={() => navigation.navigate('MuteSettings')}
    />
  );
}
