import { MINUTE_MS } from '~/common/constants/time';

import type { SensorState, SensorStatus } from './Sensor';

/** The server's state, or offline once the newest reading is too old at `serverNow`. */
export function getDisplayState(sensor: SensorStatus, serverNow: number): SensorState {
  const isOverdue =
    sensor.lastReadingAt !== null &&
    serverNow - Date.parse(sensor.lastReadingAt) > sensor.offlineAfterMin * MINUTE_MS;
  return isOverdue ? 'offline' : sensor.state;
}

/** Whole minutes since the newest reading, never negative; null when there has been none. */
export function getReadingAgeMin(sensor: SensorStatus, serverNow: number): number | null {
  return sensor.lastReadingAt === null
    ? null
    : Math.max(Math.floor((serverNow - Date.parse(sensor.lastReadingAt)) / MINUTE_MS), 0);
}
