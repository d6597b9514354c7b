import pg from 'pg';
import { connectDatabase } from '../src/database/dataSource.js';

/** Returns the address of another database on the PostgreSQL server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = []
): Promise<unknown[]> {
  const dataSource = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await dataSource.query(sql, parameters);
  } finally {
    await dataSource.destroy();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existing = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name]
  );
  if (existing.length > 0) return;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
