import { call, debounce, put, select, type SagaGenerator } from 'typed-redux-saga';

import { isApiError } from '~/common/api/ApiError';
import { MINUTE_MS } from '~/common/constants/time';
import { callApi, readCache, writeCache } from '~/common/saga/context';
import type { StorageEntry } from '~/common/storage/StorageEntry';

import { fetchSparklines, MAX_SPARKLINE_SENSOR_COUNT } from './sensorApi';
import { getServerNow } from './sensorSaga';
import { fleetLoaded } from './sensorSlice';
import { parseSparklines } from './sparkline';
import {
  selectSparklines,
  selectVisibleSensorIds,
  sparklineShown,
  sparklinesLoaded,
  type SparklinesBySensorId,
} from './sparklineSlice';

const SPARKLINE_CACHE_ENTRY: StorageEntry<SparklinesBySensorId> = { key: 'sparklines', version: 1 };

const SPARKLINE_MAX_AGE_MS = 5 * MINUTE_MS;

/** Cards that scroll past within this time are never requested. */
const SCROLL_DEBOUNCE_MS = 100;

function* loadVisibleSparklines(): SagaGenerator<void> {
  const sparklines = yield* select(selectSparklines);
  const staleBefore = (yield* getServerNow()) - SPARKLINE_MAX_AGE_MS;
  const sensorIds = [...new Set(yield* select(selectVisibleSensorIds))]
    .filter(sensorId => (sparklines[sensorId]?.to ?? 0) < staleBefore)
    .slice(-MAX_SPARKLINE_SENSOR_COUNT);
  if (sensorIds.length === 0) return;

  try {
    const response = yield* callApi(fetchSparklines, sensorIds);
    yield* put(sparklinesLoaded(parseSparklines(response, sensorIds)));
    yield* writeCache(SPARKLINE_CACHE_ENTRY, yield* select(selectSparklines));
  } catch (error) {
    // A card is complete without its sparkline, and the next refresh requests it again.
    if (!isApiError(error)) throw error;
  }
}

export function* watchSparklines(): SagaGenerator<void> {
  const cached = yield* readCache(SPARKLINE_CACHE_ENTRY);
  if (cached) yield* put(sparklinesLoaded(cached));
  yield* debounce(
    SCROLL_DEBOUNCE_MS,
    [sparklineShown.type, fleetLoaded.type],
    loadVisibleSparklines
  );
  yield* call(loadVisibleSparklines);
}
