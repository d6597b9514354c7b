import { describe, expect, it } from 'vitest';
import { COMMAND_GROUPS } from '../../src/cli/runAdminCli.js';
import { getAdminError, getAdminResult, runAdmin } from '../support/adminCli.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const commandNames = COMMAND_GROUPS.flatMap(({ noun, commands }) =>
  commands.map(({ verb }) => `${noun} ${verb}`)
);

describe('the admin CLI', () => {
  it.each(commandNames)('prints an example of "%s" without a database', async name => {
    const { stdout } = await runAdmin(
      server,
      name,
      { help: true },
      { environment: { DATABASE_URL: undefined } }
    );

    expect(stdout).toContain(`Example:\n  npm run -s admin -- ${name}`);
  });

  it('prints a record as one line a field', async () => {
    const { stdout } = await runAdmin(server, 'customer create', { name: 'Nile' });

    expect(stdout).toMatch(/^id {4}[\w-]{36}\nname {2}Nile\n$/);
  });

  it('prints a list as a table with a header', async () => {
    const { id } = await getAdminResult(server, 'customer create', { name: 'Delta' });

    const { stdout } = await runAdmin(server, 'customer list');

    expect(stdout).toMatch(/^id +name\n/);
    expect(stdout).toContain(`${id}  Delta\n`);
  });

  it('lists every missing option at once', async () => {
    expect(await getAdminError(server, 'site create', { name: 'Warehouse' })).toBe(
      'error: --customer-id: A value is required\nerror: --branch-code: A value is required\n'
    );
  });

  it('names an unknown option', async () => {
    expect(await getAdminError(server, 'customer list', { colour: true })).toContain(
      "unknown option '--colour'"
    );
  });

  it('names an invalid argument', async () => {
    expect(await getAdminError(server, 'customer show 17')).toContain(
      '<customer> "17": Must be an id'
    );
  });

  it('says what to set when DATABASE_URL is missing', async () => {
    const error = await getAdminError(
      server,
      'customer list',
      {},
      { environment: { DATABASE_URL: '' } }
    );

    expect(error).toContain('DATABASE_URL: Set it to a URL such as postgres://');
  });
});
