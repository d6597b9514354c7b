import { z } from 'zod';
import { createNameSchema, dateSchema, recordIdSchema } from '../admin/field.schemas.js';

export const newSubscriptionSchema = z.object({
  customerId: recordIdSchema,
  plan: createNameSchema(60),
  startDate: dateSchema.describe('YYYY-MM-DD'),
  endDate: dateSchema.describe('YYYY-MM-DD, the last day covered'),
});
