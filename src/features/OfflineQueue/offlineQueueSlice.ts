import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlainRequest } from '~/common/api/ApiClient';

import type { QueuedRequest } from './QueuedRequest';

interface OfflineQueueState {
  /** A copy of the stored queue, oldest first. */
  items: QueuedRequest[];
}

const initialState: OfflineQueueState = { items: [] };

const selectItems = (state: OfflineQueueState): QueuedRequest[] => state.items;

export const offlineQueueSlice = createSlice({
  name: 'offlineQueue',
  initialState,
  reducers: {
    queueChanged(state, action: PayloadAction<QueuedRequest[]>) {
      state.items = action.payload;
    },
  },
  selectors: {
    selectPendingRequests: createSelector(selectItems, items =>
      items.filter(item => item.refusalCode === null)
    ),
    selectRefusedRequests: createSelector(selectItems, items =>
      items.filter(item => item.refusalCode !== null)
    ),
  },
});

/** Precedes the request's removal from the queue. */
export const requestAccepted = createAction<PlainRequest>('offlineQueue/requestAccepted');

/** Follows the storing of the request's `refusalCode`. */
export const requestRefused = createAction<PlainRequest>('offlineQueue/requestRefused');

/** The payload of both is the id of a refused request. */
export const refusedRequestRetried = createAction<string>('offlineQueue/refusedRequestRetried');
export const refusedRequestDiscarded = createAction<string>('offlineQueue/refusedRequestDiscarded');

export const { queueChanged } = offlineQueueSlice.actions;
export const { selectPendingRequests, selectRefusedRequests } = offlineQueueSlice.selectors;
