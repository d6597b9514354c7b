import type { z } from 'zod';
import type { ChangeContext } from '../modules/audit/audit.service.js';
import type { DeliveryQueue } from '../modules/delivery/deliveryQueue.js';

/** A command runs in one transaction. */
export interface CommandContext extends ChangeContext {
  deliveryQueue: DeliveryQueue;
  environment: NodeJS.ProcessEnv;
  stdin: NodeJS.ReadableStream & { isTTY?: boolean };
  /** Lines for standard error, written after the commit. */
  notices: string[];
}

export interface AdminCommand<
  Schema extends z.ZodObject = z.ZodObject,
  Result extends object = object,
> {
  verb: string;
  summary: string;
  /** What follows the verb in the example of --help. */
  example: string;
  /** Each field is an option, except the one that `argument` names. */
  schema: Schema;
  argument?: string;
  run(context: CommandContext, input: z.output<Schema>): Promise<Result>;
  /** Replaces the default text output. */
  formatText?(result: Result): string;
}

export interface CommandGroup {
  noun: string;
  commands: AdminCommand[];
}

/** Infers the types of `run` from the schema. */
export function defineCommand<Schema extends z.ZodObject, Result extends object>(
  command: AdminCommand<Schema, Result>
): AdminCommand {
  return command as AdminCommand;
}
