import type { EntityManager } from 'typeorm';
import type { DeliveryQueue } from '../delivery/deliveryQueue.js';
import { Sensor } from '../sensor/sensor.entity.js';
import { pickLimits, SensorLimit, type Limits } from '../sensor/sensorLimit.entity.js';
import { lockAndLoadSensors } from './loadSensors.js';
import { evaluateLimitChange, getLimitChangeTime } from './rules/evaluate.js';
import { saveEvaluations } from './saveEvaluations.js';

/**
 * Gives a sensor in service new, validated limits, and judges its newest reading by them.
 * Run it in a transaction.
 */
export async function changeSensorLimits(
  manager: EntityManager,
  deliveryQueue: DeliveryQueue,
  sensorId: string,
  newLimits: Limits,
  now: Date
): Promise<void> {
  const [stored] = await lockAndLoadSensors(manager, [sensorId]);
  if (!stored) throw new Error(`Sensor ${sensorId} is not in service.`);

  const limits = pickLimits(newLimits);
  await manager.update(Sensor, sensorId, limits);
  const validFrom = new Date(getLimitChangeTime(stored.status, now.getTime()));
  await manager.save(SensorLimit, { ...limits, sensorId, validFrom });

  const settings = { ...stored.settings, ...limits };
  const result = evaluateLimitChange({ ...stored, settings }, now.getTime());
  const dueAlertIds = await saveEvaluations(manager, [{ stored, result }], now);
  await deliveryQueue.enqueueAlerts(manager, dueAlertIds);
}
