import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { Column } from '~/ui/presentation/Column';
import { DottedText } from '~/ui/presentation/DottedText';
import { IconButton } from '~/ui/presentation/IconButton';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

export interface HeaderSlots {
  title: string;
  /** An array is a path, such as a site and a room. */
  subtitle?: string | readonly string[];
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

interface ScreenHeaderProps extends HeaderSlots {
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} isDirectional label={t('actions.back')} onPress={onBack} />
      )}
      <Column flex={1} style={[styles.texts, !onBack && styles.textsWithoutBack]}>
        <Text variant={onBack ? 'section' : 'title'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'object' && <DottedText variant="barCaption" parts={subtitle} />}
        {typeof subtitle === 'string' && subtitle !== '' && (
          <Text variant="barCaption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  texts: { paddingEnd: SPACING.xs },
  textsWithoutBack: { paddingStart: SPACING.md },
});
