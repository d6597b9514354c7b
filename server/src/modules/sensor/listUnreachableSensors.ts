import type { EntityManager } from 'typeorm';
import { buildAlarmReachableCondition } from '../delivery/recipients.js';

export interface UnreachableSensor {
  id: string;
  imei: string;
  customerName: string;
  siteName: string;
  roomName: string;
  name: string;
}

/** Lists the sensors in service whose alarm would reach no phone at `now`. */
export function listUnreachableSensors(
  manager: EntityManager,
  now: Date
): Promise<UnreachableSensor[]> {
  return manager.query(
    `SELECT sensor.id, sensor.imei, customer.name AS "customerName", site.name AS "siteName",
       room.name AS "roomName", sensor.name
     FROM sensor
     JOIN room ON room.id = sensor.room_id
     JOIN site ON site.id = room.site_id
     JOIN customer ON customer.id = sensor.customer_id
     WHERE sensor.retired_at IS NULL
       AND NOT (${buildAlarmReachableCondition('sensor.room_id', '$1')})
     ORDER BY customer.name, site.name, room.name, sensor.name`,
    [now]
  );
}
