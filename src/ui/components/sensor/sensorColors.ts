import type { ColorName } from '~/common/constants/colors';
import type { Metric } from '~/features/History/History';
import { LOW_BATTERY_PERCENT, type SensorState, type SensorStatus } from '~/features/Sensor/Sensor';

/** The state's colour for the value that causes the state, and undefined for any other value. */
export function getMetricColor(
  sensor: SensorStatus,
  state: SensorState,
  metric: Metric
): ColorName | undefined {
  if (state === 'offline') return 'offline';
  return state !== 'normal' && sensor.stateCause?.metric === metric ? state : undefined;
}

export function getBatteryColor({ battery }: SensorStatus): ColorName | undefined {
  return battery !== null && battery <= LOW_BATTERY_PERCENT ? 'caution' : undefined;
}
