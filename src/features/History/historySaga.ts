import type { Action } from '@reduxjs/toolkit';
import {
  call,
  fork,
  put,
  race,
  select,
  take,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';

import { toApiError } from '~/common/api/ApiError';
import { callApi, readCache, writeCache } from '~/common/saga/context';

import { refreshWhileVisible } from '../Sensor/dashboardSaga';
import { fetchSensorDetail } from '../Sensor/sensorApi';
import { getServerNow } from '../Sensor/sensorSaga';
import { selectFleet, selectLocatedSensor } from '../Sensor/sensorSlice';
import { getChartResolution, getRangePeriod } from './chartRange';
import type { Period } from './History';
import { fetchHistory, fetchReadingsPage } from './historyApi';
import { getHistoryCacheEntry, getSensorCacheEntry } from './historyCache';
import {
  detailFailed,
  detailLoaded,
  historyFailed,
  historyLoaded,
  historyRequested,
  rangeChanged,
  readingsFailed,
  readingsLoaded,
  readingsPageRequested,
  selectSensorHistory,
  sensorClosed,
  sensorOpened,
  sensorRefreshRequested,
  sensorRestored,
} from './historySlice';

function* restoreSensor(sensorId: string): SagaGenerator<void> {
  // The cache may hold a sensor that has since left the user's scope.
  if ((yield* select(selectFleet)) && !(yield* select(selectLocatedSensor, sensorId))) return;
  const detail = yield* readCache(getSensorCacheEntry(sensorId));
  const history = yield* readCache(getHistoryCacheEntry(sensorId));
  yield* put(sensorRestored({ detail, history }));
}

function* loadDetail(sensorId: string): SagaGenerator<void> {
  try {
    const loaded = { data: yield* callApi(fetchSensorDetail, sensorId), updatedAt: Date.now() };
    yield* put(detailLoaded(loaded));
    yield* writeCache(getSensorCacheEntry(sensorId), loaded);
  } catch (error) {
    yield* put(detailFailed(toApiError(error)));
  }
}

function* loadHistory(sensorId: string, period: Period, isCached: boolean): SagaGenerator<void> {
  yield* put(historyRequested());
  try {
    const data = yield* callApi(fetchHistory, sensorId, period, getChartResolution(period));
    const loaded = { data, updatedAt: Date.now() };
    yield* put(historyLoaded(loaded));
    if (isCached) yield* writeCache(getHistoryCacheEntry(sensorId), loaded);
  } catch (error) {
    yield* put(historyFailed(toApiError(error)));
  }
}

function* loadReadings(sensorId: string, period: Period, page: number): SagaGenerator<void> {
  try {
    const data = yield* callApi(fetchReadingsPage, sensorId, period, page);
    yield* put(readingsLoaded({ data, updatedAt: Date.now() }));
  } catch (error) {
    yield* put(readingsFailed(toApiError(error)));
  }
}

/** Until the next refresh all pages share one period, so new readings do not shift their rows. */
function* loadRange(sensorId: string): SagaGenerator<void> {
  const { range, page } = yield* select(selectSensorHistory, sensorId);
  const period = getRangePeriod(range, yield* getServerNow());
  yield* fork(loadHistory, sensorId, period, range.kind === 'day');
  yield* takeLatest(readingsPageRequested, ({ payload }) =>
    loadReadings(sensorId, period, payload)
  );
  yield* put(readingsPageRequested(page));
}

function* keepSensorCurrent(sensorId: string): SagaGenerator<void> {
  yield* takeLatest(sensorRefreshRequested, () => loadDetail(sensorId));
  yield* takeLatest([sensorRefreshRequested.type, rangeChanged.type], () => loadRange(sensorId));
  yield* fork(restoreSensor, sensorId);
  yield* call(refreshWhileVisible, sensorRefreshRequested());
}

export function* watchHistory(): SagaGenerator<void> {
  yield* takeLatest(sensorOpened, function* ({ payload: sensorId }) {
    yield* race([
      call(keepSensorCurrent, sensorId),
      take((action: Action) => sensorClosed.match(action) && action.payload === sensorId),
    ]);
  });
}
