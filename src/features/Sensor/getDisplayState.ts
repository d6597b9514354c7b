import { MINUTE_MS } from '~/common/constants/time';

import type { SensorState, SensorStatus } from './Sensor';

/** The server's state, or offline once the newest reading is too old at `serverNow`. */
export function getDisplayState(sensor: SensorStatus, serverNow: number): SensorState {
  const isOverdue =
    sensor.lastReadingAt !== null &&
    serverNow - Date.parse(sensor.lastReadingAt) > sensor.offlineAfterMin * MINUTE_MS;
  return isOverdue ? 'offline' : sensor.state;
}
