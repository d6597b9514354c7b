import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Device } from '../../src/modules/device/device.entity.js';
import {
  createAccount,
  getLinkPath,
  postNewPassword,
  postRefresh,
  postSignIn,
} from '../support/accounts.js';
import { getAdminError, getAdminResult } from '../support/adminCli.js';
import { createDevice } from '../support/delivery.js';
import { createOrganisation, createRoom, createSensor, createUser } from '../support/factories.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function createOptions(role: string, overrides: object = {}) {
  return { email: `${randomUUID()}@example.com`, 'display-name': 'Pharmacist', role, ...overrides };
}

describe('user create', () => {
  it('takes the password from standard input, without its line ending', async () => {
    const options = createOptions('owner', { 'password-stdin': true });

    await getAdminResult(server, 'user create', options, { stdin: 'piped password\r\n' });

    expect((await postSignIn(server, options.email, 'piped password')).status).toBe(200);
  });

  it('rejects a short password without printing it', async () => {
    const options = createOptions('owner', { 'password-stdin': true });

    expect(await getAdminError(server, 'user create', options, { stdin: 'secret' })).toBe(
      'error: --password-stdin: Must be one line of 8 to 200 characters\n'
    );
  });

  it('collects repeated scope options', async () => {
    const { customer, site, room } = await createOrganisation(server);
    const roomIds = [room.id, (await createRoom(server, site)).id];

    const user = await getAdminResult(
      server,
      'user create',
      createOptions('operator', { 'customer-id': customer.id, 'room-id': roomIds })
    );

    expect(user).toMatchObject({ scopeSiteIds: [], scopeRoomIds: roomIds });
  });

  it('rejects an address that differs from an existing one only in case', async () => {
    const { id, email } = await createAccount(server);

    expect(
      await getAdminError(
        server,
        'user create',
        createOptions('owner', { email: email.toUpperCase() })
      )
    ).toContain(`User ${id} already has this address`);
  });

  it.each(['site', 'room'] as const)("rejects another customer's %s in the scope", async noun => {
    const { customer } = await createOrganisation(server);
    const { id } = (await createOrganisation(server))[noun];
    const options = createOptions('operator', { 'customer-id': customer.id, [`${noun}-id`]: id });

    expect(await getAdminError(server, 'user create', options)).toContain(
      `--${noun}-id "${id}": The ${noun} belongs to another customer`
    );
  });

  it('rejects a manager without a customer', async () => {
    expect(await getAdminError(server, 'user create', createOptions('manager'))).toContain(
      '--customer-id: Required for the role manager'
    );
  });

  it('rejects an owner with a customer', async () => {
    const { customer } = await createOrganisation(server);

    expect(
      await getAdminError(
        server,
        'user create',
        createOptions('owner', { 'customer-id': customer.id })
      )
    ).toContain('An owner belongs to no customer');
  });

  it('rejects a manager with a scope', async () => {
    const { customer, site } = await createOrganisation(server);
    const options = createOptions('manager', { 'customer-id': customer.id, 'site-id': site.id });

    expect(await getAdminError(server, 'user create', options)).toContain(
      'Only an operator has a scope'
    );
  });
});

describe('changes to a user', () => {
  async function createOperator() {
    const organisation = await createOrganisation(server);
    const user = await createUser(server, organisation, {
      role: 'operator',
      scopeRoomIds: [organisation.room.id],
    });
    return { organisation, user };
  }

  it('applies an emptied scope to the next request', async () => {
    const { organisation, user } = await createOperator();
    const sensor = await createSensor(server, organisation);
    await getAdminResult(server, `user set-scope ${user.email}`, { empty: true });
    expect((await server.sendAs(user, 'get', `/sensors/${sensor.id}`)).status).toBe(404);
  });

  it('applies a wider scope to the next request', async () => {
    const { organisation, user } = await createOperator();
    const { site } = organisation;
    const sensor = await createSensor(server, {
      ...organisation,
      room: await createRoom(server, site),
    });
    expect((await server.sendAs(user, 'get', `/sensors/${sensor.id}`)).status).toBe(404);
    await getAdminResult(server, `user set-scope ${user.email}`, { 'site-id': site.id });
    expect((await server.sendAs(user, 'get', `/sensors/${sensor.id}`)).status).toBe(200);
  });

  it('keeps the scope and the language when the name changes', async () => {
    const { user } = await createOperator();
    await getAdminResult(server, `user update ${user.id}`, { locale: 'ar' });

    await getAdminResult(server, `user update ${user.id}`, { 'display-name': 'Night shift' });

    expect(await getAdminResult(server, `user show ${user.id}`)).toMatchObject({
      displayName: 'Night shift',
      locale: 'ar',
      scopeRoomIds: user.scopeRoomIds,
    });
  });

  it('empties the scope when the customer changes', async () => {
    const { user } = await createOperator();
    const { customer } = await createOrganisation(server);

    expect(
      await getAdminResult(server, `user update ${user.id}`, { 'customer-id': customer.id })
    ).toMatchObject({ customerId: customer.id, scopeRoomIds: [] });
  });

  it('removes the customer of a new owner', async () => {
    const { user } = await createOperator();

    expect(await getAdminResult(server, `user update ${user.id}`, { role: 'owner' })).toMatchObject(
      { role: 'owner', customerId: null }
    );
  });

  it('refuses requests from disable until enable', async () => {
    const { user } = await createOperator();

    await getAdminResult(server, `user disable ${user.email}`);
    expect((await server.sendAs(user, 'get', '/alerts')).body.code).toBe('account_disabled');
    await getAdminResult(server, `user enable ${user.email}`);
    expect((await server.sendAs(user, 'get', '/alerts')).status).toBe(200);
  });

  it('revokes the refresh tokens on sign-out', async () => {
    const user = await createAccount(server);
    const { body } = await postSignIn(server, user.email);
    await getAdminResult(server, `user sign-out ${user.email}`);
    expect((await postRefresh(server, body.refreshToken)).status).toBe(401);
  });

  it('unregisters the devices on sign-out', async () => {
    const user = await createAccount(server);
    await createDevice(server, user);
    await getAdminResult(server, `user sign-out ${user.email}`);
    expect(await server.manager.countBy(Device, { userId: user.id })).toBe(0);
  });
});

describe('user invite', () => {
  async function startMailServer(options?: Parameters<typeof startSmtpServer>[0]) {
    const { url, messages, stop } = await startSmtpServer(options);
    onTestFinished(stop);
    const environment = {
      SMTP_URL: url,
      MAIL_FROM: 'alerts@example.com',
      PUBLIC_URL: `${server.url}/`,
    };
    return { environment, messages };
  }

  async function inviteUser(user: { id: string }) {
    const { environment, messages } = await startMailServer();
    await getAdminResult(server, `user invite ${user.id}`, {}, { environment });
    return getLinkPath(messages[0]?.text);
  }

  it('e-mails a link that sets the first password', async () => {
    const user = await createAccount(server, { passwordHash: null });

    await postNewPassword(server, await inviteUser(user), 'first password');

    expect((await postSignIn(server, user.email, 'first password')).status).toBe(200);
  });

  it('gives a link that lasts 7 days', async () => {
    const linkPath = await inviteUser(await createAccount(server));

    server.clock.advanceMinutes(7 * 24 * 60 - 1);
    expect((await server.createClient().get(linkPath)).text).toContain('Welcome to Frostline');
    server.clock.advanceMinutes(1);
    expect((await server.createClient().get(linkPath)).status).toBe(410);
  });

  it('cancels the link when the address is corrected', async () => {
    const user = await createAccount(server);
    const linkPath = await inviteUser(user);

    await getAdminResult(server, `user update ${user.id}`, { email: 'corrected@example.com' });

    expect((await server.createClient().get(linkPath)).status).toBe(410);
  });

  it("fails with the SMTP server's reason", async () => {
    const user = await createAccount(server);
    const { environment } = await startMailServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox unknown')),
    });

    expect(await getAdminError(server, `user invite ${user.id}`, {}, { environment })).toMatch(
      /SMTP_URL.*Mailbox unknown/
    );
  });

  it('names the missing mail settings', async () => {
    const user = await createAccount(server);

    expect(await getAdminError(server, `user invite ${user.id}`)).toMatch(
      /PUBLIC_URL.*SMTP_URL.*MAIL_FROM/
    );
  });
});
