import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PushData } from '~/common/services/PushGateway';

import { getRingKey, listAlertIds, type Ring } from './Ring';

interface AlarmState {
  /** The alarms that are ringing now, oldest first. */
  rings: Ring[];
  /** By ring key. The server repeats a push under the same `ringId`, and a repeat must not ring. */
  handledRingIds: Record<string, string>;
  /** The alerts that the user has opened and the navigator has not shown yet. */
  alertIdsToShow: string[];
}

const initialState: AlarmState = { rings: [], handledRingIds: {}, alertIdsToShow: [] };

export const alarmSlice = createSlice({
  name: 'alarm',
  initialState,
  reducers: {
    ringStarted(state, { payload: ring }: PayloadAction<Ring>) {
      const key = getRingKey(ring);
      state.rings = [...state.rings.filter(other => getRingKey(other) !== key), ring];
      state.handledRingIds[key] = ring.ringId;
    },
    ringTimedOut(state, { payload: ringId }: PayloadAction<string>) {
      state.rings = state.rings.filter(ring => ring.ringId !== ringId);
    },
    /** The user pressed the ringing view's button or a notification. */
    ringsOpened(state, { payload: rings }: PayloadAction<Ring[]>) {
      const openedKeys = new Set(rings.map(getRingKey));
      state.rings = state.rings.filter(ring => !openedKeys.has(getRingKey(ring)));
      for (const ring of rings) state.handledRingIds[getRingKey(ring)] = ring.ringId;
      state.alertIdsToShow = listAlertIds(rings);
    },
    openedAlertsShown(state) {
      state.alertIdsToShow = [];
    },
  },
  selectors: {
    selectRings: state => state.rings,
    selectIsRingHandled: (state, ring: Ring) =>
      state.handledRingIds[getRingKey(ring)] === ring.ringId,
    selectAlertIdsToShow: state => state.alertIdsToShow,
  },
});

/** A push arrived in the open app, muted or not, so sensors and alerts have changed. */
export const pushReceived = createAction<PushData>('alarm/pushReceived');

/** The user is looking at these alerts, so their notifications and repeats can stop. */
export const alertsOpened = createAction<string[]>('alarm/alertsOpened');

export const { ringStarted, ringTimedOut, ringsOpened, openedAlertsShown } = alarmSlice.actions;
export const { selectRings, selectIsRingHandled, selectAlertIdsToShow } = alarmSlice.selectors;
