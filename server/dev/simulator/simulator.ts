import { MINUTE_MS } from '../../src/clock.js';
import type { ServerContext } from '../../src/context.js';
import { lockSensorStatuses } from '../../src/modules/sensor/lockSensorStatuses.js';
import type { Sensor } from '../../src/modules/sensor/sensor.entity.js';
import { SensorStatus } from '../../src/modules/sensor/sensorStatus.entity.js';
import type { DemoDevice } from '../demo/demoFleet.js';
import type { Fault } from '../demo/demoTypes.js';
import { findDemoSensors } from '../demo/findDemoSensors.js';
import { findIncidentAt } from '../demo/incidents.js';
import { simulateReading } from './climateModel.js';

export const SIMULATOR_ACTIONS = ['warm', 'silence', 'recover'] as const;
export type SimulatorAction = (typeof SIMULATOR_ACTIONS)[number];

export interface SimulatedSensor {
  sensor: Sensor;
  device: DemoDevice;
}

/** How far above its maximum a warmed sensor is, in °C. */
const WARM_EXCESS = 3;

/** Posts the demo sensors' readings to the ingest route, as their devices would. */
export class Simulator {
  /** Replaces the demo data's ongoing incident. An empty fault is normal operation. */
  private readonly faultsByImei = new Map<string, Fault>();

  constructor(
    private readonly context: ServerContext,
    private readonly serverUrl: string
  ) {}

  listSensors(): Promise<SimulatedSensor[]> {
    return findDemoSensors(this.context.dataSource.manager);
  }

  async postAllReadings(): Promise<void> {
    const { manager } = this.context.dataSource;
    for (const { sensor, device } of await this.listSensors()) {
      const status = await manager.findOneByOrFail(SensorStatus, { sensorId: sensor.id });
      await this.postReading(device, { ...status, at: status.lastReadingAt?.getTime() ?? 0 });
    }
  }

  /** Takes effect at once, without the probe's lag or the wait for the offline deadline. */
  async applyAction({ sensor, device }: SimulatedSensor, action: SimulatorAction): Promise<void> {
    const faults: Record<SimulatorAction, Fault> = {
      warm: { temperature: sensor.tempMax + WARM_EXCESS },
      silence: { isSilent: true },
      recover: {},
    };
    this.faultsByImei.set(device.imei, faults[action]);
    if (action === 'silence') await this.deleteRecentReadings(sensor);
    else await this.postReading(device);
  }

  private async postReading(
    device: DemoDevice,
    previous?: Parameters<typeof simulateReading>[3]
  ): Promise<void> {
    const now = this.context.clock.now();
    const fault =
      this.faultsByImei.get(device.imei) ?? findIncidentAt(device, now.getTime(), now.getTime());
    if (fault?.isSilent) return;

    const reading = { ...simulateReading(device, now.getTime(), fault, previous), at: now };
    const response = await fetch(`${this.serverUrl}/ingest/readings`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${device.deviceKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ readings: [reading] }),
    });
    const responseText = await response.text();
    if (!response.ok) throw new Error(`Ingest for IMEI ${device.imei} failed: ${responseText}`);
  }

  /** Leaves the sensor as if it had been silent for longer than offlineAfterMin. */
  private async deleteRecentReadings({ id, offlineAfterMin }: Sensor): Promise<void> {
    const cutoff = new Date(this.context.clock.now().getTime() - offlineAfterMin * MINUTE_MS);
    await this.context.dataSource.transaction(async manager => {
      await lockSensorStatuses(manager, [id]);
      await manager.query('DELETE FROM reading WHERE sensor_id = $1 AND at >= $2', [id, cutoff]);
      await manager.query(
        `UPDATE sensor_status SET last_reading_at = (SELECT max(at) FROM reading WHERE sensor_id = $1)
         WHERE sensor_id = $1`,
        [id]
      );
    });
  }
}
