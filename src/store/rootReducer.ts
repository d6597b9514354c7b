import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { alarmSlice } from '~/features/Alarm/alarmSlice';
import { deviceSlice } from '~/features/Alarm/deviceSlice';
import { alertResponseSlice } from '~/features/Alert/alertResponseSlice';
import {
  alertChartSlice,
  alertDetailSlice,
  alertPageSlice,
  alertSlice,
} from '~/features/Alert/alertSlice';
import { authSlice, signedOut } from '~/features/Auth/authSlice';
import { passwordResetSlice } from '~/features/Auth/passwordResetSlice';
import { connectivitySlice } from '~/features/Connectivity/connectivitySlice';
import { historySlice } from '~/features/History/historySlice';
import { muteFormSlice, serverMutesSlice } from '~/features/Mute/muteSlice';
import { offlineQueueSlice } from '~/features/OfflineQueue/offlineQueueSlice';
import { overviewSlice } from '~/features/Overview/overviewSlice';
import { generationSlice } from '~/features/Report/generationSlice';
import { pastReportsSlice } from '~/features/Report/pastReportsSlice';
import { retiredSensorsSlice } from '~/features/Report/reportSensors';
import { dashboardSlice } from '~/features/Sensor/dashboardSlice';
import { sensorSlice } from '~/features/Sensor/sensorSlice';
import { sparklineSlice } from '~/features/Sensor/sparklineSlice';
import { settingsSlice } from '~/features/Settings/settingsSlice';
import {
  subscriptionDetailSlice,
  subscriptionListSlice,
} from '~/features/Subscription/subscriptionSlice';

const combinedReducer = combineSlices(
  alarmSlice,
  alertChartSlice,
  alertDetailSlice,
  alertPageSlice,
  alertResponseSlice,
  alertSlice,
  authSlice,
  connectivitySlice,
  dashboardSlice,
  deviceSlice,
  generationSlice,
  historySlice,
  muteFormSlice,
  offlineQueueSlice,
  overviewSlice,
  passwordResetSlice,
  pastReportsSlice,
  retiredSensorsSlice,
  sensorSlice,
  serverMutesSlice,
  settingsSlice,
  subscriptionDetailSlice,
  subscriptionListSlice,
  sparklineSlice
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Signing out resets every slice except those that describe the device. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && signedOut.match(action)) {
    return combinedReducer({ connectivity: state.connectivity, settings: state.settings }, action);
  }
  return combinedReducer(state, action);
}
