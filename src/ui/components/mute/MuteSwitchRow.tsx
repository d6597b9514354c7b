import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listStartedMutes } from '~/features/Mute/localMutes';
import type { MuteKind } from '~/features/Mute/Mute';
import { selectLocalMutes } from '~/features/Mute/muteSelectors';
import { muteCancelRequested, muteFormOpened } from '~/features/Mute/muteSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { SwitchRow } from '~/ui/presentation/SwitchRow';

import { MUTE_KIND_ICONS } from './muteIcons';

/** On while `kind` is muted. Switching it on asks for a duration; switching it off cancels. */
export function MuteSwitchRow({ kind, now }: { kind: MuteKind; now: number }): ReactElement {
  const { t } = useTranslation('mute');
  const dispatch = useAppDispatch();
  const muteIds = listStartedMutes(useAppSelector(selectLocalMutes), kind, now)
    .filter(({ syncStatus }) => syncStatus !== 'cancelPending')
    .map(({ id }) => id);

  return (
    <SwitchRow
      icon={MUTE_KIND_ICONS[kind]}
      title={t(`kinds.${kind}.switch`)}
      subtitle={t(`kinds.${kind}.description`)}
      value={muteIds.length > 0}
      onValueChange={isOn => dispatch(isOn ? muteFormOpened(kind) : muteCancelRequested(muteIds))}
    />
  );
}
