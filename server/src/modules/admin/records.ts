import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import {
  type Identified,
  auditChange,
  auditCreations,
  type ChangeContext,
} from '../audit/audit.service.js';
import type { AuditSubjectType } from '../audit/auditEntry.entity.js';
import { rejectInput } from './inputError.js';

/** A kind of record that administrators manage. */
export interface RecordType<Entity extends Identified> {
  name: AuditSubjectType;
  entity: new () => Entity;
  /** Returns the fields that are printed and audited. It leaves secrets out. */
  serialize(record: Entity): Identified;
}

/**
 * Serialises administrative changes until the transaction ends, so that a rule that was checked
 * still holds at the commit.
 */
export async function lockAdministration(manager: EntityManager): Promise<void> {
  await manager.query(`SELECT pg_advisory_xact_lock(hashtext('administration'))`);
}

/** `field` names the input that holds `id`, for the error. */
export async function getRecord<Entity extends Identified>(
  manager: EntityManager,
  type: RecordType<Entity>,
  field: string,
  id: string
): Promise<Entity> {
  const record = await manager.createQueryBuilder(type.entity, 'record').where({ id }).getOne();
  return record ?? rejectInput(field, id, `No ${type.name} has this id`);
}

export async function getCustomerRecord<Entity extends Identified & { customerId: string }>(
  manager: EntityManager,
  type: RecordType<Entity>,
  field: string,
  id: string,
  customerId: string | null
): Promise<Entity> {
  const record = await getRecord(manager, type, field, id);
  if (record.customerId === customerId) return record;
  return rejectInput(field, id, `The ${type.name} belongs to another customer than ${customerId}`);
}

export async function createRecord<Entity extends Identified>(
  context: ChangeContext,
  type: RecordType<Entity>,
  values: Omit<Entity, 'id'>
): Promise<Entity> {
  const record = { id: randomUUID(), ...values } as Entity;
  await context.manager.insert<Identified>(type.entity, record);
  await auditCreations(context, type.name, [type.serialize(record)]);
  return record;
}

export async function updateRecord<Entity extends Identified>(
  context: ChangeContext,
  type: RecordType<Entity>,
  record: Entity,
  changes: Partial<NoInfer<Entity>>,
  action = 'update'
): Promise<Entity> {
  const updatedRecord = { ...record, ...changes };
  await context.manager.update<Identified>(type.entity, record.id, changes);
  await auditChange(
    context,
    type.name,
    action,
    type.serialize(record),
    type.serialize(updatedRecord)
  );
  return updatedRecord;
}
