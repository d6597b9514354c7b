import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import { ProblemError } from '../../http/problem.js';
import { buildAlarmReachableCondition } from '../delivery/recipients.js';
import type { User } from '../user/user.entity.js';
import {
  findSensorStatuses,
  type SensorFilter,
  type SensorStatusItem,
} from './findSensorStatuses.js';
import type { fleetStatusSchema, sensorDetailSchema } from './sensor.schemas.js';

type FleetStatus = z.output<typeof fleetStatusSchema>;
type SensorDetail = z.output<typeof sensorDetailSchema>;
type DetailRow = Omit<SensorDetail, keyof SensorStatusItem> & { sensorId: string };

const CUSTOMER_JSON = `json_build_object('id', customer.id, 'name', customer.name)`;

const SITE_JSON = `json_build_object(
  'id', site.id, 'customerId', site.customer_id, 'name', site.name, 'branchCode', site.branch_code
)`;

const ROOM_JSON = `json_build_object(
  'id', room.id, 'siteId', room.site_id, 'name', room.name, 'type', room.type
)`;

const LOCATIONS_SQL = `
  WITH listed_room AS (SELECT * FROM room WHERE id = ANY ($1))
  SELECT
    (SELECT coalesce(json_agg(${CUSTOMER_JSON} ORDER BY name), '[]')
     FROM customer WHERE id IN (SELECT customer_id FROM listed_room)) AS customers,
    (SELECT coalesce(json_agg(${SITE_JSON} ORDER BY name), '[]')
     FROM site WHERE id IN (SELECT site_id FROM listed_room)) AS sites,
    (SELECT coalesce(json_agg(${ROOM_JSON} ORDER BY name), '[]') FROM listed_room AS room) AS rooms`;

const DETAILS_SQL = `
  SELECT sensor.id AS "sensorId", ${CUSTOMER_JSON} AS customer, ${SITE_JSON} AS site,
         ${ROOM_JSON} AS room, sensor.alarm_delay_min AS "alarmDelayMin",
         sensor.retired_at AS "retiredAt",
         ${buildAlarmReachableCondition('sensor.room_id', '$2')} AS "hasAlarmRecipient"
  FROM sensor
  JOIN room ON room.id = sensor.room_id
  JOIN site ON site.id = room.site_id
  JOIN customer ON customer.id = sensor.customer_id
  WHERE sensor.id = ANY ($1)`;

export async function getFleetStatus(
  manager: EntityManager,
  user: User,
  now: Date
): Promise<FleetStatus> {
  const items = await findSensorStatuses(manager, user.id, { isRetired: false }, now);
  const roomIds = [...new Set(items.map(item => item.roomId))];
  const [locations] = await manager.query<[Pick<FleetStatus, 'customers' | 'sites' | 'rooms'>]>(
    LOCATIONS_SQL,
    [roomIds]
  );
  return { items, ...locations, serverTime: now };
}

async function findSensorDetails(
  manager: EntityManager,
  user: User,
  filter: SensorFilter,
  now: Date
): Promise<SensorDetail[]> {
  const statuses = await findSensorStatuses(manager, user.id, filter, now);
  const sensorIds = statuses.map(status => status.sensorId);
  const rows = await manager.query<DetailRow[]>(DETAILS_SQL, [sensorIds, now]);
  const rowsBySensorId = new Map(rows.map(row => [row.sensorId, row]));

  return statuses.flatMap(status => {
    const row = rowsBySensorId.get(status.sensorId);
    if (!row) return [];
    const hasAlarmRecipient = user.role === 'operator' ? null : row.hasAlarmRecipient;
    return { ...status, ...row, hasAlarmRecipient };
  });
}

export function listRetiredSensors(
  manager: EntityManager,
  user: User,
  now: Date
): Promise<SensorDetail[]> {
  return findSensorDetails(manager, user, { isRetired: true }, now);
}

export async function getSensorDetail(
  manager: EntityManager,
  user: User,
  sensorId: string,
  now: Date
): Promise<SensorDetail> {
  const [sensor] = await findSensorDetails(manager, user, { sensorId }, now);
  if (!sensor) throw new ProblemError('not_found', `Sensor ${sensorId} was not found.`);
  return sensor;
}
