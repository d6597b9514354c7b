import type { PoolConfig } from 'pg';
import { DataSource } from 'typeorm';
import { entities } from './entities.js';
import { migrations } from './migrations.js';
import { SnakeCaseNamingStrategy } from './snakeCaseNamingStrategy.js';

export function createDataSource(databaseUrl: string, poolOptions?: PoolConfig): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    entities,
    migrations,
    namingStrategy: new SnakeCaseNamingStrategy(),
    // Selects gen_random_uuid(), which PostgreSQL 13 and later have without the extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    connectTimeoutMS: 5000,
    extra: {
      // Detects a database host that disappeared without closing its connections.
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // Lets runStatements send a statement before the previous one has been answered.
      pipeline: true,
      // On large tables, compiling a query takes longer than any of these queries runs.
      options: '-c jit=off',
      // Frees the locks of a frozen or disconnected server, which would block the other servers.
      idle_in_transaction_session_timeout: 30_000,
      ...poolOptions,
    },
  });
}

export async function connectDatabase(
  databaseUrl: string,
  poolOptions?: PoolConfig
): Promise<DataSource> {
  try {
    return await createDataSource(databaseUrl, poolOptions).initialize();
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    // Node gives an empty message when every address of a host name has failed.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). ` +
        'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause: error }
    );
  }
}

export async function connectMigratedDatabase(
  databaseUrl: string,
  poolOptions?: PoolConfig
): Promise<DataSource> {
  const dataSource = await connectDatabase(databaseUrl, poolOptions);
  const hasPendingMigrations = await dataSource.showMigrations();
  if (!hasPendingMigrations) return dataSource;
  await dataSource.destroy();
  throw new Error('The database has pending migrations. Run "npm run build && npm run migrate".');
}
