import { describe, expect, it } from 'vitest';
import { waitForOwnIteration } from '../src/waitForOwnIteration.js';

describe('waitForOwnIteration', () => {
  it('lets the event loop run between two callers that wait at the same time', async () => {
    const events = [];

    await Promise.all([
      waitForOwnIteration().then(() => {
        events.push('first caller');
        setImmediate(() => events.push('other callback'));
      }),
      waitForOwnIteration().then(() => events.push('second caller')),
    ]);

    expect(events).toEqual(['first caller', 'other callback', 'second caller']);
  });
});
