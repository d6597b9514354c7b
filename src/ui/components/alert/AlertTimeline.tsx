import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRecentTime } from '~/common/format/dates';
import { joinWithDots } from '~/common/format/text';
import type { Alert } from '~/features/Alert/Alert';
import { buildAlertTimeline, type TimelineEntryType } from '~/features/Alert/alertTimeline';
import { formatTimelineEntry } from '~/features/Alert/describeAlert';
import { selectUser } from '~/features/Auth/authSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Icon, type IconComponent } from '~/ui/presentation/Icon';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

const ENTRY_ICONS: Record<TimelineEntryType, IconComponent> = {
  raised: Siren,
  sounded_again: BellRing,
  managers_emailed: Mail,
  extended: Timer,
  acknowledged: Check,
  note: MessageSquare,
  ended: Flag,
  resolved: CircleCheck,
};

/** Notes and events, newest first. */
export function AlertTimeline({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alert');
  const language = useLanguage();
  const now = useServerNow();
  const userId = useAppSelector(state => selectUser(state)?.id);

  return (
    <Card gap="lg">
      {buildAlertTimeline(alert)
        .reverse()
        .map((entry, index) => (
          <Row key={index} gap="md" align="flex-start" accessible>
            <Icon icon={ENTRY_ICONS[entry.type]} color="textSecondary" />
            <Column flex={1} gap="xxs">
              <Text>{formatTimelineEntry(language, alert, entry)}</Text>
              <Text variant="caption" color="textSecondary">
                {joinWithDots([
                  entry.userId === userId ? t('timeline.you') : entry.userName,
                  formatRecentTime(language, entry.at, now),
                  entry.isPending && t('waitingToSend'),
                ])}
              </Text>
            </Column>
          </Row>
        ))}
    </Card>
  );
}
