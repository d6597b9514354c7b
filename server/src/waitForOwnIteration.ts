import { setImmediate } from 'node:timers/promises';

let lastIteration = Promise.resolve();

/**
 * Resumes each caller in an event loop iteration of its own. A long computation calls it before
 * each step, so that a reading or a push waits for one step, however many computations there are.
 */
export function waitForOwnIteration(): Promise<void> {
  lastIteration = lastIteration.then(() => setImmediate());
  return lastIteration;
}
