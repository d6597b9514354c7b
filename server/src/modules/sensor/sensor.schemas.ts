import { z } from 'zod';
import { idParamsSchema, idSchema, timeSchema } from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';
import { customerSchema, roomSchema, siteSchema } from '../organisation/organisation.schemas.js';

export const sensorStateSchema = z
  .enum(['normal', 'caution', 'danger', 'offline'])
  .meta({ id: 'SensorState' });
export type SensorState = z.output<typeof sensorStateSchema>;
export type ReadingState = Exclude<SensorState, 'offline'>;

export const directionSchema = z.enum(['above', 'below']);
export type Direction = z.output<typeof directionSchema>;

export const limitsShape = {
  tempMin: z.number(),
  tempMax: z.number(),
  humMin: z.number().nullable(),
  humMax: z.number().nullable(),
  cautionMargin: z.number(),
};

const stateCauseSchema = z.object({
  metric: z.enum(['temperature', 'humidity']),
  direction: directionSchema.describe('above concerns the maximum, below the minimum'),
  threshold: z.number(),
  since: timeSchema.nullable().describe('The start of the ongoing alert'),
});

const statusShape = {
  sensorId: idSchema,
  roomId: idSchema,
  name: z.string(),
  imei: z.string(),
  model: z.string(),
  ...limitsShape,
  offlineAfterMin: z.int(),
  subscriptionEndDate: z.iso.date(),
  temperature: z.number().nullable(),
  humidity: z.number().nullable(),
  battery: z.int().nullable(),
  signal: z.int().nullable(),
  lastReadingAt: timeSchema.nullable(),
  state: sensorStateSchema,
  stateCause: stateCauseSchema
    .nullable()
    .describe('The limit that the newest reading is close to or beyond'),
};

export const sensorStatusSchema = z.object(statusShape).meta({ id: 'SensorStatus' });

export const sensorDetailSchema = z
  .object({
    ...statusShape,
    customer: customerSchema,
    site: siteSchema,
    room: roomSchema,
    alarmDelayMin: z.int(),
    retiredAt: timeSchema.nullable(),
    hasAlarmRecipient: z
      .boolean()
      .nullable()
      .describe('Whether an alarm would reach a phone now. Null for operators'),
  })
  .meta({ id: 'SensorDetail' });

export const fleetStatusSchema = z
  .object({
    items: z.array(sensorStatusSchema),
    customers: z.array(customerSchema),
    sites: z.array(siteSchema),
    rooms: z.array(roomSchema),
    serverTime: timeSchema,
  })
  .meta({ id: 'FleetStatus' });

export const sensorContracts = {
  getFleetStatus: defineContract({
    operationId: 'getFleetStatus',
    method: 'get',
    path: '/sensors/status',
    summary: 'Get the status of each sensor in service, with the rooms, sites and customers',
    authentication: 'accessToken',
    status: 200,
    response: fleetStatusSchema,
  }),
  listRetiredSensors: defineContract({
    operationId: 'listRetiredSensors',
    method: 'get',
    path: '/sensors/retired',
    summary: 'List the retired sensors, whose history remains available for reports',
    authentication: 'accessToken',
    status: 200,
    response: z.object({ items: z.array(sensorDetailSchema) }),
  }),
  getSensor: defineContract({
    operationId: 'getSensor',
    method: 'get',
    path: '/sensors/{id}',
    summary: 'Get one sensor, in service or retired',
    authentication: 'accessToken',
    params: idParamsSchema,
    status: 200,
    response: sensorDetailSchema,
  }),
};
