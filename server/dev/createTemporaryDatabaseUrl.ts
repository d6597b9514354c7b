import { randomBytes } from 'node:crypto';
import { databaseSettingsSchema, parseSettings } from '../src/config.js';
import { replaceDatabaseName } from './databases.js';
import { loadDevEnvironment } from './loadDevEnvironment.js';

/** Returns the address of a database with an unused name, on the server of DATABASE_URL. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  loadDevEnvironment();
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const suffix = randomBytes(6).toString('hex');
  return replaceDatabaseName(DATABASE_URL, `frostline_${purpose}_${suffix}`);
}
