import { call, getContext, type SagaGenerator } from 'typed-redux-saga';

import type { ApiClient } from '../api/ApiClient';
import type { Services } from '../services/Services';
import type { CacheStorage } from '../storage/cacheStorage';
import type { DurableStorage, ValueUpdater } from '../storage/durableStorage';
import type { StorageEntry } from '../storage/StorageEntry';

/** Available to every saga. */
export interface AppSagaContext {
  services: Services;
  /** Sends no token. A user's sagas get their session's client under the same key. */
  api: ApiClient;
}

/** Available to the sagas that run while a user is signed in, and bound to that user. */
export interface UserSagaContext {
  api: ApiClient;
  cache: CacheStorage;
  durableStorage: DurableStorage;
}

type SagaContext = AppSagaContext & UserSagaContext;

function getContextValue<Key extends keyof SagaContext>(key: Key): SagaGenerator<SagaContext[Key]> {
  return getContext<SagaContext[Key]>(key);
}

export function getServices(): SagaGenerator<Services> {
  return getContextValue('services');
}

/** Calls a function of a feature's API module. Throws an ApiError when the request fails. */
export function* callApi<Args extends unknown[], Result>(
  sendRequest: (api: ApiClient, ...args: Args) => Promise<Result>,
  ...args: Args
): SagaGenerator<Result> {
  const api = yield* getContextValue('api');
  return yield* waitForPromise(sendRequest(api, ...args));
}

export function* readCache<Value>(entry: StorageEntry<Value>): SagaGenerator<Value | undefined> {
  const cache = yield* getContextValue('cache');
  return yield* waitForPromise(cache.read(entry));
}

/** Returns at once: the write completes in the background and never fails the saga. */
export function* writeCache<Value>(entry: StorageEntry<Value>, value: Value): SagaGenerator<void> {
  const cache = yield* getContextValue('cache');
  void cache.write(entry, value);
}

export function* readDurable<Value>(entry: StorageEntry<Value>): SagaGenerator<Value | undefined> {
  const durableStorage = yield* getContextValue('durableStorage');
  return yield* waitForPromise(durableStorage.read(entry));
}

/** Returns the changed value once it is on disk. Throws when it cannot be stored. */
export function* updateDurable<Value>(
  entry: StorageEntry<Value>,
  changeValue: ValueUpdater<Value>
): SagaGenerator<Value> {
  const durableStorage = yield* getContextValue('durableStorage');
  return yield* waitForPromise(durableStorage.update(entry, changeValue));
}

// `call` cannot infer the result of a promise whose type is a type parameter.
function waitForPromise<Result>(promise: Promise<Result>): SagaGenerator<Result> {
  return call(() => promise) as SagaGenerator<Result>;
}
