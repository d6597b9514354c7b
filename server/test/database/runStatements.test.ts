import { describe, expect, it } from 'vitest';
import { runStatements, type Statement } from '../../src/database/runStatements.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function runInTransaction(statements: Statement[]) {
  return server.context.dataSource.transaction(manager => runStatements(manager, statements));
}

describe('runStatements', () => {
  it('lets a statement see what the previous one wrote', async () => {
    const [, result] = await runInTransaction([
      { text: 'INSERT INTO customer (name) VALUES ($1)', values: ['Pipelined'] },
      { text: 'SELECT name FROM customer WHERE name = $1', values: ['Pipelined'] },
    ]);

    expect(result.rows).toEqual([{ name: 'Pipelined' }]);
  });

  it('rejects with the error of the first statement that fails', async () => {
    const results = runInTransaction([
      { text: 'SELECT 1 / $1::int', values: [0] },
      { text: 'SELECT 1', values: [] },
    ]);

    await expect(results).rejects.toThrow('division by zero');
  });

  it('prepares a statement again whose first use followed a failure', async () => {
    const statement = { text: 'SELECT $1::int AS value', values: [7] };
    await runInTransaction([{ text: 'SELECT 1 / $1::int', values: [0] }, statement]).catch(
      () => {}
    );

    const [result] = await runInTransaction([statement]);

    expect(result.rows).toEqual([{ value: 7 }]);
  });

  it('rejects a manager outside a transaction', async () => {
    await expect(runStatements(server.context.dataSource.manager, [])).rejects.toThrow(
      'manager must belong to a transaction'
    );
  });
});
