import { IsNull, type EntityManager } from 'typeorm';
import { Sensor } from '../../src/modules/sensor/sensor.entity.js';
import { hashSecretToken } from '../../src/secretToken.js';
import { DEMO_DEVICES, type DemoDevice } from './demoFleet.js';

/** Returns the demo sensors that are in service and still have their demo key. */
export async function findDemoSensors(
  manager: EntityManager
): Promise<{ sensor: Sensor; device: DemoDevice }[]> {
  const sensors = await manager.findBy(Sensor, { retiredAt: IsNull() });
  const sensorsByKeyHash = new Map(sensors.map(sensor => [sensor.deviceKeyHash, sensor]));
  return DEMO_DEVICES.flatMap(device => {
    const sensor = sensorsByKeyHash.get(hashSecretToken(device.deviceKey));
    return sensor ? [{ sensor, device }] : [];
  });
}
