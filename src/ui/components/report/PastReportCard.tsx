import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { describeReportFile } from '~/features/Report/describeReportFile';
import type { ReportFile } from '~/features/Report/Report';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Icon } from '~/ui/presentation/Icon';
import { IconButton } from '~/ui/presentation/IconButton';
import { Text } from '~/ui/presentation/Text';
import { Touchable } from '~/ui/presentation/Touchable';

interface PastReportCardProps {
  report: ReportFile;
  onOpen: () => void;
  onDelete: () => void;
}

/** The two controls are siblings, because a screen reader cannot reach a nested one. */
export function PastReportCard({ report, onOpen, onDelete }: PastReportCardProps): ReactElement {
  const { t } = useTranslation('report');
  const language = useLanguage();
  return (
    <Card isList style={styles.card}>
      <Touchable onPress={onOpen} style={styles.content}>
        <Icon icon={FileText} color="accent" size="lg" />
        <Column flex={1} gap="xxs">
          <Text variant="label" numberOfLines={2}>
            {report.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeReportFile(language, report)}
          </Text>
          {report.isFromCache && (
            <Text variant="caption" color="caution">
              {t('past.madeOffline')}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon={Trash}
        size="md"
        color="textSecondary"
        label={t('past.delete', { title: report.title })}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
