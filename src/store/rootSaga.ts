import { call, fork, type SagaGenerator } from 'typed-redux-saga';

import { runWithRestart, type FeatureSaga } from '~/common/saga/runWithRestart';
import { watchAlarms } from '~/features/Alarm/alarmSaga';
import { watchDevice } from '~/features/Alarm/deviceSaga';
import { watchAlertResponses } from '~/features/Alert/alertResponseSaga';
import { watchAlerts } from '~/features/Alert/alertSaga';
import { runAuthentication } from '~/features/Auth/authSaga';
import { watchPasswordReset } from '~/features/Auth/passwordResetSaga';
import { watchConnectivity } from '~/features/Connectivity/connectivitySaga';
import { watchHistory } from '~/features/History/historySaga';
import { watchMutes } from '~/features/Mute/muteSaga';
import { watchOfflineQueue } from '~/features/OfflineQueue/offlineQueueSaga';
import { watchOverview } from '~/features/Overview/overviewSaga';
import { watchReportGeneration } from '~/features/Report/generationSaga';
import { watchPastReports } from '~/features/Report/pastReportsSaga';
import { watchRetiredSensors } from '~/features/Report/reportSensors';
import { watchDashboard } from '~/features/Sensor/dashboardSaga';
import { watchSensors } from '~/features/Sensor/sensorSaga';
import { watchSparklines } from '~/features/Sensor/sparklineSaga';
import { restoreSettings, watchSettings } from '~/features/Settings/settingsSaga';
import { watchSubscriptions } from '~/features/Subscription/subscriptionSaga';

/** Started at sign-in and cancelled at sign-out. */
const USER_SAGAS: FeatureSaga[] = [
  watchSensors,
  watchDashboard,
  watchSparklines,
  watchHistory,
  watchAlerts,
  watchAlertResponses,
  watchOfflineQueue,
  watchAlarms,
  watchDevice,
  watchMutes,
  watchOverview,
  watchPastReports,
  watchReportGeneration,
  watchRetiredSensors,
  watchSubscriptions,
];

/** Started at launch. */
const APP_SAGAS: FeatureSaga[] = [
  watchConnectivity,
  watchSettings,
  watchPasswordReset,
  () => runAuthentication(USER_SAGAS),
];

export function* runRootSaga(): SagaGenerator<void> {
  // The first screen and the device registration both need the language.
  yield* call(runWithRestart, restoreSettings);
  for (const saga of APP_SAGAS) yield* fork(runWithRestart, saga);
}
