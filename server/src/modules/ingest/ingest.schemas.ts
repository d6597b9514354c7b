import { z } from 'zod';
import { timeSchema } from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';

export const MAX_READINGS_PER_REQUEST = 5000;

export const uploadedReadingSchema = z
  .object({
    at: z.iso.datetime({ offset: true }).describe('From 2020, and at most 5 min ahead'),
    temperature: z.number().gt(-100).lt(85).describe('In °C. Probes report faults beyond these'),
    humidity: z.number().min(0).max(100).nullish().describe('Relative humidity in percent'),
    battery: z.int().min(0).max(100).nullish().describe('In percent'),
    signal: z.int().min(0).max(4).nullish().describe('In bars'),
  })
  .meta({ id: 'UploadedReading' });

const rejectionReasonSchema = z.enum([
  'not_an_object',
  'invalid_time',
  'time_too_old',
  'time_in_future',
  'invalid_temperature',
  'temperature_fault',
  'conflict',
]);
export type RejectionReason = z.output<typeof rejectionReasonSchema>;

/** The reading is accepted without the field, so these are on record but not in the reply. */
export type FieldRejectionReason = `invalid_${'humidity' | 'battery' | 'signal'}`;

const ingestResultSchema = z.object({
  acceptedCount: z.int(),
  duplicateCount: z.int(),
  rejectedReadings: z.array(z.object({ index: z.int(), reason: rejectionReasonSchema })),
  serverTime: timeSchema,
});
export type IngestResult = z.output<typeof ingestResultSchema>;

export const ingestContracts = {
  ingestReadings: defineContract({
    operationId: 'ingestReadings',
    method: 'post',
    path: '/ingest/readings',
    summary: "Store a sensor's readings. The reply follows the commit",
    authentication: 'deviceKey',
    body: z.object({
      readings: z
        .array(z.unknown())
        .describe(
          `At most ${MAX_READINGS_PER_REQUEST} of UploadedReading. Each is validated on its own: ` +
            'an invalid one is listed in rejectedReadings and the others are stored'
        ),
    }),
    status: 200,
    response: ingestResultSchema,
    problems: ['rate_limited'],
  }),
};
