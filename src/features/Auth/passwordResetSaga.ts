import { put, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { toApiError } from '~/common/api/ApiError';
import { callApi } from '~/common/saga/context';

import { requestPasswordReset } from './authApi';
import {
  passwordResetCleared,
  passwordResetFailed,
  passwordResetRequested,
  passwordResetSent,
} from './passwordResetSlice';

function* sendPasswordReset(email: string): SagaGenerator<void> {
  try {
    yield* callApi(requestPasswordReset, email);
    yield* put(passwordResetSent());
  } catch (error) {
    yield* put(passwordResetFailed(toApiError(error)));
  }
}

export function* watchPasswordReset(): SagaGenerator<void> {
  // Leaving the screen cancels the pending task, so its result does not show on the next visit.
  yield* takeLatest([passwordResetRequested.type, passwordResetCleared.type], function* (action) {
    if (passwordResetRequested.match(action)) yield* sendPasswordReset(action.payload.email);
  });
}
