import {
  call,
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeLatest,
  takeLeading,
  type SagaGenerator,
} from 'typed-redux-saga';

import { isConnectionError, toApiError } from '~/common/api/ApiError';
import { REQUEST_TIMEOUT_MS } from '~/common/api/sendHttpRequest';
import { MINUTE_MS, SECOND_MS } from '~/common/constants/time';
import { getDeviceTimeZone } from '~/common/format/dates';
import { callApi, getServices, readCache, writeCache } from '~/common/saga/context';
import { takeEveryEvent } from '~/common/saga/takeEveryEvent';
import type { StorageEntry } from '~/common/storage/StorageEntry';
import { i18n } from '~/common/translations/i18n';

import { pushTokenObtained } from '../Auth/authSlice';
import {
  reconnected,
  returnedToForeground,
  selectIsOnline,
} from '../Connectivity/connectivitySlice';
import { languageChanged, selectLanguage } from '../Settings/settingsSlice';
import { registerDevice, requestTestAlarm } from './alarmApi';
import { ringStarted } from './alarmSlice';
import {
  permissionChecked,
  registrationFailed,
  registrationRequested,
  registrationSucceeded,
  selectRegisteredToken,
  testAlarmFinished,
  testAlarmRequested,
  testAlarmScheduled,
} from './deviceSlice';

/** Lets an offline launch know that the server already has this phone. */
const REGISTERED_TOKEN: StorageEntry<string> = { key: 'registeredPushToken', version: 1 };

export const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** The server waits 10 s; the rest is for the delivery. */
const TEST_ALARM_TIMEOUT_MS = 20 * SECOND_MS;

function* configureChannels(): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  const t = i18n.getFixedT(yield* select(selectLanguage), 'alarm');
  const names = { alarms: t('channels.alarms'), warnings: t('channels.warnings') };
  yield* call(pushGateway.configureChannels, names);
}

function* getPushToken(): SagaGenerator<string> {
  const { pushGateway } = yield* getServices();
  // iOS never answers while it cannot reach APNs.
  const { token } = yield* race({
    token: call(pushGateway.register),
    timeout: delay(REQUEST_TIMEOUT_MS),
  });
  if (token === undefined) throw new Error(`No push token after ${REQUEST_TIMEOUT_MS} ms`);
  return token;
}

/** Whether an earlier registration holds. `token` is undefined when the provider gave none. */
function* isStillRegistered(token: string | undefined): SagaGenerator<boolean> {
  const registeredToken = yield* select(selectRegisteredToken);
  if (token !== undefined) return token === registeredToken;
  // An offline phone cannot reach the provider, and needs no red banner for that.
  return registeredToken !== null && !(yield* select(selectIsOnline));
}

/** Returns whether the server has accepted the registration. */
function* attemptRegistration(): SagaGenerator<boolean> {
  const { pushGateway } = yield* getServices();
  let token: string | undefined;
  try {
    yield* configureChannels();
    token = yield* getPushToken();
    // Before the request, so that signing out also unregisters a token whose reply was lost.
    yield* put(pushTokenObtained(token));
    yield* callApi(registerDevice, {
      ...(yield* call(pushGateway.getDeviceInfo)),
      token,
      locale: yield* select(selectLanguage),
      timeZone: getDeviceTimeZone(),
    });
    yield* put(registrationSucceeded(token));
    yield* writeCache(REGISTERED_TOKEN, token);
    return true;
  } catch (error) {
    if (!isConnectionError(toApiError(error))) console.warn('Registering the device failed', error);
    if (!(yield* isStillRegistered(token))) yield* put(registrationFailed());
    return false;
  }
}

function* registerWithRetry(): SagaGenerator<void> {
  let delayMs = FIRST_RETRY_DELAY_MS;
  while (!(yield* attemptRegistration())) {
    yield* delay(delayMs);
    delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

function* watchTokenChanges(): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  let latestToken: string | undefined;
  yield* takeEveryEvent(pushGateway.onTokenChange, function* (token) {
    // Each registration reports the token again, which must not start another registration.
    if (token === latestToken) return;
    latestToken = token;
    if (token !== (yield* select(selectRegisteredToken))) yield* put(registrationRequested());
  });
}

function* checkPermission(): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  yield* put(permissionChecked(yield* call(pushGateway.getPermission)));
}

/** Prompts once per launch: on Android the prompt itself ends in a return to the foreground. */
function* watchPermission(): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  try {
    yield* configureChannels();
    yield* call(pushGateway.requestPermission);
  } catch (error) {
    console.warn('Requesting the notification permission failed', error);
  }
  yield* checkPermission();
  // The registration includes the critical alerts permission.
  yield* put(registrationRequested());
  yield* takeLatest(returnedToForeground, checkPermission);
}

function* sendTestAlarm(): SagaGenerator<void> {
  try {
    yield* callApi(requestTestAlarm, yield* getPushToken());
    yield* put(testAlarmScheduled());
    yield* race([take(ringStarted), delay(TEST_ALARM_TIMEOUT_MS)]);
    yield* put(testAlarmFinished(null));
  } catch (error) {
    yield* put(testAlarmFinished(toApiError(error)));
  }
}

export function* watchDevice(): SagaGenerator<void> {
  const registeredToken = yield* readCache(REGISTERED_TOKEN);
  if (registeredToken) yield* put(registrationSucceeded(registeredToken));

  // Registering on each return also restores a token that the server has dropped.
  yield* takeLatest(
    [registrationRequested.type, languageChanged.type, reconnected.type, returnedToForeground.type],
    registerWithRetry
  );
  yield* takeLeading(testAlarmRequested, sendTestAlarm);
  yield* fork(watchTokenChanges);
  yield* fork(watchPermission);
  // The token needs no permission, so an unanswered prompt does not delay the registration.
  yield* put(registrationRequested());
}
