import { groupBy } from '~/common/groupBy';

import type { Fleet, LocatedSensor, SensorLocation } from './Sensor';

/** Joins each sensor with its room, site and customer, ordered by site, room and sensor. */
export function locateSensors({ items, rooms, sites, customers }: Fleet): LocatedSensor[] {
  const customersById = new Map(customers.map(customer => [customer.id, customer]));
  const roomsBySiteId = groupBy(rooms, room => room.siteId);
  const sensorsByRoomId = groupBy(items, sensor => sensor.roomId);

  const locations = sites.flatMap((site): SensorLocation[] => {
    const customer = customersById.get(site.customerId);
    const siteRooms = roomsBySiteId.get(site.id) ?? [];
    return customer ? siteRooms.map(room => ({ customer, site, room })) : [];
  });
  return locations.flatMap(({ customer, site, room }) =>
    (sensorsByRoomId.get(room.id) ?? []).map(sensor => ({ customer, site, room, sensor }))
  );
}
