import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { Site } from '../../src/modules/organisation/site.entity.js';
import { Sensor } from '../../src/modules/sensor/sensor.entity.js';
import { getAdminError, getAdminResult, runAdmin } from '../support/adminCli.js';
import {
  generateImei,
  createOrganisation,
  createSensor,
  type Organisation,
} from '../support/factories.js';
import { postReadings } from '../support/postReadings.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
let organisation: Organisation;

beforeEach(async () => {
  organisation = await createOrganisation(server);
});

function createRow(overrides: object = {}) {
  return {
    site: 'Annex',
    branch_code: 'AX',
    room: 'Fridge',
    room_type: 'pharmacy',
    name: 'Shelf',
    imei: generateImei(),
    model: 'FL-200',
    temp_min: 2,
    temp_max: 8,
    ...overrides,
  };
}

/** Writes the rows to a file, and runs its import through one of the functions of adminCli. */
async function importRows<Result>(
  run: (...args: Parameters<typeof runAdmin>) => Promise<Result>,
  rows: object[],
  options: object = {}
) {
  const fileName = `${randomUUID()}.csv`;
  const lines = [Object.keys(createRow()), ...rows.map(row => Object.values(row))];
  await writeFile(join(tmpdir(), fileName), lines.join('\n'));
  onTestFinished(() => rm(join(tmpdir(), fileName)));
  return run(
    server,
    `sensor import ${fileName}`,
    { 'subscription-id': organisation.subscription.id, ...options },
    { environment: { INIT_CWD: tmpdir() } }
  );
}

async function countRecords() {
  const where = { customerId: organisation.customer.id };
  return {
    siteCount: await server.manager.countBy(Site, where),
    sensorCount: await server.manager.countBy(Sensor, where),
  };
}

describe('sensor import', () => {
  it('creates each site and room once', async () => {
    const rows = Array.from({ length: 600 }, (_, index) =>
      createRow({ site: `Branch ${index % 3}`, branch_code: index % 3, room: `Room ${index % 2}` })
    );

    const result = await importRows(getAdminResult, rows);

    expect(result).toMatchObject({ newSiteCount: 3, newRoomCount: 6, newSensorCount: 600 });
    expect(await countRecords()).toEqual({ siteCount: 4, sensorCount: 600 });
  });

  it('uses a stored site and room, whatever their case', async () => {
    const { site, room } = organisation;
    const row = createRow({
      site: site.name,
      branch_code: site.branchCode.toUpperCase(),
      room: room.name.toUpperCase(),
      room_type: room.type,
    });

    await importRows(getAdminResult, [row]);

    expect((await getAdminResult(server, `sensor show ${row.imei}`)).roomId).toBe(room.id);
  });

  it('prints the id, IMEI and device key of each sensor as CSV', async () => {
    const row = createRow();
    const { stdout } = await importRows(runAdmin, [row]);
    expect(stdout).toMatch(new RegExp(`^id,imei,deviceKey\\n[\\w-]{36},${row.imei},\\S+\\n$`));
  });

  it('prints device keys that the server accepts', async () => {
    const { stdout } = await importRows(runAdmin, [createRow()]);
    const deviceKey = stdout.trim().split(',').at(-1) ?? '';
    const { body } = await postReadings(server, { deviceKey }, [{ temperature: 5 }]);
    expect(body).toMatchObject({ acceptedCount: 1 });
  });

  it('records each new sensor in the audit log', async () => {
    const { sensors } = await importRows(getAdminResult, [createRow()]);

    expect(
      await getAdminResult(server, 'audit list', { 'subject-id': sensors[0].id })
    ).toMatchObject([{ action: 'create', newValues: { tempMin: 2, tempMax: 8 } }]);
  });

  it('counts the new records in a dry run', async () => {
    const result = await importRows(getAdminResult, [createRow()], { 'dry-run': true });
    expect(result).toMatchObject({ newSiteCount: 1, newSensorCount: 1, sensors: [] });
  });

  it('stores nothing in a dry run', async () => {
    await importRows(getAdminResult, [createRow()], { 'dry-run': true });
    expect(await countRecords()).toEqual({ siteCount: 1, sensorCount: 0 });
  });

  it('adds only the new rows in a second run, and prints only their keys', async () => {
    const [oldRow, newRow] = [createRow(), createRow()];
    await importRows(getAdminResult, [oldRow]);

    const result = await importRows(getAdminResult, [oldRow, newRow]);

    expect(result).toMatchObject({
      newSiteCount: 0,
      skippedRowCount: 1,
      sensors: [{ imei: newRow.imei }],
    });
  });

  it('does not bring a retired sensor back in a second run', async () => {
    const row = createRow();
    await importRows(getAdminResult, [row]);
    await getAdminResult(server, `sensor retire ${row.imei}`);

    expect(await importRows(getAdminResult, [row])).toMatchObject({ newSensorCount: 0 });
  });

  it('stores nothing when one row is faulty', async () => {
    await importRows(getAdminError, [createRow(), createRow({ imei: '1' })]);

    expect(await countRecords()).toEqual({ siteCount: 1, sensorCount: 0 });
  });

  it.each([
    [{ imei: '3.56938E+14' }, 'Row 3, imei "3.56938E+14": A spreadsheet has rounded this IMEI'],
    [{ imei: '356938035640001' }, 'Row 3, imei "356938035640001": Row 2 has the same IMEI'],
    [{ temp_min: 9 }, 'Row 3, temp_min "9": Must be below the maximum 8'],
    [{ temp_max: '' }, 'Row 3, temp_max: A value is required'],
    [{ site: 'Depot' }, 'Row 3, site "Depot": The site with branch code AX is named "Annex"'],
    [
      { room_type: 'freezer' },
      'Row 3, room_type "freezer": The room "Fridge" has the type pharmacy',
    ],
  ])('names the row and the cause for %j', async (overrides, message) => {
    const rows = [createRow({ imei: '356938035640001' }), createRow(overrides)];

    expect(await importRows(getAdminError, rows)).toContain(message);
  });

  it.each([
    [{ temp_max: 10 }, 'Row 2, temp_max "10"'],
    [{ room: 'Cellar' }, 'Row 2, room "Cellar"'],
  ])('rejects %j for a sensor in service', async (overrides, message) => {
    const row = createRow();
    await importRows(getAdminResult, [row]);

    expect(await importRows(getAdminError, [{ ...row, ...overrides }])).toContain(
      `${message}: The sensor with IMEI ${row.imei} is in service`
    );
  });

  it("rejects the IMEI of another customer's sensor", async () => {
    const { imei } = await createSensor(server, await createOrganisation(server));

    expect(await importRows(getAdminError, [createRow({ imei })])).toContain(
      'In service for another customer'
    );
  });

  it('names a file that does not exist', async () => {
    const options = { 'subscription-id': organisation.subscription.id };

    expect(await getAdminError(server, 'sensor import missing.csv', options)).toContain(
      '<file> "missing.csv": ENOENT'
    );
  });
});
