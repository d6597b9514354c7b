import { useNavigation } from '@react-navigation/native';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRecentTime } from '~/common/format/dates';
import { serverMutesSlice } from '~/features/Mute/muteSlice';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useRequest } from '~/ui/hooks/useRequest';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { Banner } from '~/ui/presentation/Banner';

import { useStartedMutes } from './useStartedMutes';

/** One banner for all that is muted now, so that the sensors stay in view on a small phone. */
export function MuteBanner(): ReactElement | null {
  const { t } = useTranslation('mute');
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useServerNow();
  const startedMutes = useStartedMutes();
  // Another phone of the same user can add or cancel a mute.
  useRequest(serverMutesSlice);

  const [title, ...otherPeriods] = startedMutes.map(({ kind, until }) =>
    t(`kinds.${kind}.mutedUntil`, { time: formatRecentTime(language, until, now) })
  );
  if (!title) return null;
  const syncNotes = startedMutes.flatMap(({ syncStatus }) =>
    syncStatus === 'synced' ? [] : t(`notes.${syncStatus}`)
  );

  return (
    <Banner
      tone={startedMutes.some(({ kind }) => kind === 'alarms') ? 'caution' : 'offline'}
      icon={VolumeX}
      title={title}
      message={[...otherPeriods, ...new Set(syncNotes)].join('\n')}
      action={{ label: t('change'), onPress: () => navigation.navigate('MuteSettings') }}
    />
  );
}
