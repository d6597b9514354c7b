// Runs TypeORM's migration:generate against a temporary database that has every migration applied.
// `npm run migration:generate -- <Name>` writes a migration; with `--check` it only reports drift.
import { spawnSync } from 'node:child_process';
import { createTemporaryDatabaseUrl } from '../dev/createTemporaryDatabaseUrl.js';
import { dropDatabase, ensureDatabase } from '../dev/databases.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

const [migrationName, ...typeormOptions] = process.argv.slice(2);
const databaseUrl = createTemporaryDatabaseUrl('migration');
await ensureDatabase(databaseUrl);
try {
  await migrateDatabase(databaseUrl);
  const { status } = spawnSync(
    process.execPath,
    [
      ...['--import', 'tsx', 'node_modules/typeorm/cli.js', 'migration:generate'],
      `src/database/migrations/${migrationName}`,
      ...['--dataSource', 'scripts/typeormDataSource.ts', '--pretty', ...typeormOptions],
    ],
    { stdio: 'inherit', env: { ...process.env, DATABASE_URL: databaseUrl } }
  );
  process.exitCode = status ?? 1;
} finally {
  await dropDatabase(databaseUrl);
}
