import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ColorName } from '~/common/constants/colors';
import { SPACING } from '~/common/constants/sizes';
import type { CountsByState, SensorState } from '~/features/Sensor/Sensor';
import { STATE_ICONS } from '~/ui/components/sensorIcons';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { Column } from '~/ui/presentation/Column';
import { Icon } from '~/ui/presentation/Icon';
import { ProportionBar } from '~/ui/presentation/ProportionBar';
import { Row } from '~/ui/presentation/Row';
import { Tag } from '~/ui/presentation/Tag';
import { Text } from '~/ui/presentation/Text';

const STATES: SensorState[] = ['danger', 'caution', 'offline', 'normal'];

const COLUMN_WEIGHTS = { danger: 4, caution: 4, offline: 6, normal: 4 };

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

function getCountColor(counts: CountsByState, state: SensorState): ColorName {
  return counts[state] > 0 ? LABEL_COLORS[state] : 'textSecondary';
}

/** Every state has a column, so that the counts of a list's cards line up. */
function CountColumns({ counts }: { counts: CountsByState }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      {STATES.map(state => (
        <Column key={state} flex={COLUMN_WEIGHTS[state]}>
          <Row gap="xs">
            <Icon icon={STATE_ICONS[state]} size="sm" color={getCountColor(counts, state)} />
            <Text
              variant="section"
              weight={counts[state] > 0 ? 'bold' : 'regular'}
              color={getCountColor(counts, state)}
            >
              {counts[state]}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {t(`state.${state}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function CountTags({ counts }: { counts: CountsByState }): ReactElement {
  const labels = useStateLabels(counts);
  return (
    <Row wrap style={styles.tags}>
      {labels.map(({ state, label }) => (
        <Tag
          key={state}
          icon={STATE_ICONS[state]}
          label={label}
          color={getCountColor(counts, state)}
        />
      ))}
    </Row>
  );
}

export function StateCounts({ counts }: { counts: CountsByState }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <ProportionBar segments={STATES.map(color => ({ color, weight: counts[color] }))} />
      {isLargeText ? <CountTags counts={counts} /> : <CountColumns counts={counts} />}
    </>
  );
}

const styles = StyleSheet.create({ tags: { columnGap: SPACING.md, rowGap: SPACING.xs } });
