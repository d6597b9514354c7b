import type { UnknownAction } from '@reduxjs/toolkit';
import { channel } from 'redux-saga';
import {
  call,
  cancel,
  fork,
  put,
  setContext,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';

import { getServices, type UserSagaContext } from '~/common/saga/context';
import { runWithRestart, type FeatureSaga } from '~/common/saga/runWithRestart';
import { createCacheStorage } from '~/common/storage/cacheStorage';
import { createDurableStorage } from '~/common/storage/durableStorage';
import type { ApiError } from '~/common/api/ApiError';

import {
  pushTokenObtained,
  sessionExpired,
  signedIn,
  signOutRequested,
  userRefreshed,
} from './authSlice';
import { openSession } from './openSession';
import type { Session } from './Session';

interface SessionOutcome {
  session: Session;
  /** Null when the user signed out. */
  sessionError: ApiError | null;
}

/** Runs `userSagas` until the user signs out or the session expires, then clears the cache. */
export function* runSession(
  session: Session,
  userSagas: FeatureSaga[]
): SagaGenerator<SessionOutcome> {
  const services = yield* getServices();
  const sessionActions = channel<UnknownAction>();
  const handle = openSession(services, session, {
    onRefreshed: user => sessionActions.put(userRefreshed(user)),
    onExpired: error => sessionActions.put(sessionExpired(error)),
  });
  const cache = createCacheStorage(services.keyValueStorage, session.user.id);
  const durableStorage = createDurableStorage(services.keyValueStorage, session.user.id, cache);
  yield* setContext({ api: handle.api, cache, durableStorage } satisfies UserSagaContext);

  yield* put(signedIn(session.user));
  const userTask = yield* fork(function* () {
    yield* takeEvery(sessionActions, function* (action) {
      yield* put(action);
    });
    yield* takeEvery(pushTokenObtained, action =>
      handle.updateSession({ deviceToken: action.payload })
    );
    for (const saga of userSagas) yield* fork(runWithRestart, saga);
  });

  const endAction = yield* take([signOutRequested.type, sessionExpired.type]);
  yield* cancel(userTask);
  const latestSession = handle.close();
  yield* call(cache.clear);
  return {
    session: latestSession,
    sessionError: sessionExpired.match(endAction) ? endAction.payload : null,
  };
}
