import { isDeepStrictEqual } from 'node:util';
import type { EntityManager } from 'typeorm';
import { insertInBatches } from '../../database/insertInBatches.js';
import { AuditEntry, type AuditSubjectType } from './auditEntry.entity.js';

/** Who changes what, and when. `manager` is the transaction of the change. */
export interface ChangeContext {
  manager: EntityManager;
  actor: string;
  now: Date;
}

export interface Identified {
  id: string;
}

// Each field of a record reaches the log, so callers remove password hashes and keys first.

export async function auditCreations(
  { manager, actor, now }: ChangeContext,
  subjectType: AuditSubjectType,
  records: Identified[]
): Promise<void> {
  const entries = records.map(({ id, ...newValues }) => ({ subjectId: id, newValues }));
  await insertInBatches(
    manager,
    AuditEntry,
    entries.map(entry => ({ ...entry, at: now, actor, subjectType, action: 'create' }))
  );
}

export async function auditEvent(
  { manager, actor, now }: ChangeContext,
  entry: Omit<AuditEntry, 'id' | 'at' | 'actor'>
): Promise<void> {
  await manager.insert(AuditEntry, { ...entry, at: now, actor });
}

/** Records the fields that differ, and nothing when none does. */
export async function auditChange<Subject extends Identified>(
  context: ChangeContext,
  subjectType: AuditSubjectType,
  action: string,
  before: Subject,
  after: Subject
): Promise<void> {
  const fields = Object.keys(after) as (keyof Subject)[];
  const changedFields = fields.filter(field => !isDeepStrictEqual(before[field], after[field]));
  if (changedFields.length === 0) return;
  const pickChanged = (record: Subject): object =>
    Object.fromEntries(changedFields.map(field => [field, record[field]]));
  await auditEvent(context, {
    subjectType,
    subjectId: after.id,
    action,
    oldValues: pickChanged(before),
    newValues: pickChanged(after),
  });
}
