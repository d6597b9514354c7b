import { listStartedMutes, type LocalMute } from '~/features/Mute/localMutes';
import { MUTE_KINDS } from '~/features/Mute/Mute';
import { selectLocalMutes } from '~/features/Mute/muteSelectors';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useServerNow } from '~/ui/hooks/useServerNow';

/** For each kind that is muted now, the mute that ends last. */
export function useStartedMutes(): LocalMute[] {
  const now = useServerNow();
  const mutes = useAppSelector(selectLocalMutes);
  return MUTE_KINDS.flatMap(kind => listStartedMutes(mutes, kind, now).slice(0, 1));
}
