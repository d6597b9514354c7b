import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isUnavailableError } from '~/common/api/ApiError';
import { createRequestSlice } from '~/common/api/createRequestSlice';
import type { TimestampedData } from '~/common/api/RequestState';
import type { History } from '~/features/History/History';

import { isOlderCopy, type Alert } from './Alert';
import type { AlertFilter, AlertPage } from './alertApi';

export const alertPageSlice = createRequestSlice<'alertPage', AlertPage>('alertPage');
export const alertDetailSlice = createRequestSlice<'alertDetail', Alert>('alertDetail');
export const alertChartSlice = createRequestSlice<'alertChart', History>('alertChart');

interface AlertState {
  filter: AlertFilter;
  /** How many pages of the filtered list the user has scrolled to. */
  pageCount: number;
  /** The newest copy of each alert, from whichever page or detail request returned it. */
  copiesById: Record<string, TimestampedData<Alert>>;
}

const initialState: AlertState = { filter: { status: 'open' }, pageCount: 1, copiesById: {} };

function storeReceivedCopy(state: AlertState, alert: Alert, updatedAt: number): void {
  const stored = state.copiesById[alert.id];
  if (stored && isOlderCopy(alert, stored.data)) return;
  state.copiesById[alert.id] = { data: alert, updatedAt };
}

function storeCachedCopy(state: AlertState, alert: Alert, updatedAt: number): void {
  const stored = state.copiesById[alert.id];
  if (!stored || stored.updatedAt < updatedAt) storeReceivedCopy(state, alert, updatedAt);
}

export const alertSlice = createSlice({
  name: 'alert',
  initialState,
  reducers: {
    alertFilterChanged(state, action: PayloadAction<AlertFilter>) {
      state.filter = action.payload;
      state.pageCount = 1;
    },
    nextAlertPageRequested(state) {
      state.pageCount += 1;
    },
    acceptedResponseApplied(state, { payload: alert }: PayloadAction<Alert>) {
      const stored = state.copiesById[alert.id];
      if (stored) stored.data = alert;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(alertPageSlice.restored, (state, { payload }) =>
        payload.data.items.forEach(alert => storeCachedCopy(state, alert, payload.updatedAt))
      )
      .addCase(alertPageSlice.received, (state, { payload }) =>
        payload.data.items.forEach(alert => storeReceivedCopy(state, alert, payload.updatedAt))
      )
      .addCase(alertDetailSlice.restored, (state, { payload }) =>
        storeCachedCopy(state, payload.data, payload.updatedAt)
      )
      .addCase(alertDetailSlice.received, (state, { payload }) =>
        storeReceivedCopy(state, payload.data, payload.updatedAt)
      )
      .addCase(alertDetailSlice.failed, (state, { payload: { id, error } }) => {
        if (isUnavailableError(error)) delete state.copiesById[id];
      });
  },
  selectors: {
    selectAlertFilter: state => state.filter,
    selectAlertPageCount: state => state.pageCount,
    selectAlertCopies: state => state.copiesById,
  },
});

export const nextAlertPageRetried = createAction('alert/nextAlertPageRetried');

export const { alertFilterChanged, nextAlertPageRequested, acceptedResponseApplied } =
  alertSlice.actions;
export const { selectAlertFilter, selectAlertPageCount, selectAlertCopies } = alertSlice.selectors;
