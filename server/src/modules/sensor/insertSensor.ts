import type { EntityManager } from 'typeorm';
import { generateSecretToken, hashSecretToken } from '../../secretToken.js';
import { Sensor } from './sensor.entity.js';
import { SensorLimit } from './sensorLimit.entity.js';
import { SensorStatus } from './sensorStatus.entity.js';

export type NewSensor = Omit<Sensor, 'id' | 'deviceKeyHash' | 'retiredAt'>;

/** Stores a validated sensor with its first limits and its empty status. Run it in a transaction. */
export async function insertSensor(
  manager: EntityManager,
  values: NewSensor,
  now: Date
): Promise<{ sensor: Sensor; deviceKey: string }> {
  const deviceKey = generateSecretToken();
  const sensor = await manager.save(
    manager.create(Sensor, {
      ...values,
      deviceKeyHash: hashSecretToken(deviceKey),
      retiredAt: null,
    })
  );
  await manager.insert(SensorLimit, { ...values, sensorId: sensor.id, validFrom: now });
  await manager.insert(SensorStatus, { sensorId: sensor.id });
  return { sensor, deviceKey };
}
