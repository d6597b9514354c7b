import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import type { SensorState } from '~/features/Sensor/Sensor';
import { STATE_ICONS } from '~/ui/components/sensorIcons';
import { ProportionBar } from '~/ui/presentation/ProportionBar';
import { Row } from '~/ui/presentation/Row';
import { Tag } from '~/ui/presentation/Tag';

type CountsByState = Record<SensorState, number>;

const BAR_STATES: SensorState[] = ['danger', 'caution', 'offline', 'normal'];

// The colour of "Not reporting" is too close to that of a count of 0.
const LABEL_COLORS = {
  danger: 'danger',
  caution: 'caution',
  offline: 'text',
  normal: 'normal',
} as const;

/** Danger and "Not reporting" are stated even at 0, since they are the two that sound an alarm. */
export function useStateLabels(counts: CountsByState): { state: SensorState; label: string }[] {
  const { t } = useTranslation(['overview', 'common']);
  const states: SensorState[] =
    counts.caution > 0 ? ['danger', 'caution', 'offline'] : ['danger', 'offline'];
  return states.map(state => ({
    state,
    label: t('stateCount', { state: t(`common:state.${state}`), sensorCount: counts[state] }),
  }));
}

export function StateCounts({ counts }: { counts: CountsByState }): ReactElement {
  const labels = useStateLabels(counts);
  return (
    <>
      <ProportionBar segments={BAR_STATES.map(color => ({ color, weight: counts[color] }))} />
      <Row wrap style={styles.tags}>
        {labels.map(({ state, label }) => (
          <Tag
            key={state}
            icon={STATE_ICONS[state]}
            label={label}
            color={counts[state] > 0 ? LABEL_COLORS[state] : 'textSecondary'}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ tags: { columnGap: SPACING.md, rowGap: SPACING.xs } });
