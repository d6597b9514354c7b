import type { DemoCustomer } from './demoTypes.js';
import { PROFILES } from './profiles.js';

export const MEDICAL_DISTRIBUTOR: DemoCustomer = {
  name: 'Delta Medical Supplies',
  locale: 'en',
  users: [
    {
      email: 'operator@example.com',
      displayName: 'Warehouse operator',
      role: 'operator',
      scopeNames: ['Central Warehouse'],
    },
    { email: 'manager@example.com', displayName: 'Quality manager', role: 'manager' },
    {
      email: 'pharmacist@example.com',
      displayName: 'Branch pharmacist',
      role: 'operator',
      scopeNames: ['Dispensary fridges'],
    },
    {
      email: 'disabled@example.com',
      displayName: 'Former operator',
      role: 'operator',
      scopeNames: ['Central Warehouse'],
      isDisabled: true,
    },
  ],
  sites: [
    {
      name: 'Central Warehouse',
      branchCode: 'CW-01',
      subscription: { plan: 'Professional', endsInDays: 240 },
      rooms: [
        {
          name: 'Vaccine cold room',
          type: 'cold_room',
          profile: PROFILES.fridge,
          sensors: [
            {
              name: 'Door side',
              battery: 82,
              incidents: [
                {
                  startedHoursAgo: 410,
                  durationMin: 150,
                  temperature: 12.5,
                  note: 'Power cut, and the generator started late. Stock quarantined until the supplier confirms stability.',
                },
                {
                  startedHoursAgo: 98,
                  durationMin: 50,
                  temperature: 10.2,
                  note: 'Door was left open during a delivery. Closed it and checked the stock.',
                },
                {
                  startedHoursAgo: 17,
                  durationMin: 90,
                  isSilent: true,
                  note: 'Gateway was unplugged for cleaning. Plugged it back in.',
                },
                { startedHoursAgo: 1.1, temperature: 10.5 },
              ],
            },
            {
              name: 'Back shelf',
              battery: 67,
              incidents: [
                {
                  startedHoursAgo: 410,
                  durationMin: 150,
                  temperature: 9.6,
                  note: 'Same power cut as the door side. Stock quarantined.',
                },
                { startedHoursAgo: 0.9, temperature: 7.5 },
              ],
            },
            { name: 'Old ceiling probe', retiredDaysAgo: 12 },
          ],
        },
        {
          name: 'Plasma freezer',
          type: 'freezer',
          profile: PROFILES.freezer,
          sensors: [
            {
              name: 'Upper rack',
              battery: 41,
              incidents: [{ startedHoursAgo: 2.4, isSilent: true }],
            },
            {
              name: 'Lower rack',
              battery: 93,
              incidents: [
                {
                  startedHoursAgo: 220,
                  durationMin: 70,
                  temperature: -11,
                  note: 'Manual defrost. Plasma was moved to the spare freezer beforehand.',
                },
              ],
            },
          ],
        },
        {
          name: 'Dry store',
          type: 'store',
          profile: PROFILES.ambient,
          sensors: [
            {
              name: 'Aisle 1',
              incidents: [
                {
                  startedHoursAgo: 125,
                  durationMin: 200,
                  humidity: 72,
                  note: 'Dehumidifier tank was full. Emptied it.',
                },
              ],
            },
            { name: 'Aisle 2', limitChange: { daysAgo: 5, previousTempMax: 30 } },
            {
              name: 'Loading bay',
              incidents: [{ startedHoursAgo: 52, durationMin: 80, temperature: 26.8 }],
            },
          ],
        },
        {
          name: 'Server room',
          type: 'server_room',
          profile: PROFILES.serverRoom,
          sensors: [{ name: 'Network cabinet' }],
        },
      ],
    },
    {
      name: 'Harbour Pharmacy',
      branchCode: 'HP-02',
      subscription: { plan: 'Standard', endsInDays: 20 },
      rooms: [
        {
          name: 'Dispensary fridges',
          type: 'pharmacy',
          profile: PROFILES.fridge,
          sensors: [
            {
              name: 'Insulin fridge',
              incidents: [
                {
                  startedHoursAgo: 290,
                  durationMin: 110,
                  temperature: 0.6,
                  note: 'Thermostat had been turned down. Reset it to 5 °C; the pharmacist checked the insulin.',
                },
              ],
            },
            { name: 'Vaccine fridge' },
          ],
        },
        {
          name: 'Shop floor',
          type: 'pharmacy',
          profile: PROFILES.ambient,
          sensors: [{ name: 'Counter' }, { name: 'Window shelf' }],
        },
      ],
    },
    {
      name: 'North Clinic',
      branchCode: 'NC-03',
      subscription: { plan: 'Basic', endsInDays: -6 },
      rooms: [
        {
          name: 'Laboratory',
          type: 'other',
          profile: PROFILES.ultraLowFreezer,
          sensors: [{ name: 'Sample freezer' }, { name: 'Reagent freezer' }],
        },
      ],
    },
  ],
};
