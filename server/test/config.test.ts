import { describe, expect, it } from 'vitest';
import { parseSettings, productionConfigSchema } from '../src/config.js';

function parseWith(overrides: NodeJS.ProcessEnv) {
  return parseSettings(productionConfigSchema, {
    DATABASE_URL: 'postgres://frostline@127.0.0.1/frostline',
    PUBLIC_URL: 'https://frostline.example.com',
    JWT_SECRET: 'x'.repeat(32),
    SMTP_URL: 'smtps://mail.example.com',
    MAIL_FROM: 'Frostline <alerts@example.com>',
    ...overrides,
  });
}

describe('the production settings', () => {
  it('listens on 127.0.0.1:3000 by default', () => {
    expect(parseWith({})).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  });

  it('trusts no proxy by default', () => {
    expect(parseWith({}).TRUST_PROXY).toEqual([]);
  });

  it('treats an empty value as unset', () => {
    expect(parseWith({ PORT: '' }).PORT).toBe(3000);
  });

  it('reads a list of trusted proxies', () => {
    expect(parseWith({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }).TRUST_PROXY).toEqual([
      'loopback',
      '10.0.0.0/8',
    ]);
  });

  it.each([
    ['DATABASE_URL', 'mysql://root@127.0.0.1/frostline'],
    ['PUBLIC_URL', 'frostline.example.com'],
    ['JWT_SECRET', 'guessable'],
    ['TRUST_PROXY', 'true'],
    ['SMTP_URL', 'mail.example.com'],
  ])('names an invalid %s without its value', (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(name);
    expect(() => parseWith({ [name]: value })).not.toThrow(` ${value}`);
  });
});
