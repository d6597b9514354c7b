import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { hashSecretToken } from '../../secretToken.js';
import { BatchQueue } from './batchQueue.js';
import type { DeviceIdentity } from './upload.js';

const MAX_LOOKUPS_PER_BATCH = 500;
const MAX_PENDING_LOOKUPS = 5000;

/** Also starts the offline deadline of a sensor that makes its first request. */
const FIND_SENSORS_SQL = `
  WITH device AS (
    SELECT id, device_key_hash FROM sensor WHERE device_key_hash = ANY ($1) AND retired_at IS NULL
  ), first_request AS (
    UPDATE sensor_status SET first_seen_at = $2 WHERE sensor_id IN (
      SELECT sensor_id FROM sensor_status
      WHERE sensor_id IN (SELECT id FROM device) AND first_seen_at IS NULL
      ORDER BY sensor_id FOR UPDATE
    )
  )
  SELECT id AS "sensorId", device_key_hash AS "deviceKeyHash" FROM device`;

export function createInvalidKeyError(): ProblemError {
  return new ProblemError('invalid_token', 'The device key is unknown, or its sensor is retired.');
}

/**
 * Finds the sensor of a device key. Keys that are not cached wait in a queue of their own, so
 * requests with unknown keys delay no sensor that has been seen. A cached key only admits a
 * request: the transaction that stores the readings checks the key again.
 */
export class DeviceAuthenticator {
  private readonly devicesByKeyHash = new Map<string, DeviceIdentity>();

  private readonly lookupQueue = new BatchQueue<string, DeviceIdentity>({
    maxBatchCost: MAX_LOOKUPS_PER_BATCH,
    maxPendingCost: MAX_PENDING_LOOKUPS,
    processBatch: keyHashes => this.findDevices(keyHashes),
  });

  constructor(private readonly context: ServerContext) {}

  async authenticateKey(deviceKey: string): Promise<DeviceIdentity> {
    const keyHash = hashSecretToken(deviceKey);
    const device =
      this.devicesByKeyHash.get(keyHash) ?? (await this.lookupQueue.addItem(keyHash, 1));
    if (!device) throw createInvalidKeyError();
    this.devicesByKeyHash.set(keyHash, device);
    return device;
  }

  evictKey(deviceKeyHash: string): void {
    this.devicesByKeyHash.delete(deviceKeyHash);
  }

  private async findDevices(keyHashes: string[]): Promise<Map<string, DeviceIdentity>> {
    const { dataSource, clock } = this.context;
    const devices: DeviceIdentity[] = await dataSource.query(FIND_SENSORS_SQL, [
      keyHashes,
      clock.now(),
    ]);
    return new Map(devices.map(device => [device.deviceKeyHash, device]));
  }
}
