import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeReportFile } from '~/features/Report/describeReportFile';
import { selectPastReport } from '~/features/Report/pastReportsSlice';
import { getReportPath } from '~/features/Report/reportFiles';
import { ReportActions } from '~/ui/components/report/ReportActions';
import type { RootScreenProps } from '~/ui/containers/routes';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServices } from '~/ui/hooks/useServices';
import { DetailScreenLayout } from '~/ui/layouts/DetailScreenLayout';
import { Banner } from '~/ui/presentation/Banner';
import { EmptyState } from '~/ui/presentation/EmptyState';

export function ReportPreviewScreen({
  navigation,
  route,
}: RootScreenProps<'ReportPreview'>): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { files, PdfViewer } = useServices();
  const report = useAppSelector(state => selectPastReport(state, route.params.reportId));
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleViewerError = useCallback(() => setIsUnreadable(true), []);

  if (!report || isUnreadable) {
    return (
      <DetailScreenLayout
        title={report?.title ?? t('preview.title')}
        subtitle={report && describeReportFile(language, report)}
        onBack={navigation.goBack}
      >
        <EmptyState
          icon={FileX}
          tone="caution"
          title={t('preview.unreadableTitle')}
          message={t('preview.unreadableMessage')}
          action={{ label: t('common:actions.goBack'), onPress: navigation.goBack }}
        />
      </DetailScreenLayout>
    );
  }

  const offlineBanner = report.isFromCache && (
    <Banner
      tone="caution"
      icon={CloudOff}
      title={t('past.madeOffline')}
      // The banner does not scroll, and each page of the PDF has the same warning.
      message={isLargeText ? undefined : t('preview.offlineMessage')}
    />
  );
  return (
    <DetailScreenLayout
      title={report.title}
      subtitle={describeReportFile(language, report)}
      toolbar={offlineBanner}
      footer={<ReportActions report={report} />}
      isScrollable={false}
      onBack={navigation.goBack}
    >
      <PdfViewer uri={files.getUri(getReportPath(report, 'pdf'))} onError={handleViewerError} />
    </DetailScreenLayout>
  );
}
