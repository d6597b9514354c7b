import { userInfo } from 'node:os';
import { Command, CommanderError } from 'commander';
import type { Clock } from '../clock.js';
import { databaseSettingsSchema, parseSettings } from '../config.js';
import { connectMigratedDatabase } from '../database/dataSource.js';
import { formatIssue, InputError, parseFields } from '../modules/admin/inputError.js';
import { lockAdministration } from '../modules/admin/records.js';
import { DeliveryQueue } from '../modules/delivery/deliveryQueue.js';
import { addCommandGroups, getFieldLabel } from './addCommandGroups.js';
import type { AdminCommand, CommandContext } from './command.js';
import { auditCommands } from './commands/auditCommands.js';
import { customerCommands, roomCommands, siteCommands } from './commands/organisationCommands.js';
import { sensorCommands } from './commands/sensorCommands.js';
import { subscriptionCommands } from './commands/subscriptionCommands.js';
import { userCommands } from './commands/userCommands.js';
import { formatResult } from './formatResult.js';

export const COMMAND_GROUPS = [
  customerCommands,
  siteCommands,
  roomCommands,
  subscriptionCommands,
  sensorCommands,
  userCommands,
  auditCommands,
];

export interface CliServices extends Pick<CommandContext, 'environment' | 'stdin'> {
  clock: Clock;
  writeOut(text: string): void;
  writeErr(text: string): void;
}

async function executeCommand(
  services: CliServices,
  command: AdminCommand,
  input: Record<string, unknown>
): Promise<object> {
  const { clock, environment, stdin } = services;
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, environment);
  const actor = environment.AUDIT_ACTOR || environment.SUDO_USER || userInfo().username;
  const deliveryQueue = new DeliveryQueue(DATABASE_URL, clock);
  const notices: string[] = [];
  const dataSource = await connectMigratedDatabase(DATABASE_URL);
  try {
    const result = await dataSource.transaction(async manager => {
      await lockAdministration(manager);
      const now = clock.now();
      return command.run(
        { manager, actor, now, deliveryQueue, environment, stdin, notices },
        input
      );
    });
    for (const notice of notices) services.writeErr(`${notice}\n`);
    return result;
  } finally {
    await dataSource.destroy();
  }
}

function formatError(command: AdminCommand, error: Error): string {
  if (!(error instanceof InputError)) return `error: ${error.message}`;
  return error.issues
    .map(issue => `error: ${formatIssue(getFieldLabel(command, issue.field), issue)}`)
    .join('\n');
}

/** Returns the exit code. Standard output gets only the result. */
export async function runAdminCli(args: string[], services: CliServices): Promise<number> {
  const { writeOut, writeErr } = services;
  const program = new Command()
    .description('Administers the Frostline database at DATABASE_URL.')
    .option('--json', 'print the result as JSON')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut, writeErr })
    .exitOverride();

  addCommandGroups(program, COMMAND_GROUPS, async (command, values) => {
    try {
      const result = await executeCommand(services, command, parseFields(command.schema, values));
      const text = program.opts().json
        ? JSON.stringify(result, null, 2)
        : (command.formatText ?? formatResult)(result);
      if (text) writeOut(`${text}\n`);
    } catch (error) {
      program.error(formatError(command, error as Error));
    }
  });

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    throw error;
  }
}
