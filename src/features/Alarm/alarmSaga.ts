import type { Action } from '@reduxjs/toolkit';
import { buffers, channel } from 'redux-saga';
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

import { callApi, getServices } from '~/common/saga/context';
import { takeEveryEvent } from '~/common/saga/takeEveryEvent';
import type { PushMessage } from '~/common/services/PushGateway';
import { i18n } from '~/common/translations/i18n';

import { selectAuthStatus, selectUser } from '../Auth/authSlice';
import { reportAlarmOpened } from './alarmApi';
import {
  alertsOpened,
  pushReceived,
  ringsOpened,
  ringStarted,
  ringTimedOut,
  selectIsRingHandled,
  selectRings,
} from './alarmSlice';
import { registrationSucceeded, selectRegisteredToken } from './deviceSlice';
import { isPushMuted } from './isPushMuted';
import { getRingKey, isWarning, listAlertIds, RING_DURATION_MS } from './Ring';

function logFailure(operation: string): (error: unknown) => void {
  return error => console.warn(`${operation} failed`, error);
}

function* handleMessage({ data, present }: PushMessage): SagaGenerator<void> {
  // The phone can still get pushes that were sent to its previous user.
  if (data.userId !== (yield* select(selectUser))?.id) return present('hidden');

  const isMuted = yield* isPushMuted(data);
  const rings = yield* select(selectRings);
  if (yield* select(selectIsRingHandled, data)) {
    // At zero media volume, the repeats are the only sound of a ringing iPhone.
    return present(rings.some(({ ringId }) => ringId === data.ringId) ? 'alarm' : 'hidden');
  }

  if (isMuted) {
    present('hidden');
  } else if (isWarning(data)) {
    present(rings.length > 0 ? 'silent' : 'normal');
  } else {
    present('alarm');
    yield* put(ringStarted(data));
  }
  yield* put(pushReceived(data));
}

/** Handles messages concurrently, so that a mute check delays no other push. */
function* watchMessages(): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  const messages = channel<PushMessage>();
  yield* takeEvery(messages, handleMessage);
  yield* takeEveryEvent(pushGateway.onMessage, message => put(messages, message));
}

function* limitRingDuration({ payload }: ReturnType<typeof ringStarted>): SagaGenerator<void> {
  yield* delay(RING_DURATION_MS);
  yield* put(ringTimedOut(payload.ringId));
}

/** Plays while any alarm rings. The sliding buffer turns a burst of alarms into few calls. */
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
  }
}

function* dismissNotifications(ringKeys: string[]): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  pushGateway
    .dismiss(data => ringKeys.includes(getRingKey(data)))
    .catch(logFailure('Dismissing notifications'));
}

function* stopRepeats(alertIds: string[]): SagaGenerator<void> {
  const token =
    (yield* select(selectRegisteredToken)) ?? (yield* take(registrationSucceeded)).payload;
  try {
    for (const alertId of alertIds) yield* callApi(reportAlarmOpened, alertId, token);
  } catch {
    // There is no retry: the server's repeats end by themselves within 2 min.
  }
}

function* endAlarmsWithSession(): SagaGenerator<void> {
  const { alarmPlayer, pushGateway } = yield* getServices();
  if ((yield* select(selectAuthStatus)) === 'signingOut') {
    alarmPlayer.stop().catch(logFailure('Stopping the alarm sound'));
    pushGateway.dismissAll().catch(logFailure('Dismissing notifications'));
  } else {
    // After an expired session the notifications stay, because their alarms still need a response.
    alarmPlayer.stopLoop().catch(logFailure('Stopping the alarm loop'));
  }
}

export function* watchAlarms(): SagaGenerator<void> {
  const { pushGateway } = yield* getServices();
  yield* fork(controlAlarmPlayer);
  yield* takeEvery(ringStarted, limitRingDuration);
  yield* takeEvery(alertsOpened, ({ payload }) => dismissNotifications(payload));
  yield* takeEvery(alertsOpened, ({ payload }) => stopRepeats(payload));
  yield* takeEvery(ringsOpened, ({ payload }) => dismissNotifications(payload.map(getRingKey)));
  yield* takeEvery(ringsOpened, ({ payload }) => stopRepeats(listAlertIds(payload)));
  yield* fork(() => takeEveryEvent(pushGateway.onOpen, data => put(ringsOpened([data]))));
  try {
    yield* call(watchMessages);
  } finally {
    yield* endAlarmsWithSession();
  }
}
