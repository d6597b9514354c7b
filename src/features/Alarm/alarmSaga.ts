import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  fork,
  put,
  select,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';

import { SINGLETON_ID } from '~/common/api/createRequestSlice';
import { callApi, getServices } from '~/common/saga/context';
import { takeEveryEvent } from '~/common/saga/takeEveryEvent';
import type { PushData, PushMessage } from '~/common/services/PushGateway';
import { i18n } from '~/common/translations/i18n';

import { selectAuthStatus, selectUser } from '../Auth/authSlice';
import { selectIsAlertMuted } from '../Mute/muteSelectors';
import { serverMutesSlice } from '../Mute/muteSlice';
import { reportAlarmOpened } from './alarmApi';
import {
  alarmMuted,
  alertsOpened,
  pushReceived,
  ringsOpened,
  ringStarted,
  ringTimedOut,
  selectIsRingHandled,
  selectRings,
} from './alarmSlice';
import { registrationSucceeded, selectRegisteredToken } from './deviceSlice';
import { isWarning, listAlertRings, RING_DURATION_MS } from './Ring';

function logFailure(operation: string): (error: unknown) => void {
  return error => console.warn(`${operation} failed`, error);
}

function* isPushMuted(data: PushData): SagaGenerator<boolean> {
  // `sentAt` is the server's time, so a wrong phone clock cannot prolong a mute.
  return (
    data.kind === 'alert' &&
    (yield* select(selectIsAlertMuted, data.severity, Date.parse(data.sentAt)))
  );
}

/** The server sends nothing during a mute, so another phone may have cancelled this one. */
function* ringIfMuteWasCancelled(data: PushData): SagaGenerator<void> {
  yield* put(serverMutesSlice.requested({ id: SINGLETON_ID }));
  yield* take([serverMutesSlice.received, serverMutesSlice.failed]);
  if (!(yield* isPushMuted(data))) yield* put(ringStarted(data));
}

function* handleMessage({ data, present }: PushMessage): SagaGenerator<void> {
  // The phone can still get pushes that were sent to its previous user.
  const isForUser = data.userId === (yield* select(selectUser))?.id;
  if (!isForUser || (yield* select(selectIsRingHandled, data))) return present('hidden');

  if (yield* isPushMuted(data)) {
    present('hidden');
    if (!isWarning(data)) yield* put(alarmMuted(data));
  } else if (isWarning(data)) {
    // On Android the warning's sound would cut off a ringing alarm.
    present((yield* select(selectRings)).length > 0 ? 'silent' : 'normal');
  } else {
    // The alarm player makes the sound.
    present('silent');
    yield* put(ringStarted(data));
  }
  yield* put(pushReceived(data));
}

function* handleOpenedNotification(data: PushData): SagaGenerator<void> {
  yield* put(ringsOpened([data]));
}

function* limitRingDuration({ payload }: ReturnType<typeof ringStarted>): SagaGenerator<void> {
  yield* delay(RING_DURATION_MS);
  yield* put(ringTimedOut(payload.ringId));
}

/** Plays while any alarm rings. One loop makes the calls, so a stop never overtakes a start. */
function* controlAlarmPlayer(): SagaGenerator<void> {
  const { alarmPlayer } = yield* getServices();
  const ringChanges = yield* actionChannel(
    [ringStarted.type, ringTimedOut.type, ringsOpened.type],
    buffers.sliding<Action>(1)
  );
  let playingRingId: string | undefined;
  try {
    while (true) {
      const latestRingId = (yield* select(selectRings)).at(-1)?.ringId;
      if (latestRingId !== playingRingId) {
        playingRingId = latestRingId;
        const title = i18n.t('alarm:ringing.notificationTitle');
        const change = latestRingId ? alarmPlayer.start(title) : alarmPlayer.stop();
        yield* call(() => change.catch(logFailure('Starting or stopping the alarm sound')));
      }
      yield* take(ringChanges);
    }
  } finally {
    ringChanges.close();
    alarmPlayer.stop().catch(logFailure('Stopping the alarm sound'));
  }
}

function* stopNotifications(alertIds: string[]): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  pushGateway.dismiss(alertIds).catch(logFailure('Dismissing notifications'));
  const token =
    (yield* select(selectRegisteredToken)) ?? (yield* take(registrationSucceeded)).payload;
  try {
    for (const alertId of alertIds) yield* callApi(reportAlarmOpened, alertId, token);
  } catch {
    // There is no retry: the server's repeats end by themselves within 2 min.
  }
}

function* dismissNotificationsOnSignOut(): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  // After an expired session the notifications stay, because their alarms still need a response.
  if ((yield* select(selectAuthStatus)) === 'signingOut') {
    pushGateway.dismissAll().catch(logFailure('Dismissing notifications'));
  }
}

export function* watchAlarms(): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  yield* fork(controlAlarmPlayer);
  yield* takeEvery(ringStarted, limitRingDuration);
  yield* takeEvery(alarmMuted, ({ payload }) => ringIfMuteWasCancelled(payload));
  yield* takeEvery(alertsOpened, ({ payload }) => stopNotifications(payload));
  yield* takeEvery(ringsOpened, ({ payload }) =>
    stopNotifications(listAlertRings(payload).map(({ alertId }) => alertId))
  );
  yield* fork(() => takeEveryEvent(pushGateway.onOpen, handleOpenedNotification));
  try {
    yield* takeEveryEvent(pushGateway.onMessage, handleMessage);
  } finally {
    yield* dismissNotificationsOnSignOut();
  }
}
