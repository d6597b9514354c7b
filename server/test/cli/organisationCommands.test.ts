import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getAdminError, getAdminResult, runAdmin } from '../support/adminCli.js';
import { createOrganisation, createSite } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('customer', () => {
  it('shows an updated name', async () => {
    const { id } = await getAdminResult(server, 'customer create', { name: 'Nile' });

    await getAdminResult(server, `customer update ${id}`, { name: ' صيدليات  النيل ' });

    expect(await getAdminResult(server, `customer show ${id}`)).toEqual({
      id,
      name: 'صيدليات النيل',
    });
  });

  it.each([
    [' ', 'Must not be empty'],
    ['x'.repeat(101), 'Must have at most 100 characters'],
    ['a\u001b[0m', 'Must not contain a control character'],
  ])('rejects the name %j', async (name, message) => {
    expect(await getAdminError(server, 'customer create', { name })).toBe(
      `error: --name ${JSON.stringify(name)}: ${message}\n`
    );
  });
});

describe('site', () => {
  it("lists only the given customer's sites", async () => {
    const { customer, site } = await createOrganisation(server);
    await createOrganisation(server);

    expect(await getAdminResult(server, 'site list', { 'customer-id': customer.id })).toEqual([
      { ...site },
    ]);
  });

  it('rejects a list filter that names no customer', async () => {
    expect(await getAdminError(server, 'site list', { 'customer-id': randomUUID() })).toContain(
      'No customer has this id'
    );
  });

  it('rejects an unknown customer', async () => {
    const id = randomUUID();

    const error = await getAdminError(server, 'site create', {
      'customer-id': id,
      name: 'A',
      'branch-code': 'A',
    });

    expect(error).toBe(`error: --customer-id "${id}": No customer has this id\n`);
  });

  it('creates only one of two concurrent sites with the same branch code', async () => {
    const { customer } = await createOrganisation(server);
    const options = { 'customer-id': customer.id, name: 'Warehouse', 'branch-code': 'WH-01' };

    const results = await Promise.all([1, 2].map(() => runAdmin(server, 'site create', options)));

    expect(results.map(({ exitCode }) => exitCode).sort()).toEqual([0, 1]);
  });

  it("rejects an update to another site's branch code", async () => {
    const { customer, site } = await createOrganisation(server);
    await createSite(server, customer, { branchCode: 'WH-01' });

    expect(
      await getAdminError(server, `site update ${site.id}`, { 'branch-code': 'wh-01' })
    ).toContain('--branch-code "wh-01"');
  });

  it('keeps the fields that an update omits', async () => {
    const { site } = await createOrganisation(server);

    await getAdminResult(server, `site update ${site.id}`, { name: 'Annex' });

    expect(await getAdminResult(server, `site show ${site.id}`)).toEqual({
      ...site,
      name: 'Annex',
    });
  });

  it('rejects an update without options', async () => {
    const { site } = await createOrganisation(server);

    expect(await getAdminError(server, `site update ${site.id}`)).toContain('Nothing to change');
  });
});

describe('room', () => {
  it('creates a room of a site', async () => {
    const { site } = await createOrganisation(server);

    const { id } = await getAdminResult(server, 'room create', {
      'site-id': site.id,
      name: 'Plasma',
      type: 'freezer',
    });

    expect(await getAdminResult(server, `room show ${id}`)).toEqual({
      id,
      siteId: site.id,
      name: 'Plasma',
      type: 'freezer',
    });
  });

  it('lists the valid types for an invalid one', async () => {
    const { room } = await createOrganisation(server);

    expect(await getAdminError(server, `room update ${room.id}`, { type: 'cellar' })).toContain(
      '--type "cellar": Must be one of cold_room, freezer'
    );
  });

  it('rejects a second room of the same name in a site', async () => {
    const { site, room } = await createOrganisation(server);

    expect(
      await getAdminError(server, 'room create', {
        'site-id': site.id,
        name: room.name,
        type: 'other',
      })
    ).toContain(`Room ${room.id} of the site already has this name`);
  });
});

describe('subscription', () => {
  it.each([
    ['2026-12-31', 'Must not be before the start date 2027-01-01'],
    ['2027-02-30', 'Must be a date in the form YYYY-MM-DD'],
    ['0000-01-01', 'The year must be from 2000 to 2199'],
  ])('rejects the end date %s', async (endDate, message) => {
    const { customer } = await createOrganisation(server);
    const options = { 'customer-id': customer.id, plan: 'Standard', 'start-date': '2027-01-01' };

    expect(
      await getAdminError(server, 'subscription create', { ...options, 'end-date': endDate })
    ).toBe(`error: --end-date "${endDate}": ${message}\n`);
  });

  it('renews to a later end date', async () => {
    const { subscription } = await createOrganisation(server);

    await getAdminResult(server, `subscription renew ${subscription.id}`, {
      'end-date': '2028-05-31',
    });

    expect(await getAdminResult(server, `subscription show ${subscription.id}`)).toEqual({
      ...subscription,
      endDate: '2028-05-31',
    });
  });

  it('rejects a renewal that would shorten it', async () => {
    const { subscription } = await createOrganisation(server);

    expect(
      await getAdminError(server, `subscription renew ${subscription.id}`, {
        'end-date': '2027-01-31',
      })
    ).toContain('Must be after the current end date 2027-05-31');
  });
});
