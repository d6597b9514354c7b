import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectMuteForm, serverMutesSlice } from '~/features/Mute/muteSlice';
import { MuteDurationSheet } from '~/ui/components/mute/MuteDurationSheet';
import { MuteList } from '~/ui/components/mute/MuteList';
import { MuteSwitchRow } from '~/ui/components/mute/MuteSwitchRow';
import { RefusedActionsBanner } from '~/ui/components/offlineQueue/RefusedActionsBanner';
import { RequestBanner } from '~/ui/components/RequestBanner';
import type { RootScreenProps } from '~/ui/containers/routes';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useRequest } from '~/ui/hooks/useRequest';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { DetailScreenLayout } from '~/ui/layouts/DetailScreenLayout';
import { Card } from '~/ui/presentation/Card';
import { Divider } from '~/ui/presentation/Divider';
import { InlineError } from '~/ui/presentation/InlineError';

export function MuteSettingsScreen({ navigation }: RootScreenProps<'MuteSettings'>): ReactElement {
  const { t } = useTranslation('mute');
  const request = useRequest(serverMutesSlice);
  const form = useAppSelector(selectMuteForm);
  const now = useServerNow();

  return (
    <DetailScreenLayout
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      onRefresh={request.refresh}
      isRefreshing={request.isRefreshing}
    >
      <RefusedActionsBanner />
      <RequestBanner request={request} noDataTitle={t('loadFailed')} />
      <Card isList>
        <MuteSwitchRow kind="alarms" now={now} />
        <Divider />
        <MuteSwitchRow kind="notifications" now={now} />
      </Card>
      {form.hasSaveFailed && !form.kind && <InlineError message={t('errors.notSaved')} />}
      <MuteList request={request} now={now} />
      {form.kind && <MuteDurationSheet kind={form.kind} now={new Date(now)} />}
    </DetailScreenLayout>
  );
}
