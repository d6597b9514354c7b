import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SensorState } from './Sensor';

export interface DashboardFilters {
  state: SensorState | null;
  customerId: string | null;
  siteId: string | null;
  roomId: string | null;
  query: string;
}

const NO_FILTERS: DashboardFilters = {
  state: null,
  customerId: null,
  siteId: null,
  roomId: null,
  query: '',
};

export const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState: { filters: NO_FILTERS },
  reducers: {
    stateFilterToggled({ filters }, action: PayloadAction<SensorState>) {
      filters.state = filters.state === action.payload ? null : action.payload;
    },
    customerFilterChanged({ filters }, action: PayloadAction<string | null>) {
      filters.customerId = action.payload;
      filters.siteId = null;
      filters.roomId = null;
    },
    siteFilterChanged({ filters }, action: PayloadAction<string | null>) {
      filters.siteId = action.payload;
      filters.roomId = null;
    },
    /** Shows the whole room: every other filter is cleared. */
    roomFilterChanged(state, action: PayloadAction<string | null>) {
      state.filters = { ...NO_FILTERS, roomId: action.payload };
    },
    searchQueryChanged({ filters }, action: PayloadAction<string>) {
      filters.query = action.payload;
    },
    filtersCleared(state) {
      state.filters = NO_FILTERS;
    },
  },
  selectors: {
    selectDashboardFilters: state => state.filters,
  },
});

export const dashboardVisibilityChanged = createAction<boolean>('dashboard/visibilityChanged');

export const {
  stateFilterToggled,
  customerFilterChanged,
  siteFilterChanged,
  roomFilterChanged,
  searchQueryChanged,
  filtersCleared,
} = dashboardSlice.actions;

export const { selectDashboardFilters } = dashboardSlice.selectors;
