import type { DemoCustomer } from './demoTypes.js';
import { PROFILES } from './profiles.js';

export const FOOD_COMPANY: DemoCustomer = {
  name: 'Green Valley Foods',
  locale: 'en',
  users: [{ email: 'foods.manager@example.com', displayName: 'Plant manager', role: 'manager' }],
  sites: [
    {
      name: 'Dairy Plant',
      branchCode: 'DP-01',
      subscription: { plan: 'Enterprise', endsInDays: 310 },
      rooms: [
        {
          name: 'Milk cold room',
          type: 'cold_room',
          profile: PROFILES.fridge,
          sensors: [
            { name: 'Tank side' },
            {
              name: 'Pallet row A',
              incidents: [
                {
                  startedHoursAgo: 170,
                  durationMin: 90,
                  temperature: 11,
                  note: 'Evaporator fan had iced up. Technician cleared it.',
                },
              ],
            },
            { name: 'Pallet row B', battery: 14 },
          ],
        },
        {
          name: 'Ice cream freezer',
          type: 'freezer',
          profile: PROFILES.freezer,
          sensors: [
            {
              name: 'Entrance',
              incidents: [
                {
                  startedHoursAgo: 3,
                  temperature: -12.4,
                  note: 'Door seal is torn. Technician called, and pallets moved to the far wall.',
                },
              ],
            },
            { name: 'Far wall' },
            { name: 'Mezzanine' },
          ],
        },
        {
          name: 'Packaging store',
          type: 'store',
          profile: PROFILES.ambient,
          sensors: [{ name: 'Carton racks' }, { name: 'Label shelf' }],
        },
      ],
    },
    {
      name: 'East Depot',
      branchCode: 'ED-02',
      subscription: { plan: 'Standard', endsInDays: 95 },
      rooms: [
        {
          name: 'Produce cold room',
          type: 'cold_room',
          profile: PROFILES.fridge,
          sensors: [{ name: 'Fruit bay' }, { name: 'Vegetable bay' }],
        },
        {
          name: 'Delivery vans',
          type: 'other',
          profile: PROFILES.fridge,
          sensors: [
            {
              name: 'Van 1',
              incidents: [
                {
                  startedHoursAgo: 75,
                  durationMin: 360,
                  isSilent: true,
                  note: 'Van was in the workshop, empty.',
                },
              ],
            },
            { name: 'Van 2', alarmDelayMin: 20 },
          ],
        },
        {
          name: 'IT room',
          type: 'server_room',
          profile: PROFILES.serverRoom,
          sensors: [{ name: 'Rack inlet' }, { name: 'UPS corner' }],
        },
      ],
    },
  ],
};
