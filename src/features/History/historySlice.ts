import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~/common/api/ApiError';
import {
  createFailedState,
  createLoadedState,
  INITIAL_REQUEST_STATE,
  type RequestState,
  type TimestampedData,
} from '~/common/api/RequestState';

import type { SensorDetail } from '../Sensor/Sensor';
import type { ChartRange, RangeKind } from './chartRange';
import type { History } from './History';
import type { ReadingsPage } from './historyApi';

/** The sensor that Sensor Detail shows. */
export interface HistoryState {
  sensorId: string | null;
  detail: RequestState<SensorDetail>;
  range: ChartRange;
  /** One for each kind of range, so that switching back shows its chart at once. */
  histories: Record<RangeKind, RequestState<History>>;
  page: number;
  readings: RequestState<ReadingsPage>;
}

const initialState: HistoryState = {
  sensorId: null,
  detail: INITIAL_REQUEST_STATE,
  range: { kind: 'day' },
  histories: {
    day: INITIAL_REQUEST_STATE,
    week: INITIAL_REQUEST_STATE,
    month: INITIAL_REQUEST_STATE,
    custom: INITIAL_REQUEST_STATE,
  },
  page: 1,
  readings: INITIAL_REQUEST_STATE,
};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    sensorOpened: (state, { payload: sensorId }: PayloadAction<string>) =>
      state.sensorId === sensorId ? state : { ...initialState, sensorId },
    sensorRestored(
      state,
      {
        payload,
      }: PayloadAction<{
        detail?: TimestampedData<SensorDetail>;
        history?: TimestampedData<History>;
      }>
    ) {
      if (!state.detail.data) state.detail = { ...state.detail, ...payload.detail };
      const { day } = state.histories;
      if (!day.data) state.histories.day = { ...day, ...payload.history };
    },
    sensorRefreshRequested(state) {
      state.detail = { ...state.detail, isLoading: true };
    },
    detailLoaded(state, action: PayloadAction<TimestampedData<SensorDetail>>) {
      state.detail = createLoadedState(action.payload);
    },
    detailFailed(state, action: PayloadAction<ApiError>) {
      state.detail = createFailedState(state.detail, action.payload);
    },
    rangeChanged(state, action: PayloadAction<ChartRange>) {
      state.range = action.payload;
      state.histories.custom = INITIAL_REQUEST_STATE;
      state.page = 1;
      state.readings = INITIAL_REQUEST_STATE;
    },
    historyRequested({ histories, range }) {
      histories[range.kind] = { ...histories[range.kind], isLoading: true };
    },
    historyLoaded({ histories, range }, action: PayloadAction<TimestampedData<History>>) {
      histories[range.kind] = createLoadedState(action.payload);
    },
    historyFailed({ histories, range }, action: PayloadAction<ApiError>) {
      histories[range.kind] = createFailedState(histories[range.kind], action.payload);
    },
    readingsPageRequested(state, action: PayloadAction<number>) {
      state.page = action.payload;
      state.readings = { ...state.readings, isLoading: true };
    },
    readingsLoaded(state, action: PayloadAction<TimestampedData<ReadingsPage>>) {
      state.readings = createLoadedState(action.payload);
    },
    readingsFailed(state, action: PayloadAction<ApiError>) {
      state.readings = createFailedState(state.readings, action.payload);
    },
  },
  selectors: {
    /** Never another sensor's data, also while two Sensor Detail screens are on the stack. */
    selectSensorHistory: (state, sensorId: string) =>
      state.sensorId === sensorId ? state : initialState,
  },
});

export const sensorClosed = createAction<string>('history/sensorClosed');

export const {
  sensorOpened,
  sensorRestored,
  sensorRefreshRequested,
  detailLoaded,
  detailFailed,
  rangeChanged,
  historyRequested,
  historyLoaded,
  historyFailed,
  readingsPageRequested,
  readingsLoaded,
  readingsFailed,
} = historySlice.actions;

export const { selectSensorHistory } = historySlice.selectors;
