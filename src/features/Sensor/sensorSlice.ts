import { createSelector, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~/common/api/ApiError';
import {
  INITIAL_REQUEST_STATE,
  type RequestState,
  type TimestampedData,
} from '~/common/api/RequestState';

import { locateSensors } from './locateSensors';
import type { Fleet } from './Sensor';

interface FleetState {
  fleet: RequestState<Fleet>;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /**
   * The server time at which "not reporting" was last evaluated. It advances on a timer and when
   * a refresh ends, so that an old cache does not turn grey just before the first refresh lands.
   */
  stateEvaluatedAt: number;
}

const initialState: FleetState = {
  fleet: INITIAL_REQUEST_STATE,
  clockOffsetMs: 0,
  stateEvaluatedAt: 0,
};

function storeFleet(state: FleetState, { data, updatedAt }: TimestampedData<Fleet>): void {
  const serverTime = Date.parse(data.serverTime);
  // Immer skips a frozen value, and would otherwise visit and freeze each sensor.
  state.fleet.data = freeze(data);
  state.fleet.updatedAt = updatedAt;
  state.clockOffsetMs = serverTime - updatedAt;
  state.stateEvaluatedAt = serverTime;
}

const getLocatedSensors = createSelector([(state: FleetState) => state.fleet.data], fleet =>
  fleet ? locateSensors(fleet) : []
);

const getLocatedSensorsById = createSelector(
  [getLocatedSensors],
  sensors => new Map(sensors.map(located => [located.sensor.sensorId, located]))
);

export const sensorSlice = createSlice({
  name: 'sensor',
  initialState,
  reducers: {
    fleetRequested(state) {
      state.fleet.isLoading = true;
    },
    fleetRestored(state, action: PayloadAction<TimestampedData<Fleet>>) {
      if (!state.fleet.data) storeFleet(state, action.payload);
    },
    fleetLoaded(state, action: PayloadAction<TimestampedData<Fleet>>) {
      storeFleet(state, action.payload);
      state.fleet.isLoading = false;
      state.fleet.error = null;
    },
    fleetFailed(state, action: PayloadAction<ApiError>) {
      state.fleet.isLoading = false;
      state.fleet.error = action.payload;
    },
    clockTicked(state, action: PayloadAction<number>) {
      state.stateEvaluatedAt = action.payload + state.clockOffsetMs;
    },
  },
  selectors: {
    selectFleetRequest: state => state.fleet,
    selectFleet: state => state.fleet.data,
    selectClockOffsetMs: state => state.clockOffsetMs,
    selectStateEvaluatedAt: state => state.stateEvaluatedAt,
    /** Ordered by site, room and sensor name. */
    selectLocatedSensors: getLocatedSensors,
    selectLocatedSensor: (state, sensorId: string) => getLocatedSensorsById(state).get(sensorId),
  },
});

export const { fleetRequested, fleetRestored, fleetLoaded, fleetFailed, clockTicked } =
  sensorSlice.actions;

export const {
  selectFleetRequest,
  selectFleet,
  selectClockOffsetMs,
  selectStateEvaluatedAt,
  selectLocatedSensors,
  selectLocatedSensor,
} = sensorSlice.selectors;
