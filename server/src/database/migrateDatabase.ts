import { installJobQueues } from '../modules/delivery/installJobQueues.js';
import { connectDatabase } from './dataSource.js';

/** Applies the pending migrations and returns their count. */
export async function migrateDatabase(databaseUrl: string): Promise<number> {
  const dataSource = await connectDatabase(databaseUrl);
  try {
    await installJobQueues(databaseUrl);
    return (await dataSource.runMigrations()).length;
  } finally {
    await dataSource.destroy();
  }
}
