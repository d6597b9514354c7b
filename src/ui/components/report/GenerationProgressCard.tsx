import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';
import type { GenerationProgress } from '~/features/Report/generationSlice';
import { Button } from '~/ui/presentation/Button';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

/** The percentage that is complete when each step starts. */
const STEP_START_PERCENT = { loading: 5, layout: 60, printing: 80 };

function getPercent({ step, loadedSensorCount, sensorCount }: GenerationProgress): number {
  const { loading, layout } = STEP_START_PERCENT;
  return step === 'loading'
    ? Math.round(loading + ((layout - loading) * loadedSensorCount) / sensorCount)
    : STEP_START_PERCENT[step];
}

interface GenerationProgressCardProps {
  progress: GenerationProgress;
  onCancel: () => void;
}

export function GenerationProgressCard({
  progress,
  onCancel,
}: GenerationProgressCardProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { step, loadedSensorCount, sensorCount } = progress;
  const sensorNumber = Math.min(loadedSensorCount + 1, sensorCount);
  const percent = getPercent(progress);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <ActivityIndicator color={COLORS.accent} aria-hidden />
        <Column flex={1} gap="xxs" aria-live="polite">
          <Text variant="label">{t('progress.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {step === 'loading' && sensorCount > 1
              ? t('progress.loadingSeveral', { sensorNumber, sensorCount })
              : t(`progress.${step}`)}
          </Text>
        </Column>
      </Row>
      <Row gap="lg">
        <View
          accessible
          role="progressbar"
          accessibilityLabel={t('progress.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Button variant="text" label={t('common:actions.cancel')} onPress={onCancel} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  track: {
    flex: 1,
    height: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.surfaceSunken,
  },
  bar: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: COLORS.accent },
});
