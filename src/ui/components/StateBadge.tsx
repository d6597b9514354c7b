import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SensorState } from '~/features/Sensor/Sensor';
import { Badge } from '~/ui/presentation/Badge';

import { getStateIcon, type IconCause } from './sensorIcons';

interface StateBadgeProps {
  state: SensorState;
  cause?: IconCause | null;
}

export function StateBadge({ state, cause }: StateBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`state.${state}`)}
      tone={state}
      icon={getStateIcon(state, cause)}
      isFilled={state === 'danger'}
    />
  );
}
