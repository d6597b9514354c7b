import { afterEach, describe, expect, it, vi } from 'vitest';
import { listDayStarts } from '../../../src/modules/history/bucketStarts.js';

afterEach(() => vi.unstubAllEnvs());

describe('listDayStarts', () => {
  it("is unaffected by a clock change in the server's own time zone", () => {
    vi.stubEnv('TZ', 'Africa/Cairo');
    const noon = new Date('2026-04-24T12:00:00+03:00');

    expect(listDayStarts(noon, noon, 'Asia/Beirut')).toEqual([
      Date.parse('2026-04-24T00:00:00+03:00'),
      Date.parse('2026-04-25T00:00:00+03:00'),
    ]);
  });
});
