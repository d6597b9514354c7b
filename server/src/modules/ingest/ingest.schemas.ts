import { z } from 'zod';
import { timeSchema } from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';

export const ingestResultSchema = z.object({
  acceptedCount: z.int(),
  duplicateCount: z.int(),
  rejectedReadings: z.array(z.object({ index: z.int(), reason: z.string() })),
  serverTime: timeSchema,
});

export const ingestContracts = {
  ingestReadings: defineContract({
    operationId: 'ingestReadings',
    method: 'post',
    path: '/ingest/readings',
    summary: "Store a sensor's readings. The reply follows the commit",
    authentication: 'deviceKey',
    // Each reading is validated on its own, so that an invalid one does not cost the others.
    body: z.object({ readings: z.array(z.unknown()) }),
    status: 200,
    response: ingestResultSchema,
    problems: ['rate_limited'],
  }),
};
