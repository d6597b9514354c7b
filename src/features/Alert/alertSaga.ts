import { call, put, select, takeEvery, throttle, type SagaGenerator } from 'typed-redux-saga';

import { callApi } from '~/common/saga/context';
import { watchCachedRequests } from '~/common/saga/watchCachedRequests';
import { pushReceived } from '~/features/Alarm/alarmSlice';
import { selectUser } from '~/features/Auth/authSlice';
import { repeatInForeground } from '~/features/Connectivity/repeatInForeground';
import type { History } from '~/features/History/History';
import { requestAccepted, requestRefused } from '~/features/OfflineQueue/offlineQueueSlice';
import { getServerNow } from '~/features/Sensor/sensorSaga';

import { ALERT_STATUSES } from './Alert';
import { fetchAlert, fetchAlertChart, fetchAlertPage, getAlertPageId } from './alertApi';
import { applyResponse, getRespondedAlertId } from './alertResponses';
import { selectAlertPageIds } from './alertSelectors';
import {
  acceptedResponseApplied,
  alertChartSlice,
  alertDetailSlice,
  alertPageSlice,
  nextAlertPageRequested,
  nextAlertPageRetried,
  selectAlertCopies,
} from './alertSlice';

/** A site's outage sends hundreds of pushes at once. */
const PUSH_THROTTLE_MS = 1_000;

/** The first page of each status stays cached for offline use, and the first holds the count. */
function* refreshAlertPages(): SagaGenerator<void> {
  const firstPageIds = ALERT_STATUSES.map(status => getAlertPageId({ status }, 1));
  for (const id of new Set([...firstPageIds, ...(yield* select(selectAlertPageIds))])) {
    yield* put(alertPageSlice.requested({ id }));
  }
}

function* loadLastPage(): SagaGenerator<void> {
  const id = (yield* select(selectAlertPageIds)).at(-1);
  if (id) yield* put(alertPageSlice.requested({ id }));
}

function* loadAlertChart(chartId: string): SagaGenerator<History> {
  return yield* callApi(fetchAlertChart, chartId, yield* getServerNow());
}

/** Keeps the response on screen between leaving the queue and the next fetch. */
function* applyAcceptedResponse({
  payload: request,
}: ReturnType<typeof requestAccepted>): SagaGenerator<void> {
  const alertId = getRespondedAlertId(request);
  if (!alertId) return;
  const user = yield* select(selectUser);
  const copy = (yield* select(selectAlertCopies))[alertId];
  if (user && copy) {
    const context = { user, at: new Date(yield* getServerNow()).toISOString(), isPending: false };
    yield* put(acceptedResponseApplied(applyResponse(copy.data, request, context)));
  }
  yield* call(refreshAlert, alertId);
}

function* refreshAlert(alertId: string | undefined): SagaGenerator<void> {
  if (!alertId) return;
  yield* put(alertDetailSlice.requested({ id: alertId }));
  yield* call(refreshAlertPages);
}

export function* watchAlerts(): SagaGenerator<void> {
  yield* watchCachedRequests({
    slice: alertPageSlice,
    fetchData: id => callApi(fetchAlertPage, id),
    cacheVersion: 1,
  });
  yield* watchCachedRequests({
    slice: alertDetailSlice,
    fetchData: id => callApi(fetchAlert, id),
    cacheVersion: 1,
  });
  yield* watchCachedRequests({
    slice: alertChartSlice,
    fetchData: loadAlertChart,
    cacheVersion: 1,
  });
  yield* takeEvery([nextAlertPageRequested, nextAlertPageRetried], loadLastPage);
  yield* takeEvery(requestAccepted, applyAcceptedResponse);
  yield* takeEvery(requestRefused, ({ payload }) => refreshAlert(getRespondedAlertId(payload)));
  yield* throttle(PUSH_THROTTLE_MS, pushReceived, refreshAlertPages);
  yield* call(repeatInForeground, refreshAlertPages);
}
