import type { PoolClient, QueryResult } from 'pg';
import type { EntityManager } from 'typeorm';

export interface Statement {
  /** A constant, because each connection keeps every text prepared. */
  text: string;
  values: unknown[];
}

const namesByText = new Map<string, string>();

function getStatementName(text: string): string {
  const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
  namesByText.set(text, name);
  return name;
}

/**
 * Runs prepared statements in order, in the transaction of `manager`, with one round trip for all.
 * `manager.query` would wait for each, and would plan it again, which takes longer than running it.
 */
export async function runStatements(
  manager: EntityManager,
  statements: Statement[]
): Promise<QueryResult[]> {
  if (!manager.queryRunner) throw new Error('manager must belong to a transaction.');
  const client: PoolClient = await manager.queryRunner.connect();
  return Promise.all(
    statements.map(({ text, values }) =>
      client.query({ name: getStatementName(text), text, values })
    )
  );
}
