import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    networkStatusChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    appStateChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
  },
});

export const reconnected = createAction('connectivity/reconnected');
export const returnedToForeground = createAction('connectivity/returnedToForeground');

export const { networkStatusChanged, appStateChanged } = connectivitySlice.actions;
export const { selectIsOnline, selectIsForeground } = connectivitySlice.selectors;
