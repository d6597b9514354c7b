import { createSelector } from '@reduxjs/toolkit';

import type { RequestState } from '~/common/api/RequestState';
import { selectUser } from '~/features/Auth/authSlice';
import { selectPendingRequests } from '~/features/OfflineQueue/offlineQueueSlice';

import type { Alert } from './Alert';
import { getAlertPageId, type AlertPage } from './alertApi';
import { applyResponse, getRespondedAlertId } from './alertResponses';
import {
  alertPageSlice,
  selectAlertCopies,
  selectAlertFilter,
  selectAlertPageCount,
} from './alertSlice';

const OPEN_ALERTS_PAGE_ID = getAlertPageId({ status: 'open' }, 1);

type AlertPageState = Parameters<typeof alertPageSlice.selectRequest>[0];

/** Every alert on this phone, with the queued responses applied. */
export const selectAlertsById = createSelector(
  [selectAlertCopies, selectPendingRequests, selectUser],
  (copiesById, pendingRequests, user): Map<string, Alert> => {
    const alertsById = new Map(Object.values(copiesById).map(({ data }) => [data.id, data]));
    for (const { request, queuedAt } of pendingRequests) {
      const alert = alertsById.get(getRespondedAlertId(request) ?? '');
      if (!alert || !user) continue;
      const at = new Date(queuedAt).toISOString();
      alertsById.set(alert.id, applyResponse(alert, request, { user, at, isPending: true }));
    }
    return alertsById;
  }
);

/** The server's count, less the alerts that have left the open status since it was taken. */
export const selectOpenAlertCount = createSelector(
  [
    (state: AlertPageState) => alertPageSlice.selectRequest(state, OPEN_ALERTS_PAGE_ID).data,
    selectAlertsById,
  ],
  (page, alertsById): number => {
    if (!page) return 0;
    const handledAlerts = page.items.filter(({ id }) => alertsById.get(id)?.status !== 'open');
    return page.openCount - handledAlerts.length;
  }
);

export const selectAlertPageIds = createSelector(
  [selectAlertFilter, selectAlertPageCount],
  (filter, pageCount): string[] =>
    Array.from({ length: pageCount }, (_, index) => getAlertPageId(filter, index + 1))
);

export interface AlertList {
  /** Newest first. */
  alerts: Alert[];
  /** When the first page was received. Null while there is nothing to show. */
  updatedAt: number | null;
  nextPageState: 'none' | 'available' | 'loading' | 'failed';
}

function getNextPageState(lastRequest?: RequestState<AlertPage>): AlertList['nextPageState'] {
  if (!lastRequest?.data)
    return lastRequest?.error && !lastRequest.isLoading ? 'failed' : 'loading';
  const { page, pageSize, totalCount } = lastRequest.data;
  return page * pageSize < totalCount ? 'available' : 'none';
}

export const selectAlertList = createSelector(
  [
    (state: AlertPageState) => state.alertPage,
    selectAlertFilter,
    selectAlertPageIds,
    selectAlertsById,
  ],
  (requestsById, filter, pageIds, alertsById): AlertList => {
    let requests = pageIds.map(pageId => requestsById[pageId]);
    // Offline, a severity that was never loaded is taken from the cached list of all severities.
    const isFallback = Boolean(requests[0]?.error && !requests[0].data);
    if (isFallback) requests = [requestsById[getAlertPageId({ status: filter.status }, 1)]];

    const listedIds = new Set(
      requests.flatMap(request => request?.data?.items ?? []).map(({ id }) => id)
    );
    const alerts = [...alertsById.values()]
      .filter(
        alert => listedIds.has(alert.id) || alert.isAcknowledgePending || alert.isResolvePending
      )
      .filter(alert => alert.status === filter.status)
      .filter(alert => !filter.severity || alert.severity === filter.severity)
      .sort((a, b) => b.startedAt.localeCompare(a.startedAt));

    const nextPageState = isFallback ? 'none' : getNextPageState(requests.at(-1));
    return { alerts, updatedAt: requests[0]?.updatedAt ?? null, nextPageState };
  }
);
