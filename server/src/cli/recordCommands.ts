// The commands that every noun has in the same form.
import type { EntityManager, FindOptionsOrder, FindOptionsWhere } from 'typeorm';
import { z } from 'zod';
import { recordIdSchema } from '../modules/admin/field.schemas.js';
import { getRecord, type RecordType } from '../modules/admin/records.js';
import type { Identified } from '../modules/audit/audit.service.js';
import { defineCommand, type AdminCommand, type CommandContext } from './command.js';
import { formatTable } from './formatResult.js';

/** A record type, with the way that the command line names one record. */
export interface Subject<Entity extends Identified> {
  type: RecordType<Entity>;
  referenceSchema: z.ZodType<string>;
  exampleReference: string;
  getByReference(manager: EntityManager, reference: string): Promise<Entity>;
}

export function createSubjectById<Entity extends Identified>(
  type: RecordType<Entity>
): Subject<Entity> {
  return {
    type,
    referenceSchema: recordIdSchema.describe('id'),
    exampleReference: `$${type.name.toUpperCase()}_ID`,
    getByReference: (manager, id) => getRecord(manager, type, type.name, id),
  };
}

interface RecordCommand<Entity, Schema extends z.ZodObject> extends Pick<
  AdminCommand,
  'verb' | 'summary'
> {
  /** The options of the example. */
  example?: string;
  schema?: Schema;
  /** Returns what is printed. */
  run(context: CommandContext, record: Entity, input: z.output<Schema>): Promise<object>;
}

/** Defines a command whose argument names one record. If it has options, it needs one of them. */
export function defineRecordCommand<Entity extends Identified, Schema extends z.ZodObject>(
  subject: Subject<Entity>,
  { verb, summary, example = '', schema, run }: RecordCommand<Entity, Schema>
): AdminCommand {
  const argument = subject.type.name;
  return defineCommand({
    verb,
    summary,
    argument,
    example: `${subject.exampleReference} ${example}`,
    schema: z.object({ [argument]: subject.referenceSchema, ...schema?.shape }),
    async run(context, { [argument]: reference, ...input }) {
      if (schema && Object.keys(input).length === 0) {
        throw new Error(`Nothing to change. Give at least one option, such as ${example}`);
      }
      const record = await subject.getByReference(context.manager, String(reference));
      return run(context, record, input as z.output<Schema>);
    },
  });
}

export function defineShowCommand<Entity extends Identified>(
  subject: Subject<Entity>
): AdminCommand {
  return defineRecordCommand(subject, {
    verb: 'show',
    summary: `Show a ${subject.type.name}`,
    run: async (_context, record) => subject.type.serialize(record),
  });
}

interface ListOptions<Entity> {
  /** Each becomes an option, such as --customer-id, and must be the id of a record. */
  filters: RecordType<Identified>[];
  order: FindOptionsOrder<Entity>;
  /** The columns of the table. --json prints every field. */
  columns?: string[];
}

export function defineListCommand<Entity extends Identified>(
  type: RecordType<Entity>,
  { filters, order, columns }: ListOptions<Entity>
): AdminCommand {
  const filterFields = filters.map(
    ({ name }) =>
      [`${name}Id`, recordIdSchema.describe(`only those of this ${name}`).optional()] as const
  );
  return defineCommand({
    verb: 'list',
    summary: `List the ${type.name}s`,
    example: filters.length > 0 ? '--customer-id $CUSTOMER_ID' : '--json',
    schema: z.object(Object.fromEntries(filterFields)),
    async run({ manager }, where) {
      for (const filter of filters) {
        const id = where[`${filter.name}Id`];
        if (id) await getRecord(manager, filter, `${filter.name}Id`, id);
      }
      const records = await manager.find(type.entity, {
        where: where as FindOptionsWhere<Entity>,
        order,
      });
      return records.map(type.serialize);
    },
    formatText: records => formatTable(records, columns),
  });
}
