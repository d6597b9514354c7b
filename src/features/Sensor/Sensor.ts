import type { ApiSchema } from '~/common/api/ApiClient';

export type SensorStatus = ApiSchema<'SensorStatus'>;

export type SensorDetail = ApiSchema<'SensorDetail'>;

export type SensorState = ApiSchema<'SensorState'>;

export type CountsByState = Record<SensorState, number>;
export type StateCause = SensorStatus['stateCause'];

export type Customer = ApiSchema<'Customer'>;

export type Site = ApiSchema<'Site'>;

export type Room = ApiSchema<'Room'>;

/** Every sensor in the user's scope, with the rooms, sites and customers that they belong to. */
export type Fleet = ApiSchema<'FleetStatus'>;

export interface SensorLocation {
  customer: Customer;
  site: Site;
  room: Room;
}

export interface LocatedSensor extends SensorLocation {
  sensor: SensorStatus;
}

/** The server opens a warning at or below this charge. */
export const LOW_BATTERY_PERCENT = 15;
