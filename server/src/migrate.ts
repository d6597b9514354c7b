import { databaseSettingsSchema, parseSettings } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { exitWithError } from './exitWithError.js';

try {
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const migrationCount = await migrateDatabase(DATABASE_URL);
  console.log(`The database is up to date. Migrations applied: ${migrationCount}.`);
} catch (error) {
  exitWithError(error);
}
