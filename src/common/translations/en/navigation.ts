export const enNavigation = {
  tabs: {
    Dashboard: 'Dashboard',
    Alerts: 'Alerts',
    Reports: 'Reports',
    Subscriptions: 'Subscriptions',
    Settings: 'Settings',
  },
  tabWithBadge: '{{title}}, {{badge}} open',
  crash: {
    title: 'Something went wrong',
    message: 'Your unsent notes and saved reports are safe. Restart Frostline to carry on.',
    restart: 'Restart',
  },
} as const;
