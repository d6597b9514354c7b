import { z } from 'zod';
import { checkPeriodOrder } from '../../http/checkPeriodOrder.js';
import {
  idParamsSchema,
  idSchema,
  pageQueryShape,
  pageShape,
  timeInputSchema,
  timeSchema,
} from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';

export const readingSchema = z
  .object({
    sensorId: idSchema,
    at: timeSchema,
    temperature: z.number(),
    humidity: z.number().nullable(),
    battery: z.int().nullable(),
  })
  .meta({ id: 'Reading' });

export const readingContracts = {
  listReadings: defineContract({
    operationId: 'listReadings',
    method: 'get',
    path: '/sensors/{id}/readings',
    summary: "List a sensor's readings, newest first. Both ends of the period are inclusive",
    authentication: 'accessToken',
    params: idParamsSchema,
    query: z
      .object({
        from: timeInputSchema.optional(),
        to: timeInputSchema.optional(),
        ...pageQueryShape,
      })
      .superRefine(checkPeriodOrder),
    status: 200,
    response: z.object({ items: z.array(readingSchema), ...pageShape }),
  }),
};
