import { z } from 'zod';
import { newRoomSchema, newSiteSchema } from '../organisation/organisationAdmin.schemas.js';
import { newSensorSchema } from '../sensor/sensorAdmin.schemas.js';

export const importRowSchema = z.object({
  site: newSiteSchema.shape.name,
  branchCode: newSiteSchema.shape.branchCode,
  room: newRoomSchema.shape.name,
  roomType: newRoomSchema.shape.type,
  ...newSensorSchema.omit({ roomId: true, subscriptionId: true }).shape,
});

export type ImportRow = z.output<typeof importRowSchema>;
export type ImportField = keyof ImportRow;

export const IMPORT_FIELDS = importRowSchema.keyof().options;

export const REQUIRED_IMPORT_FIELDS = IMPORT_FIELDS.filter(
  field => !(importRowSchema.shape[field] instanceof z.ZodDefault)
);
