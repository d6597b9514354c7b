import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '~/common/api/ApiError';
import type { NotificationPermission } from '~/common/services/PushGateway';

/** Why an alarm would not sound on this phone. */
export type AlarmProblem = 'denied' | 'silenced' | 'unregistered';

interface DeviceState {
  /** Null until the user has answered the system's prompt. */
  permission: NotificationPermission | null;
  /** The push token that the server has for this user. */
  registeredToken: string | null;
  hasRegistrationFailed: boolean;
  testAlarmStatus: 'idle' | 'requesting' | 'scheduled';
  testAlarmError: ApiError | null;
}

const initialState: DeviceState = {
  permission: null,
  registeredToken: null,
  hasRegistrationFailed: false,
  testAlarmStatus: 'idle',
  testAlarmError: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    registrationSucceeded(state, action: PayloadAction<string>) {
      state.registeredToken = action.payload;
      state.hasRegistrationFailed = false;
    },
    registrationFailed(state) {
      state.hasRegistrationFailed = true;
    },
    testAlarmRequested(state) {
      state.testAlarmStatus = 'requesting';
      state.testAlarmError = null;
    },
    testAlarmScheduled(state) {
      state.testAlarmStatus = 'scheduled';
    },
    testAlarmFinished(state, action: PayloadAction<ApiError | null>) {
      state.testAlarmStatus = 'idle';
      state.testAlarmError = action.payload;
    },
  },
  selectors: {
    selectDevice: state => state,
    selectRegisteredToken: state => state.registeredToken,
    selectAlarmProblem: ({ permission, hasRegistrationFailed }): AlarmProblem | null => {
      if (permission === 'denied' || permission === 'silenced') return permission;
      return hasRegistrationFailed ? 'unregistered' : null;
    },
  },
});

export const registrationRequested = createAction('device/registrationRequested');

export const {
  permissionChecked,
  registrationSucceeded,
  registrationFailed,
  testAlarmRequested,
  testAlarmScheduled,
  testAlarmFinished,
} = deviceSlice.actions;
export const { selectDevice, selectRegisteredToken, selectAlarmProblem } = deviceSlice.selectors;
