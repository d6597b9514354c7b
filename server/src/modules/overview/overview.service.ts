import type { EntityManager } from 'typeorm';
import type { z } from 'zod';
import { groupBy } from '../../groupBy.js';
import { buildStateExpression } from '../sensor/sensorState.js';
import { buildCustomerScopeCondition } from '../user/scope.js';
import type {
  customerOverviewSchema,
  roomOverviewSchema,
  siteOverviewSchema,
} from './overview.schemas.js';

type CustomerOverview = z.output<typeof customerOverviewSchema>;
type SiteOverview = z.output<typeof siteOverviewSchema>;
type RoomOverview = z.output<typeof roomOverviewSchema>;
type Counts = Pick<RoomOverview, 'deviceCount' | 'dangerCount' | 'cautionCount' | 'offlineCount'>;

type CustomerRow = Pick<CustomerOverview, 'id' | 'name'>;
type SiteRow = Pick<SiteOverview, 'id' | 'name' | 'branchCode'> & { customerId: string };
type RoomRow = RoomOverview & { siteId: string };

const CUSTOMERS_SQL = `
  SELECT id, name FROM customer WHERE ${buildCustomerScopeCondition('$1', 'customer.id')} ORDER BY name`;

const SITES_SQL = `
  SELECT id, customer_id AS "customerId", name, branch_code AS "branchCode"
  FROM site WHERE customer_id = ANY ($1) ORDER BY name`;

const ROOMS_SQL = `
  SELECT room.id, room.site_id AS "siteId", room.name, room.type,
         count(state)::int AS "deviceCount",
         count(*) FILTER (WHERE state = 'danger')::int AS "dangerCount",
         count(*) FILTER (WHERE state = 'caution')::int AS "cautionCount",
         count(*) FILTER (WHERE state = 'offline')::int AS "offlineCount"
  FROM room
  LEFT JOIN (
    SELECT sensor.room_id, ${buildStateExpression('$2')} AS state
    FROM sensor
    JOIN sensor_status AS status ON status.sensor_id = sensor.id
    WHERE sensor.retired_at IS NULL
  ) AS sensor_state ON sensor_state.room_id = room.id
  WHERE room.customer_id = ANY ($1)
  GROUP BY room.id
  ORDER BY room.name`;

function sumCounts(nodes: Counts[]): Counts {
  const sumField = (key: keyof Counts): number =>
    nodes.reduce((total, node) => total + node[key], 0);
  return {
    deviceCount: sumField('deviceCount'),
    dangerCount: sumField('dangerCount'),
    cautionCount: sumField('cautionCount'),
    offlineCount: sumField('offlineCount'),
  };
}

/** The sort is stable, so nodes with equal counts stay in the order of their names. */
function sortWorstFirst<Node extends Counts>(nodes: Node[]): Node[] {
  return nodes.toSorted(
    (first, second) =>
      second.dangerCount - first.dangerCount ||
      second.offlineCount - first.offlineCount ||
      second.cautionCount - first.cautionCount
  );
}

export async function getOverview(
  manager: EntityManager,
  userId: string,
  now: Date
): Promise<CustomerOverview[]> {
  const customerRows = await manager.query<CustomerRow[]>(CUSTOMERS_SQL, [userId]);
  const customerIds = customerRows.map(({ id }) => id);
  const [siteRows, roomRows] = await Promise.all([
    manager.query<SiteRow[]>(SITES_SQL, [customerIds]),
    manager.query<RoomRow[]>(ROOMS_SQL, [customerIds, now]),
  ]);
  const sitesByCustomerId = groupBy(siteRows, site => site.customerId);
  const roomsBySiteId = groupBy(roomRows, room => room.siteId);

  function summarizeSite({ id, name, branchCode }: SiteRow): SiteOverview {
    const rooms = (roomsBySiteId.get(id) ?? []).map(({ siteId, ...room }) => room);
    return { id, name, branchCode, ...sumCounts(rooms), rooms: sortWorstFirst(rooms) };
  }

  function summarizeCustomer(customer: CustomerRow): CustomerOverview {
    const sites = sortWorstFirst((sitesByCustomerId.get(customer.id) ?? []).map(summarizeSite));
    return { ...customer, ...sumCounts(sites), siteCount: sites.length, sites };
  }

  return sortWorstFirst(customerRows.map(summarizeCustomer));
}
