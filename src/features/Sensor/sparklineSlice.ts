import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';

import type { Sparkline } from './sparkline';

/** Bounds the memory and the cache entry, however far the user scrolls. */
const MAX_STORED_SPARKLINE_COUNT = 100;

export type SparklinesBySensorId = Record<string, Sparkline>;

interface SparklineState {
  /** The sensors whose cards the list has mounted. */
  visibleSensorIds: string[];
  bySensorId: SparklinesBySensorId;
}

const initialState: SparklineState = { visibleSensorIds: [], bySensorId: {} };

export const sparklineSlice = createSlice({
  name: 'sparkline',
  initialState,
  reducers: {
    // Each card dispatches these two, and no component reads their result.
    sparklineShown: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, action: PayloadAction<string>) {
        state.visibleSensorIds.push(action.payload);
      },
    },
    sparklineHidden: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, action: PayloadAction<string>) {
        const index = state.visibleSensorIds.indexOf(action.payload);
        if (index >= 0) state.visibleSensorIds.splice(index, 1);
      },
    },
    sparklinesLoaded(state, action: PayloadAction<SparklinesBySensorId>) {
      const newestFirst = Object.entries({ ...state.bySensorId, ...action.payload }).sort(
        ([, a], [, b]) => b.to - a.to
      );
      state.bySensorId = Object.fromEntries(
        newestFirst.filter(
          ([sensorId], index) =>
            index < MAX_STORED_SPARKLINE_COUNT || state.visibleSensorIds.includes(sensorId)
        )
      );
    },
  },
  selectors: {
    selectVisibleSensorIds: state => state.visibleSensorIds,
    selectSparklines: state => state.bySensorId,
    selectSparkline: (state, sensorId: string) => state.bySensorId[sensorId],
  },
});

export const { sparklineShown, sparklineHidden, sparklinesLoaded } = sparklineSlice.actions;

export const { selectVisibleSensorIds, selectSparklines, selectSparkline } =
  sparklineSlice.selectors;
