import { groupBy } from '~/common/groupBy';
import { searchItems } from '~/common/searchItems';

import type { DashboardFilters } from './dashboardSlice';
import type { CountsByState, LocatedSensor, SensorState } from './Sensor';

export interface EvaluatedSensor extends LocatedSensor {
  state: SensorState;
}

/** Not reporting sounds the alarm, so it ranks above caution. */
const STATES_BY_URGENCY: SensorState[] = ['danger', 'offline', 'caution', 'normal'];

function getSearchTexts({ sensor, room, site, customer }: LocatedSensor): string[] {
  return [sensor.name, room.name, site.name, customer.name, sensor.imei];
}

/** Applies every filter except the state, whose tiles count the result. */
export function filterSensors<Located extends LocatedSensor>(
  sensors: Located[],
  { customerId, siteId, roomId, query }: Omit<DashboardFilters, 'state'>
): Located[] {
  return searchItems(sensors, query, getSearchTexts).filter(
    ({ customer, site, room }) =>
      (customerId === null || customer.id === customerId) &&
      (siteId === null || site.id === siteId) &&
      (roomId === null || room.id === roomId)
  );
}

export function countStates(sensors: EvaluatedSensor[]): CountsByState {
  const counts: CountsByState = { danger: 0, caution: 0, offline: 0, normal: 0 };
  for (const { state } of sensors) counts[state]++;
  return counts;
}

/** Groups by site and room. Each level is ordered by its most urgent sensor, then as given. */
export function sortByUrgency(sensors: EvaluatedSensor[]): EvaluatedSensor[] {
  const sensorsByState = groupBy(sensors, ({ state }) => state);
  const urgentFirst = STATES_BY_URGENCY.flatMap(state => sensorsByState.get(state) ?? []);
  const sorted: EvaluatedSensor[] = [];

  for (const siteSensors of groupBy(urgentFirst, ({ site }) => site).values()) {
    for (const roomSensors of groupBy(siteSensors, ({ room }) => room).values()) {
      sorted.push(...roomSensors);
    }
  }
  return sorted;
}
