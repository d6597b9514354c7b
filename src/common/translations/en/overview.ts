export const enOverview = {
  title: 'Overview',
  customerCount_one: '{{count}} customer',
  customerCount_other: '{{count}} customers',
  siteCount_one: '{{count}} site',
  siteCount_other: '{{count}} sites',
  roomCount_one: '{{count}} room',
  roomCount_other: '{{count}} rooms',
  stateCount: '{{state}}: {{sensorCount}}',
  customers: {
    search: 'Search customers',
    emptyTitle: 'No customers yet',
    emptyMessage: 'Customers appear here once your administrator has added them.',
  },
  sites: {
    search: 'Search sites',
    emptyTitle: 'No sites yet',
    emptyMessage: 'Sites appear here once your administrator has added them.',
  },
  rooms: {
    search: 'Search rooms',
    emptyTitle: 'No rooms yet',
    emptyMessage: 'Rooms appear here once your administrator has added them.',
  },
} as const;
