import { z } from 'zod';
import { createChoiceSchema, createNameSchema, recordIdSchema } from '../admin/field.schemas.js';
import { roomTypeSchema } from './organisation.schemas.js';

export const newCustomerSchema = z.object({ name: createNameSchema() });

export const newSiteSchema = z.object({
  customerId: recordIdSchema,
  name: createNameSchema(),
  branchCode: createNameSchema(30).describe('unique within the customer'),
});

export const newRoomSchema = z.object({
  siteId: recordIdSchema,
  name: createNameSchema().describe('unique within the site'),
  type: createChoiceSchema(roomTypeSchema.options),
});
