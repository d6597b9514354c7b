import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FileFormat } from '~/common/services/Sharing';
import type { ReportFile } from '~/features/Report/Report';
import { getReportPath } from '~/features/Report/reportFiles';
import { useErrorHaptics } from '~/ui/hooks/useErrorHaptics';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { useServices } from '~/ui/hooks/useServices';
import { Button } from '~/ui/presentation/Button';
import { Column } from '~/ui/presentation/Column';
import { InlineError } from '~/ui/presentation/InlineError';
import { Row } from '~/ui/presentation/Row';

type ReportAction = FileFormat | 'print';

/** On a narrower screen, the three buttons share a line only if two of them have no icon. */
const MIN_WIDTH_FOR_ALL_ICONS = 384;

export function ReportActions({ report }: { report: ReportFile }): ReactElement {
  const { t } = useTranslation('report');
  const { files, printer, sharing } = useServices();
  const [pendingAction, setPendingAction] = useState<ReportAction | null>(null);
  const [failedAction, setFailedAction] = useState<ReportAction | null>(null);
  const isLargeText = useIsLargeText();
  const hasAllIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ALL_ICONS;
  useErrorHaptics(failedAction);

  async function runAction(action: ReportAction): Promise<void> {
    setPendingAction(action);
    setFailedAction(null);
    try {
      if (action === 'print') await printer.printFile(files.getUri(getReportPath(report, 'pdf')));
      else await sharing.shareFile(files.getUri(getReportPath(report, action)), action);
    } catch (error) {
      console.warn(`Action "${action}" failed for report ${report.id}`, error);
      setFailedAction(action);
    }
    setPendingAction(null);
  }

  const getButtonProps = (action: ReportAction): { isLoading: boolean; onPress: () => void } => ({
    isLoading: pendingAction === action,
    onPress: () => void runAction(action),
  });

  return (
    <Column gap="sm">
      {failedAction && (
        <InlineError
          message={t(failedAction === 'print' ? 'preview.printFailed' : 'preview.shareFailed')}
        />
      )}
      <Row gap="sm" wrap>
        <Button
          icon={Share}
          label={t('preview.share')}
          style={isLargeText ? styles.fullLine : styles.button}
          {...getButtonProps('pdf')}
        />
        <Button
          variant="secondary"
          icon={hasAllIcons ? Printer : undefined}
          label={t('preview.print')}
          style={styles.button}
          {...getButtonProps('print')}
        />
        <Button
          variant="secondary"
          icon={hasAllIcons ? Sheet : undefined}
          label={t('preview.csv')}
          accessibilityLabel={t('preview.shareCsv')}
          style={styles.button}
          {...getButtonProps('csv')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, fullLine: { width: '100%' } });
