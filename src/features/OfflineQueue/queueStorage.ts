import uuid from 'react-native-uuid';
import { put, type SagaGenerator } from 'typed-redux-saga';

import { readDurable, updateDurable } from '~/common/saga/context';
import type { StorageEntry } from '~/common/storage/StorageEntry';

import { queueChanged } from './offlineQueueSlice';
import type { QueuedRequest } from './QueuedRequest';

/** With the longest notes, the stored queue stays under Android's 2 MB for one row. */
export const MAX_QUEUE_LENGTH = 500;

const QUEUE_ENTRY: StorageEntry<QueuedRequest[]> = { key: 'offlineQueue', version: 1 };

function* updateQueue(update: (items: QueuedRequest[]) => QueuedRequest[]): SagaGenerator<void> {
  const items = yield* updateDurable(QUEUE_ENTRY, (storedItems = []) => update(storedItems));
  yield* put(queueChanged(items));
}

export function* restoreQueue(): SagaGenerator<void> {
  yield* put(queueChanged((yield* readDurable(QUEUE_ENTRY)) ?? []));
}

/** Returns once the request is on disk. Throws when it cannot be stored or the queue is full. */
export function* enqueueRequest(
  action: Pick<QueuedRequest, 'request' | 'queuedAt' | 'subject'>
): SagaGenerator<void> {
  const item = { ...action, id: uuid.v4(), refusalCode: null };
  yield* updateQueue(items => {
    if (items.length >= MAX_QUEUE_LENGTH) {
      throw new Error(`The offline queue is at its limit of ${MAX_QUEUE_LENGTH} requests`);
    }
    return [...items, item];
  });
}

export function* removeRequest(id: string): SagaGenerator<void> {
  yield* updateQueue(items => items.filter(item => item.id !== id));
}

export function* setRefusalCode(id: string, refusalCode: string | null): SagaGenerator<void> {
  yield* updateQueue(items =>
    items.map(item => (item.id === id ? { ...item, refusalCode } : item))
  );
}
