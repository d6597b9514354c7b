export const enSettings = {
  title: 'Settings',
  language: 'Language',
  role: { operator: 'Operator', manager: 'Manager', owner: 'Owner' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'This phone will stop getting alarms. Any unsent actions stay on it, and are sent when you next sign in.',
  },
} as const;
