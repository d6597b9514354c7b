import { Any } from 'typeorm';
import { convertToSnakeCase } from '../../database/snakeCaseNamingStrategy.js';
import { insertInBatches } from '../../database/insertInBatches.js';
import { formatIssue, InputError, parseFields } from '../admin/inputError.js';
import { auditCreations, type ChangeContext } from '../audit/audit.service.js';
import { ROOM, SITE } from '../organisation/organisationAdmin.service.js';
import { Room } from '../organisation/room.entity.js';
import { Site } from '../organisation/site.entity.js';
import { Sensor } from '../sensor/sensor.entity.js';
import { imeiSchema } from '../sensor/sensorAdmin.schemas.js';
import { insertAndAuditSensors } from '../sensor/sensorAdmin.service.js';
import type { Subscription } from '../subscription/subscription.entity.js';
import { ImportError } from './importError.js';
import { ImportPlan } from './importPlan.js';
import { importRowSchema } from './importRow.schemas.js';
import type { FileRow } from './parseSensorFile.js';

export interface ImportResult {
  isDryRun: boolean;
  newSiteCount: number;
  newRoomCount: number;
  newSensorCount: number;
  /** Rows that an earlier run imported. */
  skippedRowCount: number;
  /** The new sensors. Empty in a dry run. */
  sensors: { id: string; imei: string; deviceKey: string }[];
}

async function planImport(
  { manager }: ChangeContext,
  subscription: Subscription,
  rows: FileRow[]
): Promise<ImportPlan> {
  const { customerId } = subscription;
  const imeis = rows.flatMap(({ cells }) => imeiSchema.safeParse(cells.imei).data ?? []);
  const plan = new ImportPlan(subscription, {
    sites: await manager.findBy(Site, { customerId }),
    rooms: await manager.findBy(Room, { customerId }),
    sensors: await manager.findBy(Sensor, { imei: Any(imeis) }),
  });
  const causes: string[] = [];
  for (const { rowNumber, cells } of rows) {
    try {
      plan.addRow(parseFields(importRowSchema, cells), rowNumber);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      for (const issue of error.issues) {
        causes.push(formatIssue(`Row ${rowNumber}, ${convertToSnakeCase(issue.field)}`, issue));
      }
    }
  }
  if (causes.length > 0) throw new ImportError(causes);
  return plan;
}

async function storePlan(
  context: ChangeContext,
  plan: ImportPlan
): Promise<ImportResult['sensors']> {
  await insertInBatches(context.manager, Site, plan.newSites);
  await auditCreations(context, 'site', plan.newSites.map(SITE.serialize));
  await insertInBatches(context.manager, Room, plan.newRooms);
  await auditCreations(context, 'room', plan.newRooms.map(ROOM.serialize));
  const sensors = await insertAndAuditSensors(context, plan.newSensors);
  return sensors.map(({ sensor: { id, imei }, deviceKey }) => ({ id, imei, deviceKey }));
}

/** Checks every row before it stores any, and throws an ImportError that lists the faulty ones. */
export async function importSensors(
  context: ChangeContext,
  subscription: Subscription,
  rows: FileRow[],
  isDryRun: boolean
): Promise<ImportResult> {
  const plan = await planImport(context, subscription, rows);
  return {
    isDryRun,
    newSiteCount: plan.newSites.length,
    newRoomCount: plan.newRooms.length,
    newSensorCount: plan.newSensors.length,
    skippedRowCount: rows.length - plan.newSensors.length,
    sensors: isDryRun ? [] : await storePlan(context, plan),
  };
}
