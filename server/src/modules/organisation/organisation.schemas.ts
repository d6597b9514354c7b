import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.js';

export const roomTypeSchema = z
  .enum(['cold_room', 'freezer', 'store', 'pharmacy', 'server_room', 'other'])
  .meta({ id: 'RoomType' });
export type RoomType = z.output<typeof roomTypeSchema>;

export const customerSchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'Customer' });

export const siteSchema = z
  .object({ id: idSchema, customerId: idSchema, name: z.string(), branchCode: z.string() })
  .meta({ id: 'Site' });

export const roomSchema = z
  .object({ id: idSchema, siteId: idSchema, name: z.string(), type: roomTypeSchema })
  .meta({ id: 'Room' });
