import BatteryLow from 'lucide-react-native/icons/battery-low';

import type { Alert, AlertSeverity } from '~/features/Alert/Alert';
import { getStateIcon } from '~/ui/components/sensorIcons';
import type { IconComponent } from '~/ui/presentation/Icon';

export const SEVERITY_TONES = {
  critical: 'danger',
  warning: 'caution',
  offline: 'offline',
} as const satisfies Record<AlertSeverity, string>;

export function getAlertIcon({
  severity,
  metric,
  direction,
}: Pick<Alert, 'severity' | 'metric' | 'direction'>): IconComponent {
  if (metric === 'battery') return BatteryLow;
  const cause = metric !== 'connectivity' && direction ? { metric, direction } : null;
  return getStateIcon(SEVERITY_TONES[severity], cause);
}
