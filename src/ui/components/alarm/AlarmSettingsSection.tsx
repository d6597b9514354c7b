import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import Siren from 'lucide-react-native/icons/siren';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import uuid from 'react-native-uuid';

import { COLORS } from '~/common/constants/colors';
import { formatError } from '~/common/format/errors';
import { ringStarted } from '~/features/Alarm/alarmSlice';
import { selectDevice, testAlarmRequested } from '~/features/Alarm/deviceSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useErrorHaptics } from '~/ui/hooks/useErrorHaptics';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServices } from '~/ui/hooks/useServices';
import { Badge } from '~/ui/presentation/Badge';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Divider } from '~/ui/presentation/Divider';
import { Icon } from '~/ui/presentation/Icon';
import { InlineError } from '~/ui/presentation/InlineError';
import { ListRow } from '~/ui/presentation/ListRow';
import { SectionHeader } from '~/ui/presentation/SectionHeader';

import { AlarmProblemBanner } from './AlarmProblemBanner';

function TestAlarmRow(): ReactElement {
  const { t } = useTranslation('alarm');
  const dispatch = useAppDispatch();
  const { registeredToken, testAlarmStatus } = useAppSelector(selectDevice);
  const rowProps = { icon: Siren, title: t('settings.testAlarm') };

  if (registeredToken === null) {
    const subtitle = t('settings.testAlarmUnavailable');
    return <ListRow {...rowProps} titleColor="textSecondary" subtitle={subtitle} />;
  }
  const isScheduled = testAlarmStatus === 'scheduled';
  const isBusy = testAlarmStatus !== 'idle';
  return (
    <ListRow
      {...rowProps}
      subtitle={t(isScheduled ? 'settings.testAlarmScheduled' : 'settings.testAlarmHint')}
      disabled={isBusy}
      trailing={
        isBusy ? (
          <ActivityIndicator color={COLORS.accent} />
        ) : (
          <Icon icon={Send} color="accent" isDirectional />
        )
      }
      onPress={() => dispatch(testAlarmRequested())}
    />
  );
}

export function AlarmSettingsSection(): ReactElement {
  const { t } = useTranslation(['alarm', 'mute']);
  const navigation = useNavigation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const { permission, testAlarmError } = useAppSelector(selectDevice);
  useErrorHaptics(testAlarmError);

  return (
    <Column gap="sm">
      <SectionHeader title={t('settings.title')} />
      <AlarmProblemBanner />
      <Card isList>
        <ListRow
          icon={Bell}
          title={t('settings.permission')}
          subtitle={t('settings.permissionHint')}
          value={
            permission && (
              <Badge
                label={t(`settings.${permission}`)}
                tone={permission === 'granted' ? 'normal' : 'danger'}
              />
            )
          }
          trailing={<Icon icon={ExternalLink} isDirectional />}
          onPress={() => pushGateway.openSettings()}
        />
        <Divider />
        <ListRow
          icon={VolumeX}
          title={t('mute:title')}
          subtitle={t('mute:hint')}
          onPress={() => navigation.navigate('MuteSettings')}
        />
        <Divider />
        <ListRow
          icon={Volume2}
          title={t('settings.soundTest')}
          subtitle={t('settings.soundTestHint')}
          trailing={<Icon icon={Play} color="accent" />}
          onPress={() => dispatch(ringStarted({ kind: 'test', ringId: uuid.v4() }))}
        />
        <Divider />
        <TestAlarmRow />
      </Card>
      {testAlarmError && <InlineError message={formatError(language, testAlarmError)} />}
    </Column>
  );
}
