import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '~/common/format/dates';
import { hasStarted, type LocalMute } from '~/features/Mute/localMutes';
import { muteCancelRequested } from '~/features/Mute/muteSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Badge } from '~/ui/presentation/Badge';
import { Button } from '~/ui/presentation/Button';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { IconTile } from '~/ui/presentation/IconTile';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

import { MUTE_KIND_ICONS } from './muteIcons';

const STATUS_BADGES = {
  active: { tone: 'caution', icon: VolumeX },
  scheduled: { tone: 'offline', icon: CalendarClock },
  pending: { tone: 'caution', icon: CloudUpload },
  cancelPending: { tone: 'caution', icon: CloudUpload },
} as const;

export function MuteCard({ mute, now }: { mute: LocalMute; now: number }): ReactElement {
  const { t } = useTranslation('mute');
  const language = useLanguage();
  const dispatch = useAppDispatch();

  const { syncStatus } = mute;
  const isStarted = hasStarted(mute, now);
  const syncedStatus = isStarted ? 'active' : 'scheduled';
  const status = syncStatus === 'synced' ? syncedStatus : syncStatus;
  const kindName = t(`kinds.${mute.kind}.name`);
  const until = formatDateTime(language, mute.until, now);
  const period = isStarted
    ? t('until', { time: until })
    : t('period', { from: formatDateTime(language, mute.from, now), until });

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start" accessible>
        <IconTile icon={MUTE_KIND_ICONS[mute.kind]} tone={STATUS_BADGES[status].tone} />
        <Column flex={1} gap="xxs">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="label">{kindName}</Text>
            <Badge label={t(`statuses.${status}`)} {...STATUS_BADGES[status]} />
          </Row>
          <Text color="textSecondary">{period}</Text>
          {syncStatus !== 'synced' && (
            <Text variant="caption" color="caution">
              {t(`notes.${syncStatus}`)}
            </Text>
          )}
        </Column>
      </Row>
      {syncStatus !== 'cancelPending' && (
        <Button
          variant="secondary"
          label={t('cancelMute')}
          accessibilityLabel={t('cancelMuteLabel', { kind: kindName, period })}
          onPress={() => dispatch(muteCancelRequested([mute.id]))}
        />
      )}
    </Card>
  );
}
