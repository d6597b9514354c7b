import { z } from 'zod';
import { idSchema, timeSchema } from '../../http/common.schemas.js';
import { metricSchema, severitySchema } from '../alert/alert.schemas.js';
import { directionSchema } from '../sensor/sensor.schemas.js';

const commonShape = {
  userId: idSchema,
  ringId: z.string().describe('The same for the iOS repeats and the retries of one sounding'),
  sentAt: timeSchema,
};

const alertPushDataSchema = z
  .object({
    kind: z.literal('alert'),
    ...commonShape,
    alertId: idSchema,
    sensorId: idSchema,
    sensorName: z.string(),
    roomName: z.string(),
    siteName: z.string(),
    severity: severitySchema,
    metric: metricSchema,
    direction: directionSchema.nullable(),
    value: z.number().nullable(),
    threshold: z.number().nullable(),
    startedAt: timeSchema,
    endedAt: timeSchema.nullable().describe('Set when the excursion is already over'),
  })
  .meta({ id: 'AlertPushData' });

const testPushDataSchema = z
  .object({ kind: z.literal('test'), ...commonShape })
  .meta({ id: 'TestPushData' });

/** What the app finds in a notification's `content.data`. */
export const pushDataSchema = z
  .discriminatedUnion('kind', [alertPushDataSchema, testPushDataSchema])
  .meta({ id: 'PushData' });

export type PushData = z.output<typeof pushDataSchema>;
