import { connectDatabase } from './dataSource.js';

/** Applies the pending migrations and returns their count. */
export async function migrateDatabase(databaseUrl: string): Promise<number> {
  const dataSource = await connectDatabase(databaseUrl);
  try {
    return (await dataSource.runMigrations()).length;
  } finally {
    await dataSource.destroy();
  }
}
