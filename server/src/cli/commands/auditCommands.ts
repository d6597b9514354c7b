import { MoreThanOrEqual } from 'typeorm';
import { z } from 'zod';
import {
  createChoiceSchema,
  createIntegerSchema,
  dateSchema,
  recordIdSchema,
} from '../../modules/admin/field.schemas.js';
import { AUDIT_SUBJECT_TYPES, AuditEntry } from '../../modules/audit/auditEntry.entity.js';
import { defineCommand, type CommandGroup } from '../command.js';

function formatEntry({
  at,
  actor,
  subjectType,
  action,
  subjectId,
  oldValues,
  newValues,
}: AuditEntry): string {
  const changes = Object.entries(newValues).map(([field, value]) => {
    const hasOldValue = oldValues && field in oldValues;
    const oldText = hasOldValue ? `${JSON.stringify(Reflect.get(oldValues, field))} -> ` : '';
    return `    ${field}: ${oldText}${JSON.stringify(value)}`;
  });
  return [`${at.toISOString()}  ${actor}  ${subjectType} ${action} ${subjectId}`, ...changes].join(
    '\n'
  );
}

export const auditCommands: CommandGroup = {
  noun: 'audit',
  commands: [
    defineCommand({
      verb: 'list',
      summary: 'List who changed what and when, newest first',
      example: '--subject-id $SENSOR_ID --since 2027-01-01',
      schema: z.object({
        subjectType: createChoiceSchema(AUDIT_SUBJECT_TYPES).optional(),
        subjectId: recordIdSchema.describe('the id of the changed record').optional(),
        since: dateSchema.describe('YYYY-MM-DD, in UTC').optional(),
        limit: createIntegerSchema(1, 100_000).describe('the number of entries').default(100),
      }),
      async run({ manager, notices }, { since, limit, ...subject }) {
        const [entries, totalCount] = await manager.findAndCount(AuditEntry, {
          where: { ...subject, ...(since && { at: MoreThanOrEqual(new Date(since)) }) },
          order: { id: 'DESC' },
          take: limit,
        });
        if (totalCount > limit)
          notices.push(`Listed ${limit} of ${totalCount}. Raise --limit for more.`);
        return entries;
      },
      formatText: entries => entries.map(formatEntry).join('\n') || 'None.',
    }),
  ],
};
