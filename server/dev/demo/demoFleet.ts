import type { DemoCustomer, DemoRoom, DemoSensor, DemoSite, DemoUser } from './demoTypes.js';
import { FOOD_COMPANY } from './foodCompany.js';
import { MEDICAL_DISTRIBUTOR } from './medicalDistributor.js';
import { PHARMACY_CHAIN } from './pharmacyChain.js';

export const DEMO_HISTORY_DAYS = 30;

export const DEMO_PASSWORD = 'frostline-demo';

export const DEMO_OWNER: DemoUser = {
  email: 'owner@example.com',
  displayName: 'Service owner',
  role: 'owner',
};

export const DEMO_CUSTOMERS = [MEDICAL_DISTRIBUTOR, FOOD_COMPANY, PHARMACY_CHAIN];

export interface DemoDevice extends DemoSensor {
  /** The position in the fleet, which also seeds the device's pseudo-random values. */
  index: number;
  imei: string;
  deviceKey: string;
  customer: DemoCustomer;
  site: DemoSite;
  room: DemoRoom;
}

const FIRST_IMEI = 356_938_035_640_001;

export const DEMO_DEVICES: DemoDevice[] = DEMO_CUSTOMERS.flatMap(customer =>
  customer.sites.flatMap(site =>
    site.rooms.flatMap(room => room.sensors.map(sensor => ({ ...sensor, customer, site, room })))
  )
).map((sensor, index) => {
  const imei = String(FIRST_IMEI + index);
  return { ...sensor, index, imei, deviceKey: `demo-device-key-${imei}` };
});
