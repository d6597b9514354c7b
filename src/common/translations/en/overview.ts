export const enOverview = {
  title: 'Overview',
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
