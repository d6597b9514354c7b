import type { EntityManager } from 'typeorm';
import type { DeliveryQueue } from '../delivery/deliveryQueue.js';
import type { LimitColumns } from '../sensor/limitColumns.js';
import { Sensor } from '../sensor/sensor.entity.js';
import { SensorLimit } from '../sensor/sensorLimit.entity.js';
import { lockAndLoadSensors } from './loadSensors.js';
import { evaluateLimitChange } from './rules/evaluate.js';
import { saveEvaluations } from './saveEvaluations.js';

/**
 * Gives a sensor in service validated limits from `now`, and judges its newest reading by them.
 * Run it in a transaction.
 */
export async function changeSensorLimits(
  manager: EntityManager,
  deliveryQueue: DeliveryQueue,
  sensorId: string,
  { tempMin, tempMax, humMin, humMax, cautionMargin }: LimitColumns,
  now: Date
): Promise<void> {
  const [stored] = await lockAndLoadSensors(manager, [sensorId]);
  if (!stored) throw new Error(`Sensor ${sensorId} is not in service.`);

  const limits = { tempMin, tempMax, humMin, humMax, cautionMargin };
  await manager.update(Sensor, sensorId, limits);
  await manager.save(SensorLimit, { ...limits, sensorId, validFrom: now });

  const settings = { ...stored.settings, ...limits };
  const result = evaluateLimitChange({ ...stored, settings }, now.getTime());
  const dueAlertIds = await saveEvaluations(manager, [{ stored, result }], now);
  await deliveryQueue.enqueueAlerts(manager, dueAlertIds);
}
