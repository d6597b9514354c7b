import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { recordIdSchema } from '../../modules/admin/field.schemas.js';
import { rejectInput } from '../../modules/admin/inputError.js';
import { getRecord } from '../../modules/admin/records.js';
import { parseSensorFile } from '../../modules/sensorImport/parseSensorFile.js';
import {
  importSensors,
  type ImportResult,
} from '../../modules/sensorImport/sensorImport.service.js';
import { SUBSCRIPTION } from '../../modules/subscription/subscriptionAdmin.service.js';
import { defineCommand } from '../command.js';

const MAX_FILE_SIZE_MB = 10;

async function readImportFile(file: string, environment: NodeJS.ProcessEnv): Promise<Buffer> {
  // npm runs scripts in server/, and puts the caller's directory in INIT_CWD.
  const path = resolve(environment.INIT_CWD ?? '.', file);
  const rejectFile = (error: Error): never => rejectInput('file', file, error.message);
  const { size } = await stat(path).catch(rejectFile);
  if (size > MAX_FILE_SIZE_MB * 1e6)
    rejectInput('file', file, `Must be at most ${MAX_FILE_SIZE_MB} MB`);
  return readFile(path).catch(rejectFile);
}

function summarizeImport(result: ImportResult): string {
  const counts = `sites: ${result.newSiteCount}, rooms: ${result.newRoomCount}, sensors: ${result.newSensorCount}`;
  const skipped = `Rows imported earlier: ${result.skippedRowCount}.`;
  if (result.isDryRun) return `The file is valid. An import would create ${counts}. ${skipped}`;
  const keyWarning = result.newSensorCount > 0 ? ' The device keys cannot be shown again.' : '';
  return `Created ${counts}. ${skipped}${keyWarning}`;
}

export const importCommand = defineCommand({
  verb: 'import',
  summary:
    'Create sites, rooms and sensors from a CSV file, all or nothing. Prints the keys as CSV',
  example: 'samples/sensors.csv --subscription-id $SUBSCRIPTION_ID --dry-run',
  argument: 'file',
  schema: z.object({
    file: z.string().describe('UTF-8, with the columns of samples/sensors.csv'),
    subscriptionId: recordIdSchema.describe('covers the new sensors, and decides the customer'),
    dryRun: z.boolean().describe('check the file and count, but store nothing').optional(),
    ignoreColumn: z.array(z.string()).describe('further columns that hold numbers').optional(),
  }),
  async run(context, { file, subscriptionId, dryRun = false, ignoreColumn }) {
    const subscription = await getRecord(
      context.manager,
      SUBSCRIPTION,
      'subscriptionId',
      subscriptionId
    );
    const { rows, ignoredHeadings } = parseSensorFile(
      await readImportFile(file, context.environment),
      ignoreColumn
    );
    const result = await importSensors(context, subscription, rows, dryRun);
    for (const heading of ignoredHeadings)
      context.notices.push(`Ignored the column ${JSON.stringify(heading)}.`);
    context.notices.push(summarizeImport(result));
    return result;
  },
  formatText: ({ sensors }) => Papa.unparse(sensors, { newline: '\n' }),
});
