import { call, put, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { toApiError } from '~/common/api/ApiError';
import { callApi } from '~/common/saga/context';

import { fetchMutes } from './muteApi';
import { mutesFailed, mutesReceived, mutesRequested } from './muteSlice';

function* loadMutes(): SagaGenerator<void> {
  try {
    yield* put(mutesReceived({ data: yield* callApi(fetchMutes), updatedAt: Date.now() }));
  } catch (error) {
    yield* put(mutesFailed(toApiError(error)));
  }
}

export function* watchMutes(): SagaGenerator<void> {
  yield* takeLatest(mutesRequested, loadMutes);
  yield* call(loadMutes);
}
