import { databaseSettingsSchema, parseSettings } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';

const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
const migrationCount = await migrateDatabase(DATABASE_URL);
console.log(`The database is up to date. Migrations applied: ${migrationCount}.`);
