import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COLORS, TINTS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';
import { selectStateCounts } from '~/features/Sensor/dashboardSelectors';
import { selectDashboardFilters, stateFilterToggled } from '~/features/Sensor/dashboardSlice';
import type { SensorState } from '~/features/Sensor/Sensor';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { Icon } from '~/ui/presentation/Icon';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';
import { Touchable } from '~/ui/presentation/Touchable';

import { STATE_ICONS } from '../sensorIcons';

/** The tiles wrap in pairs, so that large text gives two rows of two. */
const TILE_PAIRS: SensorState[][] = [
  ['danger', 'caution'],
  ['offline', 'normal'],
];

/** In a narrower window, the four tiles fit on one row only with less spacing. */
const MIN_REGULAR_WINDOW_WIDTH = 375;

interface TileProps {
  state: SensorState;
  isCompact: boolean;
  isLargeText: boolean;
}

function Tile({ state, isCompact, isLargeText }: TileProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(root => selectStateCounts(root)[state]);
  const isSelected = useAppSelector(root => selectDashboardFilters(root).state === state);
  const label = t(`state.${state}`);
  const color = count > 0 ? state : 'offline';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={`${label}: ${count}`}
      onPress={() => dispatch(stateFilterToggled(state))}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        isLargeText && styles.halfTile,
        isSelected && { borderColor: COLORS[state], backgroundColor: TINTS[state] },
      ]}
    >
      <Row justify="space-between">
        <Text variant="headline" weight="bold" color={color}>
          {count}
        </Text>
        <Icon icon={STATE_ICONS[state]} size="sm" color={color} />
      </Row>
      <Text variant="caption" color={isSelected ? 'text' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The count of each state. A tile also switches the filter for its state on and off. */
export const SummaryTiles = memo(function SummaryTiles(): ReactElement {
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const isLargeText = useIsLargeText();
  const gap = isCompact ? 'xs' : 'sm';

  return (
    <Row wrap gap={gap} align="stretch">
      {TILE_PAIRS.map(states => (
        <Row
          key={states.join()}
          gap={gap}
          align="stretch"
          style={[styles.pair, isLargeText && styles.fullPair]}
        >
          {states.map(state => (
            <Tile key={state} state={state} isCompact={isCompact} isLargeText={isLargeText} />
          ))}
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  pair: { flexGrow: 1, maxWidth: '100%' },
  fullPair: { width: '100%' },
  halfTile: { flexBasis: 0 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  compactTile: { paddingHorizontal: SPACING.xs + SPACING.xxs, borderRadius: RADIUS.md },
});
