export const enSettings = {
  title: 'Settings',
  language: 'Language',
  role: { operator: 'Operator', manager: 'Manager', owner: 'Owner' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'This phone will stop getting alarms.',
    unsentActions_one:
      '{{count}} action has not been sent yet. It stays on this phone and is sent when you next sign in.',
    unsentActions_other:
      '{{count}} actions have not been sent yet. They stay on this phone and are sent when you next sign in.',
  },
} as const;
