import { z } from 'zod';
import { idSchema, localeSchema } from '../../http/common.schemas.js';

export const roleSchema = z.enum(['operator', 'manager', 'owner']).meta({ id: 'Role' });
export type Role = z.output<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    customerId: idSchema.nullable(),
    scopeSiteIds: z.array(idSchema),
    scopeRoomIds: z.array(idSchema),
    locale: localeSchema,
  })
  .meta({ id: 'User' });
