import {
  call,
  delay,
  put,
  race,
  select,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';

import type { ApiSchema } from '~/common/api/ApiClient';
import { toApiError } from '~/common/api/ApiError';
import { callApi } from '~/common/saga/context';

import { reconnected, returnedToForeground } from '../Connectivity/connectivitySlice';
import {
  queueChanged,
  refusedRequestDiscarded,
  refusedRequestRetried,
  requestAccepted,
  requestRefused,
  selectPendingRequests,
} from './offlineQueueSlice';
import type { QueuedRequest } from './QueuedRequest';
import { removeRequest, restoreQueue, setRefusalCode } from './queueStorage';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Any other failure is treated as temporary, such as an expired login or a proxy's error page. */
const PERMANENT_REFUSAL_CODES: string[] = [
  'invalid_request',
  'forbidden',
  'not_found',
  'sensor_not_normal',
  'payload_too_large',
] satisfies ApiSchema<'Problem'>['code'][];

/** Returns false when the request has to be sent again. */
function* sendRequest({ id, request }: QueuedRequest): SagaGenerator<boolean> {
  try {
    yield* callApi(api => api.send(request));
  } catch (error) {
    const { code } = toApiError(error);
    if (PERMANENT_REFUSAL_CODES.includes(code)) {
      yield* call(setRefusalCode, id, code);
      yield* put(requestRefused(request));
      return true;
    }
    // duplicate_id means that the server stored an earlier attempt whose reply was lost.
    if (code !== 'duplicate_id') return false;
  }
  yield* put(requestAccepted(request));
  yield* call(removeRequest, id);
  return true;
}

function* sendUntilAnswered(item: QueuedRequest): SagaGenerator<void> {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  while (!(yield* call(sendRequest, item))) {
    yield* race([delay(retryDelayMs), take([reconnected, returnedToForeground, queueChanged])]);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

export function* watchOfflineQueue(): SagaGenerator<void> {
  yield* takeEvery(refusedRequestDiscarded, ({ payload: id }) => removeRequest(id));
  yield* takeEvery(refusedRequestRetried, ({ payload: id }) => setRefusalCode(id, null));
  yield* call(restoreQueue);

  while (true) {
    const [oldestItem] = yield* select(selectPendingRequests);
    if (oldestItem) yield* call(sendUntilAnswered, oldestItem);
    else yield* take(queueChanged);
  }
}
