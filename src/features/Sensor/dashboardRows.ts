import { createSearchMatcher, normalizeSearchText } from '~/common/format/text';
import { groupBy } from '~/common/groupBy';

import type { DashboardFilters } from './dashboardSlice';
import type { Customer, LocatedSensor, Room, SensorState, SensorStatus, Site } from './Sensor';

export interface EvaluatedSensor extends LocatedSensor {
  state: SensorState;
}

export type DashboardRow =
  | { type: 'site'; key: string; site: Site; customer: Customer }
  | { type: 'room'; key: string; room: Room }
  | { type: 'sensor'; key: string; sensor: SensorStatus; state: SensorState };

export type StateCounts = Record<SensorState, number>;

/** Not reporting sounds the alarm, so it ranks above caution. */
const STATES_BY_URGENCY: SensorState[] = ['danger', 'offline', 'caution', 'normal'];

// Normalizing thousands of names on each keystroke would delay typing.
const searchTexts = new WeakMap<object, string>();

function getSearchText(record: { name: string }): string {
  const searchText = searchTexts.get(record) ?? normalizeSearchText(record.name);
  searchTexts.set(record, searchText);
  return searchText;
}

/** Applies every filter except the state, whose tiles count the result. */
export function filterSensors<Located extends LocatedSensor>(
  sensors: Located[],
  { customerId, siteId, roomId, query }: DashboardFilters
): Located[] {
  const matchesQuery = createSearchMatcher(query);
  return sensors.filter(
    ({ customer, site, room, sensor }) =>
      (customerId === null || customer.id === customerId) &&
      (siteId === null || site.id === siteId) &&
      (roomId === null || room.id === roomId) &&
      (query === '' ||
        matchesQuery(
          `${[sensor, room, site, customer].map(getSearchText).join(' ')} ${sensor.imei}`
        ))
  );
}

export function countStates(sensors: EvaluatedSensor[]): StateCounts {
  const counts: StateCounts = { danger: 0, caution: 0, offline: 0, normal: 0 };
  for (const { state } of sensors) counts[state]++;
  return counts;
}

/** Groups by site and room. Each level is ordered by its most urgent sensor, then as given. */
export function buildDashboardRows(sensors: EvaluatedSensor[]): DashboardRow[] {
  const sensorsByState = groupBy(sensors, ({ state }) => state);
  const urgentFirst = STATES_BY_URGENCY.flatMap(state => sensorsByState.get(state) ?? []);
  const rows: DashboardRow[] = [];

  for (const [site, siteSensors] of groupBy(urgentFirst, ({ site }) => site)) {
    const [{ customer }] = siteSensors;
    rows.push({ type: 'site', key: site.id, site, customer });
    for (const [room, roomSensors] of groupBy(siteSensors, ({ room }) => room)) {
      rows.push({ type: 'room', key: room.id, room });
      for (const { sensor, state } of roomSensors) {
        rows.push({ type: 'sensor', key: sensor.sensorId, sensor, state });
      }
    }
  }
  return rows;
}
