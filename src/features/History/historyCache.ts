import type { TimestampedData } from '~/common/api/RequestState';
import type { StorageEntry } from '~/common/storage/StorageEntry';

import type { SensorDetail } from '../Sensor/Sensor';
import type { History } from './History';

// The cache evicts the least recently written entries, which bounds the number of sensors.

/** The 24 h before the sensor was last viewed, one bucket a reading. */
export function getHistoryCacheEntry(sensorId: string): StorageEntry<TimestampedData<History>> {
  return { key: `history:${sensorId}`, version: 1 };
}

export function getSensorCacheEntry(sensorId: string): StorageEntry<TimestampedData<SensorDetail>> {
  return { key: `sensor:${sensorId}`, version: 1 };
}
