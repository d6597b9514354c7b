import { isDeepStrictEqual } from 'node:util';
import { IsNull, type EntityManager } from 'typeorm';
import type { z } from 'zod';
import { generateSecretToken, hashSecretToken } from '../../secretToken.js';
import { rejectInput } from '../admin/inputError.js';
import { getCustomerRecord, getRecord, updateRecord, type RecordType } from '../admin/records.js';
import { changeSensorLimits } from '../alertEngine/changeSensorLimits.js';
import { retireSensor } from '../alertEngine/retireSensor.js';
import { auditChange, auditCreations, type ChangeContext } from '../audit/audit.service.js';
import type { DeliveryQueue } from '../delivery/deliveryQueue.js';
import { ROOM } from '../organisation/organisationAdmin.service.js';
import { SUBSCRIPTION } from '../subscription/subscriptionAdmin.service.js';
import { checkLimits } from './checkLimits.js';
import { insertSensors, type InsertedSensor, type NewSensor } from './insertSensor.js';
import { lockSensorStatuses } from './lockSensorStatuses.js';
import { Sensor } from './sensor.entity.js';
import type { limitsSchema, newSensorSchema } from './sensorAdmin.schemas.js';
import { pickLimits } from './sensorLimit.entity.js';

export const SENSOR: RecordType<Sensor> = {
  name: 'sensor',
  entity: Sensor,
  serialize: ({ id, name, imei, deviceKeyHash, ...fields }) => ({
    id,
    name,
    imei,
    ...fields,
    keyFingerprint: deviceKeyHash.slice(0, 8),
  }),
};

type SensorChanges = Partial<Pick<Sensor, 'name' | 'imei' | 'model' | 'roomId' | 'subscriptionId'>>;

async function checkImeiUnused(manager: EntityManager, imei: string): Promise<void> {
  const other = await manager.findOneBy(Sensor, { imei, retiredAt: IsNull() });
  if (other) rejectInput('imei', imei, `Sensor ${other.id} is already in service with this IMEI`);
}

/** A retired sensor is a closed record: its reports must not change. */
function checkInService({ id, retiredAt }: Sensor): void {
  if (retiredAt) rejectInput('sensor', id, `The sensor was retired at ${retiredAt.toISOString()}`);
}

/** The caller has validated `sensors`. */
export async function insertAndAuditSensors(
  context: ChangeContext,
  sensors: NewSensor[]
): Promise<InsertedSensor[]> {
  const insertedSensors = await insertSensors(context.manager, sensors, context.now);
  await auditCreations(
    context,
    'sensor',
    insertedSensors.map(({ sensor }) => SENSOR.serialize(sensor))
  );
  return insertedSensors;
}

export async function createSensor(
  context: ChangeContext,
  values: z.output<typeof newSensorSchema>
): Promise<InsertedSensor> {
  const { manager } = context;
  checkLimits(values);
  const { customerId } = await getRecord(manager, ROOM, 'roomId', values.roomId);
  await getCustomerRecord(
    manager,
    SUBSCRIPTION,
    'subscriptionId',
    values.subscriptionId,
    customerId
  );
  await checkImeiUnused(manager, values.imei);
  const [insertedSensor] = await insertAndAuditSensors(context, [{ customerId, ...values }]);
  return insertedSensor as InsertedSensor;
}

/** A sensor never changes its customer, because its history would go with it. */
export async function updateSensor(
  context: ChangeContext,
  sensor: Sensor,
  changes: SensorChanges
): Promise<Sensor> {
  const { manager } = context;
  const { imei, roomId, subscriptionId } = { ...sensor, ...changes };
  checkInService(sensor);
  await getCustomerRecord(manager, ROOM, 'roomId', roomId, sensor.customerId);
  await getCustomerRecord(
    manager,
    SUBSCRIPTION,
    'subscriptionId',
    subscriptionId,
    sensor.customerId
  );
  if (imei !== sensor.imei) await checkImeiUnused(manager, imei);
  return updateRecord(context, SENSOR, sensor, changes);
}

export async function setSensorLimits(
  context: ChangeContext,
  deliveryQueue: DeliveryQueue,
  sensor: Sensor,
  changes: Partial<z.output<typeof limitsSchema>>
): Promise<Sensor> {
  const { manager, now } = context;
  const updatedSensor = { ...sensor, ...changes };
  const limits = pickLimits(updatedSensor);
  checkInService(sensor);
  checkLimits(limits, changes);
  await lockSensorStatuses(manager, [sensor.id]);
  await updateRecord(context, SENSOR, sensor, changes, 'set-limits');
  // The limit history, which reports print, gets no row for an unchanged set of limits.
  if (!isDeepStrictEqual(limits, pickLimits(sensor))) {
    await changeSensorLimits(manager, deliveryQueue, sensor.id, limits, now);
  }
  return updatedSensor;
}

export async function rotateDeviceKey(
  context: ChangeContext,
  sensor: Sensor
): Promise<InsertedSensor> {
  checkInService(sensor);
  const deviceKey = generateSecretToken();
  const changes = { deviceKeyHash: hashSecretToken(deviceKey) };
  return { sensor: await updateRecord(context, SENSOR, sensor, changes, 'rotate-key'), deviceKey };
}

export async function retireAndAuditSensor(
  context: ChangeContext,
  sensor: Sensor
): Promise<Sensor> {
  checkInService(sensor);
  await retireSensor(context.manager, sensor.id, context.now);
  const retiredSensor = { ...sensor, retiredAt: context.now };
  await auditChange(context, 'sensor', 'retire', sensor, retiredSensor);
  return retiredSensor;
}
