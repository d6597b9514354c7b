import { call, delay, type SagaGenerator } from 'typed-redux-saga';

export type FeatureSaga = () => Generator;

export const RESTART_DELAY_MS = 2_000;

/** Runs `saga` until it returns, so that an uncaught error stops neither it nor other features. */
export function* runWithRestart(saga: FeatureSaga): SagaGenerator<void> {
  while (true) {
    try {
      yield* call(saga);
      return;
    } catch (error) {
      console.error(`Saga ${saga.name} threw; restarting it in ${RESTART_DELAY_MS} ms`, error);
      yield* delay(RESTART_DELAY_MS);
    }
  }
}
