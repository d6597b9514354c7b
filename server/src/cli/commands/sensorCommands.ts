import { IsNull } from 'typeorm';
import { z } from 'zod';
import { recordIdSchema } from '../../modules/admin/field.schemas.js';
import { rejectInput } from '../../modules/admin/inputError.js';
import { getRecord } from '../../modules/admin/records.js';
import { CUSTOMER, ROOM } from '../../modules/organisation/organisationAdmin.service.js';
import { RejectedReading } from '../../modules/reading/rejectedReading.entity.js';
import type { InsertedSensor } from '../../modules/sensor/insertSensor.js';
import { listUnreachableSensors } from '../../modules/sensor/listUnreachableSensors.js';
import { Sensor } from '../../modules/sensor/sensor.entity.js';
import {
  imeiSchema,
  limitsSchema,
  newSensorSchema,
} from '../../modules/sensor/sensorAdmin.schemas.js';
import {
  createSensor,
  rotateDeviceKey,
  SENSOR,
  setSensorLimits,
  retireAndAuditSensor,
  updateSensor,
} from '../../modules/sensor/sensorAdmin.service.js';
import { SUBSCRIPTION } from '../../modules/subscription/subscriptionAdmin.service.js';
import { defineCommand, type CommandContext, type CommandGroup } from '../command.js';
import {
  defineListCommand,
  defineRecordCommand,
  defineShowCommand,
  type Subject,
} from '../recordCommands.js';
import { importCommand } from './importCommand.js';

const MAX_REJECTED_READING_COUNT = 100;

const subject: Subject<Sensor> = {
  type: SENSOR,
  referenceSchema: z
    .string()
    .pipe(z.union([recordIdSchema, imeiSchema], 'Must be an id or an IMEI'))
    .describe('id, or the IMEI of a sensor in service'),
  exampleReference: '356938035643809',
  async getByReference(manager, reference) {
    if (reference.includes('-')) return getRecord(manager, SENSOR, 'sensor', reference);
    const sensor = await manager.findOneBy(Sensor, { imei: reference, retiredAt: IsNull() });
    return sensor ?? rejectInput('sensor', reference, 'No sensor in service has this IMEI');
  },
};

function serializeWithKey(context: CommandContext, { sensor, deviceKey }: InsertedSensor): object {
  context.notices.push('Store deviceKey in the sensor now. It cannot be shown again.');
  return { ...SENSOR.serialize(sensor), deviceKey };
}

export const sensorCommands: CommandGroup = {
  noun: 'sensor',
  commands: [
    defineCommand({
      verb: 'create',
      summary: 'Create a sensor and print its device key, once',
      example:
        '--room-id $ROOM_ID --subscription-id $SUBSCRIPTION_ID --name "Door side" --imei 356938035643809 --model FL-200 --temp-min 2 --temp-max 8',
      schema: newSensorSchema,
      run: async (context, values) =>
        serializeWithKey(context, await createSensor(context, values)),
    }),
    importCommand,
    defineListCommand(SENSOR, {
      filters: [CUSTOMER, ROOM, SUBSCRIPTION],
      order: { roomId: 'ASC', name: 'ASC' },
      columns: ['id', 'imei', 'roomId', 'tempMin', 'tempMax', 'retiredAt', 'name'],
    }),
    defineCommand({
      verb: 'list-unreachable',
      summary: 'List the sensors whose alarm would reach nobody now',
      example: '',
      schema: z.object({}),
      run: ({ manager, now }) => listUnreachableSensors(manager, now),
    }),
    defineRecordCommand(subject, {
      verb: 'list-rejected',
      summary: `List a sensor's newest ${MAX_REJECTED_READING_COUNT} rejected readings, with their reasons`,
      run: ({ manager }, sensor) =>
        manager.find(RejectedReading, {
          select: { receivedAt: true, reason: true, payload: true },
          where: { sensorId: sensor.id },
          order: { receivedAt: 'DESC' },
          take: MAX_REJECTED_READING_COUNT,
        }),
    }),
    defineShowCommand(subject),
    defineRecordCommand(subject, {
      verb: 'update',
      summary: "Change a sensor's details, or move it within its customer",
      example: '--name "Back shelf"',
      schema: newSensorSchema
        .pick({ name: true, imei: true, model: true, roomId: true, subscriptionId: true })
        .partial(),
      run: async (context, sensor, changes) =>
        SENSOR.serialize(await updateSensor(context, sensor, changes)),
    }),
    defineRecordCommand(subject, {
      verb: 'set-limits',
      summary: 'Change limits from now on, and judge the newest reading against them',
      example: '--temp-min -25 --temp-max -15 --hum-max none',
      schema: limitsSchema.partial(),
      run: async (context, sensor, changes) =>
        SENSOR.serialize(await setSensorLimits(context, context.deliveryQueue, sensor, changes)),
    }),
    defineRecordCommand(subject, {
      verb: 'rotate-key',
      summary: 'Replace the device key and print the new one, once',
      run: async (context, sensor) =>
        serializeWithKey(context, await rotateDeviceKey(context, sensor)),
    }),
    defineRecordCommand(subject, {
      verb: 'retire',
      summary: 'Take a sensor out of service for good. Its history stays available for reports',
      run: async (context, sensor) => SENSOR.serialize(await retireAndAuditSensor(context, sensor)),
    }),
  ],
};
