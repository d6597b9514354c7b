import BellOff from 'lucide-react-native/icons/bell-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Timer from 'lucide-react-native/icons/timer';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '~/common/format/durations';
import { isolateText } from '~/common/format/text';
import { needsNote, type Alert } from '~/features/Alert/Alert';
import { selectIsAlertMuted } from '~/features/Mute/muteSelectors';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { Tag } from '~/ui/presentation/Tag';

export function useAlertTags(alert: Alert, now: number): ComponentProps<typeof Tag>[] {
  const { t } = useTranslation('alert');
  const language = useLanguage();
  const isMuted = useAppSelector(
    state => alert.muted || selectIsAlertMuted(state, alert.severity, Date.parse(alert.raisedAt))
  );
  const hasPendingResponse =
    alert.isAcknowledgePending ||
    alert.isResolvePending ||
    alert.actions.some(note => note.isPending);

  const tags: ComponentProps<typeof Tag>[] = [];
  if (alert.endedAt === null) {
    const duration = formatDuration(language, now - Date.parse(alert.startedAt));
    tags.push({ label: t('ongoingFor', { duration }), icon: Timer });
  } else if (alert.endReason) {
    const durationMs = Date.parse(alert.endedAt) - Date.parse(alert.startedAt);
    // "Ended" would read as good news for a warning that became critical.
    const isOver = alert.endReason === 'recovered' || alert.endReason === 'resolved_by_user';
    const label = isOver
      ? t('endedAfter', { duration: formatDuration(language, durationMs) })
      : t(`endReason.${alert.endReason}`);
    tags.push({ label, icon: Timer });
  }
  if (alert.status === 'acknowledged' && alert.acknowledgedByName) {
    const name = isolateText(alert.acknowledgedByName);
    tags.push({ label: t('acknowledgedBy', { name }), icon: UserCheck });
  }
  if (needsNote(alert)) {
    tags.push({ label: t('needsNote'), icon: MessageSquareWarning, color: 'caution' });
  }
  if (isMuted) tags.push({ label: t('muted'), icon: BellOff });
  if (hasPendingResponse) tags.push({ label: t('waitingToSend'), icon: CloudUpload });
  return tags;
}
