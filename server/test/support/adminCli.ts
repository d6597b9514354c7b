import { Readable } from 'node:stream';
import { runAdminCli } from '../../src/cli/runAdminCli.js';
import type { TestServer } from './testServer.js';

type Options = Record<string, string | number | boolean | string[]>;

interface CliInput {
  stdin?: string;
  environment?: NodeJS.ProcessEnv;
}

/** Converts `{ 'site-id': ['a', 'b'], json: true }` to `--site-id a --site-id b --json`. */
function formatOptions(options: Options) {
  return Object.entries(options).flatMap(([name, values]) =>
    [values]
      .flat()
      .flatMap(value => (value === true ? [`--${name}`] : [`--${name}`, String(value)]))
  );
}

/** Runs the CLI in this process, on the server's database and clock. */
export async function runAdmin(
  server: TestServer,
  command: string,
  options: Options = {},
  { stdin = '', environment }: CliInput = {}
) {
  let stdout = '';
  let stderr = '';
  const exitCode = await runAdminCli([...command.split(' '), ...formatOptions(options)], {
    clock: server.clock,
    environment: { DATABASE_URL: server.databaseUrl, AUDIT_ACTOR: 'administrator', ...environment },
    stdin: Readable.from([stdin]),
    writeOut: text => (stdout += text),
    writeErr: text => (stderr += text),
  });
  return { exitCode, stdout, stderr };
}

/** Returns what the command prints with --json, and throws when it fails. */
export async function getAdminResult(
  server: TestServer,
  command: string,
  options: Options = {},
  input?: CliInput
) {
  const { exitCode, stdout, stderr } = await runAdmin(
    server,
    command,
    { ...options, json: true },
    input
  );
  if (exitCode !== 0) throw new Error(`"${command}" exited with ${exitCode}: ${stderr}`);
  return JSON.parse(stdout);
}

/** Returns the command's error output, and throws unless it exits with 1 and prints no result. */
export async function getAdminError(
  server: TestServer,
  command: string,
  options: Options = {},
  input?: CliInput
) {
  const { exitCode, stdout, stderr } = await runAdmin(server, command, options, input);
  if (exitCode !== 1 || stdout) throw new Error(`"${command}" exited with ${exitCode}: ${stdout}`);
  return stderr;
}
