import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { insertInBatches } from '../../database/insertInBatches.js';
import { generateSecretToken, hashSecretToken } from '../../secretToken.js';
import { Sensor } from './sensor.entity.js';
import { SensorLimit } from './sensorLimit.entity.js';
import { SensorStatus } from './sensorStatus.entity.js';

export type NewSensor = Omit<Sensor, 'id' | 'deviceKeyHash' | 'retiredAt'>;

export interface InsertedSensor {
  sensor: Sensor;
  deviceKey: string;
}

/** Stores validated sensors with their first limits and empty statuses. Run it in a transaction. */
export async function insertSensors(
  manager: EntityManager,
  newSensors: NewSensor[],
  now: Date
): Promise<InsertedSensor[]> {
  const insertedSensors = newSensors.map(values => {
    const deviceKey = generateSecretToken();
    const deviceKeyHash = hashSecretToken(deviceKey);
    return { sensor: { id: randomUUID(), ...values, deviceKeyHash, retiredAt: null }, deviceKey };
  });
  const sensors = insertedSensors.map(({ sensor }) => sensor);
  const limits = sensors.map(sensor => ({ ...sensor, sensorId: sensor.id, validFrom: now }));
  const statuses = sensors.map(sensor => ({ sensorId: sensor.id }));
  await insertInBatches(manager, Sensor, sensors);
  await insertInBatches(manager, SensorLimit, limits);
  await insertInBatches(manager, SensorStatus, statuses);
  return insertedSensors;
}

export async function insertSensor(
  manager: EntityManager,
  values: NewSensor,
  now: Date
): Promise<InsertedSensor> {
  const [insertedSensor] = await insertSensors(manager, [values], now);
  return insertedSensor as InsertedSensor;
}
