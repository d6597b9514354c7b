import uuid from 'react-native-uuid';
import { call, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { getServices } from '~/common/saga/context';
import { enqueueRequest } from '~/features/OfflineQueue/queueStorage';
import { getServerNow } from '~/features/Sensor/sensorSaga';

import { createResponseRequest } from './alertResponses';
import { responseSaved, responseSaveFailed, responseSubmitted } from './alertResponseSlice';
import { selectAlertCopies } from './alertSlice';

function* saveResponse({
  payload: response,
}: ReturnType<typeof responseSubmitted>): SagaGenerator<void> {
  const { haptics } = yield* getServices();
  const { kind, alertId, note } = response;
  const queuedAt = yield* getServerNow();
  const createdAt = new Date(queuedAt).toISOString();
  const noteBody = note === undefined ? undefined : { id: uuid.v4(), note, createdAt };
  const request = createResponseRequest(kind, alertId, noteBody);
  const subject = (yield* select(selectAlertCopies))[alertId]?.data.sensor.name ?? null;
  try {
    yield* call(enqueueRequest, { request, queuedAt, subject });
    yield* put(responseSaved(response));
    haptics.playFeedback('success');
  } catch (error) {
    console.warn(`The ${kind} response to alert ${alertId} could not be queued`, error);
    yield* put(responseSaveFailed(response));
    haptics.playFeedback('error');
  }
}

export function* watchAlertResponses(): SagaGenerator<void> {
  yield* takeEvery(responseSubmitted, saveResponse);
}
