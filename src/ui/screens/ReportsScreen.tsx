import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PastReportList } from '~/ui/components/report/PastReportList';
import { ReportFormSection } from '~/ui/components/report/ReportFormSection';
import type { TabScreenProps } from '~/ui/containers/routes';
import { TabScreenLayout } from '~/ui/layouts/TabScreenLayout';

export function ReportsScreen({ route }: TabScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation('report');
  return (
    <TabScreenLayout title={t('title')} isScrollable={false}>
      <PastReportList header={<ReportFormSection prefilledSensorId={route.params?.sensorId} />} />
    </TabScreenLayout>
  );
}
