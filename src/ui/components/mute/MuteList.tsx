import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listCurrentMutes } from '~/features/Mute/localMutes';
import { selectLocalMutes } from '~/features/Mute/muteSelectors';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { SectionHeader } from '~/ui/presentation/SectionHeader';
import { Skeleton } from '~/ui/presentation/Skeleton';

import { MuteCard } from './MuteCard';

const SKELETON_HEIGHTS = [140];

interface MuteListProps {
  request: ScreenRequest<unknown>;
  now: number;
}

/** Pending mutes are listed even when the server's mutes could not be loaded. */
export function MuteList({ request, now }: MuteListProps): ReactElement | null {
  const { t } = useTranslation('mute');
  const mutes = listCurrentMutes(useAppSelector(selectLocalMutes), now);
  const { data, error } = request;

  if (data === null && error && mutes.length === 0) return null;
  if (data !== null && mutes.length === 0) {
    return (
      <EmptyState
        icon={Volume2}
        tone="normal"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('listTitle')} />
      {mutes.map(mute => (
        <MuteCard key={mute.id} mute={mute} now={now} />
      ))}
      {data === null && !error && <Skeleton heights={SKELETON_HEIGHTS} />}
    </>
  );
}
