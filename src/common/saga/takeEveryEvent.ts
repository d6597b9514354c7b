import { buffers, eventChannel } from 'redux-saga';
import { call, take, type SagaGenerator } from 'typed-redux-saga';

import type { Unsubscribe } from '../services/Unsubscribe';

/** Runs `handleEvent` for each event of a service, in order. Blocks until it is cancelled. */
export function* takeEveryEvent<Event>(
  subscribe: (listener: (event: Event) => void) => Unsubscribe,
  handleEvent: (event: Event) => Generator
): SagaGenerator<never> {
  const channel = eventChannel<{ event: Event }>(
    emit => subscribe(event => emit({ event })),
    buffers.expanding()
  );
  try {
    while (true) {
      const { event } = yield* take(channel);
      yield* call(handleEvent, event);
    }
  } finally {
    channel.close();
  }
}
