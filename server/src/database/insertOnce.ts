import type { EntityManager, EntityTarget, QueryDeepPartialEntity } from 'typeorm';
import { ProblemError } from '../http/problem.js';

/** Inserts a row whose id the client generated. Throws duplicate_id if that id is stored. */
export async function insertOnce<Entity extends { id: string }>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  row: QueryDeepPartialEntity<Entity> & { id: string }
): Promise<void> {
  const { raw: insertedRows } = await manager
    .createQueryBuilder()
    .insert()
    .into(entity)
    .values(row)
    .orIgnore()
    .returning('id')
    .execute();
  if (insertedRows.length === 0) {
    throw new ProblemError('duplicate_id', `A record with id ${row.id} is already stored.`);
  }
}
