import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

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

function storeCopies(state: AlertState, alerts: Alert[], updatedAt: number): void {
  for (const alert of alerts) {
    const stored = state.copiesById[alert.id];
    if (stored && (updatedAt < stored.updatedAt || isOlderCopy(alert, stored.data))) continue;
    state.copiesById[alert.id] = { data: alert, updatedAt };
  }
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
    for (const pageLoaded of [alertPageSlice.restored, alertPageSlice.received]) {
      builder.addCase(pageLoaded, (state, { payload }) =>
        storeCopies(state, payload.data.items, payload.updatedAt)
      );
    }
    for (const alertLoaded of [alertDetailSlice.restored, alertDetailSlice.received]) {
      builder.addCase(alertLoaded, (state, { payload }) =>
        storeCopies(state, [payload.data], payload.updatedAt)
      );
    }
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
