import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startBackgroundLoop } from '../src/backgroundLoop.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Each run of the step takes 100 ms, and the interval is 1,000 ms. */
function startLoop() {
  const runStep = vi.fn(() => new Promise(resolve => setTimeout(resolve, 100)));
  const logger = pino({ level: 'silent' });
  return {
    runStep,
    loop: startBackgroundLoop({ name: 'Test', intervalMs: 1000, logger, runStep }),
  };
}

describe('startBackgroundLoop', () => {
  it('continues after a failed run', async () => {
    const { runStep } = startLoop();
    runStep.mockRejectedValueOnce(new Error('Connection lost'));
    await vi.advanceTimersByTimeAsync(2100);
    expect(runStep).toHaveBeenCalledTimes(3);
  });

  it('runs at once when it is woken between runs', async () => {
    const { loop, runStep } = startLoop();
    await vi.advanceTimersByTimeAsync(200);
    loop.wake();
    await vi.advanceTimersByTimeAsync(0);
    expect(runStep).toHaveBeenCalledTimes(2);
  });

  it('runs once more after a run during which it was woken twice', async () => {
    const { loop, runStep } = startLoop();
    loop.wake();
    loop.wake();
    await vi.advanceTimersByTimeAsync(500);
    expect(runStep).toHaveBeenCalledTimes(2);
  });

  it('stops only after the current run', async () => {
    const onStopped = vi.fn();
    void startLoop().loop.stop().then(onStopped);
    await vi.advanceTimersByTimeAsync(99);
    expect(onStopped).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onStopped).toHaveBeenCalled();
  });
});
