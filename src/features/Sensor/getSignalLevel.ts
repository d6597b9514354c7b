import type { SensorState, SensorStatus } from './Sensor';

/** From 0 to 4. The last level of a sensor that is not reporting is out of date, so it is 0. */
export function getSignalLevel({ signal }: SensorStatus, state: SensorState): number {
  return state === 'offline' ? 0 : (signal ?? 0);
}
