import { z } from 'zod';
import {
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
  numericTextSchema,
  recordIdSchema,
} from '../admin/field.schemas.js';

/** Accepts digit groups, a zero fraction and a spreadsheet's marks for text: '1 and ="1". */
export const imeiSchema = numericTextSchema
  .refine(text => !/^\d([.,]\d+)?E\+?\d+$/i.test(text), {
    error:
      'A spreadsheet has rounded this IMEI. Format the column as text and enter the 15 digits again',
    abort: true,
  })
  .overwrite(text => text.replace(/^'|^="|"$|[.,]00?$|[ .,-]/g, ''))
  .regex(/^\d{15}$/, 'Must be 15 digits');

/** The range of valid readings. */
const temperatureSchema = createDecimalSchema(-99.99, 84.99, '°C').describe('°C');

const humiditySchema = z
  .preprocess(text => (text === 'none' ? null : text), createDecimalSchema(0, 100, '%').nullable())
  .describe('% relative humidity, or none');

export const limitsSchema = z.object({
  tempMin: temperatureSchema,
  tempMax: temperatureSchema,
  humMin: humiditySchema,
  humMax: humiditySchema,
  cautionMargin: createDecimalSchema(0, 50, '°C').describe(
    '°C and percentage points inside a limit'
  ),
  offlineAfterMin: createIntegerSchema(1, 1440).describe(
    'minutes of silence until the offline alarm'
  ),
  alarmDelayMin: createIntegerSchema(0, 240).describe(
    'minutes out of range until the alarm sounds'
  ),
});

export const newSensorSchema = z.object({
  roomId: recordIdSchema,
  subscriptionId: recordIdSchema,
  name: createNameSchema(),
  imei: imeiSchema.describe('15 digits'),
  model: createNameSchema(60),
  ...limitsSchema.shape,
  humMin: humiditySchema.default(null),
  humMax: humiditySchema.default(null),
  cautionMargin: limitsSchema.shape.cautionMargin.default(1),
  offlineAfterMin: limitsSchema.shape.offlineAfterMin.default(30),
  alarmDelayMin: limitsSchema.shape.alarmDelayMin.default(0),
});
