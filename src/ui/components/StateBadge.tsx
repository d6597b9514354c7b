import type { ReactElement } from 'react';

import { i18n } from '~/common/translations/i18n';
import type { SensorState } from '~/features/Sensor/Sensor';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Badge } from '~/ui/presentation/Badge';

import { getStateIcon, type IconCause } from './sensorIcons';

interface StateBadgeProps {
  state: SensorState;
  cause?: IconCause | null;
}

export function StateBadge({ state, cause }: StateBadgeProps): ReactElement {
  const t = i18n.getFixedT(useLanguage());
  return (
    <Badge
      label={t(`state.${state}`)}
      tone={state}
      icon={getStateIcon(state, cause)}
      isFilled={state === 'danger'}
    />
  );
}
