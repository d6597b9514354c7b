import { runSaga } from 'redux-saga';
import { call, fork, type SagaGenerator } from 'typed-redux-saga';

import { RESTART_DELAY_MS, runWithRestart } from '~/common/saga/runWithRestart';
import { silenceConsole } from '~tests/support/silenceConsole';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
beforeEach(() => silenceConsole('error'));

describe('runWithRestart', () => {
  it('restarts a saga whose forked task throws', async () => {
    const runTask = jest.fn().mockRejectedValueOnce(new Error('crash'));
    runSaga({}, runWithRestart, function* (): SagaGenerator<void> {
      yield* fork(runTask);
    });
    await jest.advanceTimersByTimeAsync(RESTART_DELAY_MS);
    expect(runTask).toHaveBeenCalledTimes(2);
  });

  it('does not restart a saga that returns', async () => {
    const runTask = jest.fn();
    runSaga({}, runWithRestart, function* (): SagaGenerator<void> {
      yield* call(runTask);
    });
    await jest.advanceTimersByTimeAsync(RESTART_DELAY_MS);
    expect(runTask).toHaveBeenCalledTimes(1);
  });
});
