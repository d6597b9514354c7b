import { fork, put, select, type SagaGenerator } from 'typed-redux-saga';

import { getServices } from '~/common/saga/context';
import { takeEveryEvent } from '~/common/saga/takeEveryEvent';

import {
  appStateChanged,
  networkStatusChanged,
  reconnected,
  returnedToForeground,
  selectIsForeground,
  selectIsOnline,
} from './connectivitySlice';

function* handleNetworkStatus(isOnline: boolean): SagaGenerator<void> {
  if (isOnline === (yield* select(selectIsOnline))) return;
  yield* put(networkStatusChanged(isOnline));
  if (isOnline) yield* put(reconnected());
}

function* handleAppState(isForeground: boolean): SagaGenerator<void> {
  if (isForeground === (yield* select(selectIsForeground))) return;
  yield* put(appStateChanged(isForeground));
  if (isForeground) yield* put(returnedToForeground());
}

export function* watchConnectivity(): SagaGenerator<void> {
  const { networkStatus, appLifecycle } = yield* getServices();
  yield* fork(() => takeEveryEvent(networkStatus.subscribe, handleNetworkStatus));
  yield* fork(() => takeEveryEvent(appLifecycle.subscribe, handleAppState));
}
