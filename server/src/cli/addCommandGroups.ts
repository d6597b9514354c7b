import type { Command } from 'commander';
import { z } from 'zod';
import { convertToSnakeCase } from '../database/snakeCaseNamingStrategy.js';
import type { AdminCommand, CommandGroup } from './command.js';

const INVOCATION = 'npm run -s admin --';

type RunCommand = (command: AdminCommand, values: Record<string, unknown>) => Promise<void>;

/** Returns how a field is written on the command line, such as `--temp-min` or `<sensor>`. */
export function getFieldLabel(command: AdminCommand, field: string): string {
  if (field === command.argument) return `<${field}>`;
  return `--${convertToSnakeCase(field).replaceAll('_', '-')}`;
}

function addField(subcommand: Command, label: string, schema: z.ZodType): void {
  const isOptional = schema instanceof z.ZodOptional || schema instanceof z.ZodDefault;
  const valueSchema = isOptional ? (schema.unwrap() as z.ZodType) : schema;
  const description = [
    valueSchema.description,
    !isOptional && '(required)',
    schema instanceof z.ZodDefault && `(default: ${schema.parse(undefined) ?? 'none'})`,
  ]
    .filter(Boolean)
    .join(' ');
  if (label.startsWith('<')) subcommand.argument(label, description);
  else if (valueSchema instanceof z.ZodBoolean) subcommand.option(label, description);
  else if (valueSchema instanceof z.ZodArray)
    subcommand.option(`${label} <values...>`, description);
  else subcommand.option(`${label} <value>`, description);
}

function formatExamples(noun: string, commands: AdminCommand[]): string {
  return commands
    .map(({ verb, example }) => `  ${INVOCATION} ${noun} ${verb} ${example}`.trimEnd())
    .join('\n');
}

/** Commander only splits the arguments and prints help. The command's schema validates them. */
export function addCommandGroups(
  program: Command,
  groups: CommandGroup[],
  runCommand: RunCommand
): void {
  const firstExamples = groups.map(({ noun, commands }) =>
    formatExamples(noun, commands.slice(0, 1))
  );
  program.name(INVOCATION).addHelpText('after', `\nExamples:\n${firstExamples.join('\n')}`);

  for (const { noun, commands } of groups) {
    const group = program
      .command(noun)
      .summary(commands.map(({ verb }) => verb).join(', '))
      .addHelpText('after', `\nExamples:\n${formatExamples(noun, commands)}`);

    for (const command of commands) {
      const subcommand = group
        .command(command.verb)
        .description(command.summary)
        .addHelpText('after', `\nExample:\n${formatExamples(noun, [command])}`);
      for (const [field, schema] of Object.entries(command.schema.shape)) {
        addField(subcommand, getFieldLabel(command, field), schema);
      }
      subcommand.action(() => {
        const argument = command.argument && { [command.argument]: subcommand.args[0] };
        return runCommand(command, { ...subcommand.opts(), ...argument });
      });
    }
  }
}
