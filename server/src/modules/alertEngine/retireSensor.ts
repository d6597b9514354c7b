import type { EntityManager } from 'typeorm';
import { Sensor } from '../sensor/sensor.entity.js';
import { lockAndLoadSensors } from './loadSensors.js';
import { evaluateRetirement } from './rules/evaluate.js';
import { saveEvaluations } from './saveEvaluations.js';

/** Takes a sensor out of service and resolves its alerts. Run it in a transaction. */
export async function retireSensor(
  manager: EntityManager,
  sensorId: string,
  now: Date
): Promise<void> {
  const [stored] = await lockAndLoadSensors(manager, [sensorId]);
  if (!stored) throw new Error(`Sensor ${sensorId} is not in service.`);

  await manager.update(Sensor, sensorId, { retiredAt: now });
  const result = evaluateRetirement(stored, now.getTime());
  await saveEvaluations(manager, [{ stored, result }], now);
}
