import { describe, expect, it } from 'vitest';
import { createLogger } from '../src/logger.js';

describe('createLogger', () => {
  it("logs an error's message and code, and none of its other fields", () => {
    const lines: string[] = [];
    const logger = createLogger('info', { write: line => lines.push(line) });
    const error = Object.assign(new Error('Query failed'), {
      code: '23505',
      parameters: ['secret'],
    });

    logger.error({ err: error }, 'Request failed');

    expect(JSON.parse(lines.join('')).err).toEqual({
      type: 'Error',
      message: 'Query failed',
      code: '23505',
      stack: error.stack,
    });
  });
});
