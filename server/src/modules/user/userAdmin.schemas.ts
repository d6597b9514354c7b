import { z } from 'zod';
import { localeSchema } from '../../http/common.schemas.js';
import { createChoiceSchema, createNameSchema, recordIdSchema } from '../admin/field.schemas.js';
import { emailSchema, roleSchema } from './user.schemas.js';

export const userFieldsSchema = z.object({
  email: emailSchema,
  displayName: createNameSchema(),
  role: createChoiceSchema(roleSchema.options),
  customerId: recordIdSchema.describe('for an operator or a manager'),
  locale: createChoiceSchema(localeSchema.options),
});

const idListSchema = z.array(recordIdSchema).overwrite(ids => [...new Set(ids)]);

export const scopeShape = {
  siteId: idListSchema.describe('sites that an operator sees in full').optional(),
  roomId: idListSchema.describe('rooms that an operator sees').optional(),
};
