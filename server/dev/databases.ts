import pg from 'pg';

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
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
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
  if (existing.rowCount) return;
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
