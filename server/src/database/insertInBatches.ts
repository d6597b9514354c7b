import type { EntityManager, EntityTarget, ObjectLiteral, QueryDeepPartialEntity } from 'typeorm';

/** A statement takes at most 65,535 parameters. */
const BATCH_ROW_COUNT = 500;

export async function insertInBatches<Entity extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  rows: QueryDeepPartialEntity<Entity>[]
): Promise<void> {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    await manager.insert(entity, rows.slice(index, index + BATCH_ROW_COUNT));
  }
}
