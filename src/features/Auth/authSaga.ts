import { call, cancel, delay, fork, put, race, take, type SagaGenerator } from 'typed-redux-saga';

import { toApiError } from '~/common/api/ApiError';
import { MINUTE_MS } from '~/common/constants/time';
import { callApi, getServices } from '~/common/saga/context';
import type { FeatureSaga } from '~/common/saga/runWithRestart';

import { reconnected, returnedToForeground } from '../Connectivity/connectivitySlice';
import { createSession, revokeSession } from './authApi';
import { pendingSignOutSent, signedOut, signInFailed, signInRequested } from './authSlice';
import type { Session } from './Session';
import { runSession } from './sessionSaga';
import { readStoredSession, writeStoredSession } from './sessionStorage';

/** Returns whether the server has revoked `session`. */
function* sendSignOut(session: Session): SagaGenerator<boolean> {
  const { tokenStorage } = yield* getServices();
  try {
    yield* callApi(revokeSession, session);
  } catch {
    return false;
  }
  yield* call(writeStoredSession, tokenStorage, null);
  return true;
}

/** The server sends alarms to this device until it has been told of the sign-out. */
function* retrySignOut(session: Session): SagaGenerator<void> {
  while (!(yield* call(sendSignOut, session))) {
    yield* race([take([reconnected.type, returnedToForeground.type]), delay(MINUTE_MS)]);
  }
  yield* put(pendingSignOutSent());
}

function* waitForValidCredentials(): SagaGenerator<Session> {
  while (true) {
    const { payload } = yield* take(signInRequested);
    try {
      return yield* callApi(createSession, payload);
    } catch (error) {
      yield* put(signInFailed(toApiError(error)));
    }
  }
}

function* waitForSignIn(unrevokedSession: Session | null): SagaGenerator<Session> {
  const { tokenStorage } = yield* getServices();
  const retryTask = unrevokedSession && (yield* fork(retrySignOut, unrevokedSession));
  const session = yield* call(waitForValidCredentials);
  if (unrevokedSession && retryTask?.isRunning()) {
    // This is the last attempt: a later one would unregister the new session's device.
    yield* cancel(retryTask);
    yield* call(sendSignOut, unrevokedSession);
  }
  yield* call(writeStoredSession, tokenStorage, { session, isSignOutPending: false });
  return session;
}

/** Runs `session` to its end. Returns it when the server still has to be told of the sign-out. */
function* runUntilSignedOut(
  initialSession: Session,
  userSagas: FeatureSaga[]
): SagaGenerator<Session | null> {
  const { tokenStorage } = yield* getServices();
  const { session, sessionError } = yield* call(runSession, initialSession, userSagas);
  if (sessionError) {
    // The device stays registered: an expired session must not silence alarms.
    yield* call(writeStoredSession, tokenStorage, null);
    yield* put(signedOut({ signInError: sessionError }));
    return null;
  }
  yield* call(writeStoredSession, tokenStorage, { session, isSignOutPending: true });
  const isRevoked = yield* call(sendSignOut, session);
  yield* put(signedOut({ isSignOutPending: !isRevoked }));
  return isRevoked ? null : session;
}

/** Alternates between the signed-out and the signed-in state, running `userSagas` in the latter. */
export function* runAuthentication(userSagas: FeatureSaga[]): SagaGenerator<never> {
  const { tokenStorage } = yield* getServices();
  const stored = yield* call(readStoredSession, tokenStorage);
  let unrevokedSession = stored?.session ?? null;
  if (stored?.isSignOutPending === false) {
    unrevokedSession = yield* call(runUntilSignedOut, stored.session, userSagas);
  } else {
    yield* put(signedOut({ isSignOutPending: unrevokedSession !== null }));
  }
  while (true) {
    const session: Session = yield* call(waitForSignIn, unrevokedSession);
    unrevokedSession = yield* call(runUntilSignedOut, session, userSagas);
  }
}
