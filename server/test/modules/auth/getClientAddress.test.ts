import { describe, expect, it } from 'vitest';
import { getClientAddress } from '../../../src/modules/auth/getClientAddress.js';

describe('getClientAddress', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8::1', '2001:db8:0:0'],
    ['2001:db8:0:0:ffff::2', '2001:db8:0:0'],
    ['unknown', 'unknown'],
  ])('maps %s to %s', (ip, expected) => {
    expect(getClientAddress({ ip })).toBe(expected);
  });
});
