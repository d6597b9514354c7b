export const enMute = {
  title: 'Mute settings',
  subtitle: 'Applies to all your phones',
  hint: 'Pause alarms or notifications',
  kinds: {
    alarms: {
      name: 'Alarms',
      switch: 'Mute alarms',
      description: 'Critical and offline alerts',
      consequence:
        'Your phone stays silent even if a room gets too warm. Alerts are still recorded.',
      mutedUntil: 'Alarms muted until {{time}}',
    },
    notifications: {
      name: 'Notifications',
      switch: 'Mute notifications',
      description: 'Warnings, such as a value close to a limit',
      consequence: 'Warnings are still recorded, and alarms are not affected.',
      mutedUntil: 'Notifications muted until {{time}}',
    },
  },
  durationLabel: 'Duration',
  durations: { today: 'Today', week: 'This week', month: 'This month', custom: 'Custom' },
  until: 'Until {{time}}',
  period: '{{from}} to {{until}}',
  errors: {
    endNotAfterStart: 'The end must be after the start.',
    endInPast: 'The end must be in the future.',
    tooLong: 'A mute can last at most {{maxDays}} days.',
    notSaved: 'This could not be saved. Free some storage on your phone and try again.',
  },
  listTitle: 'Your mutes',
  loadFailed: 'Could not check what is muted',
  statuses: {
    active: 'Muted',
    scheduled: 'Scheduled',
    pending: 'Pending',
    cancelPending: 'Cancel pending',
  },
  notes: {
    pending: 'Waiting to be sent. Until then, your phone still sounds when the app is closed.',
    cancelPending: 'The cancellation is waiting to be sent. Until then, your phone stays silent.',
  },
  cancelMute: 'Cancel mute',
  cancelMuteLabel: 'Cancel mute: {{kind}}, {{period}}',
  emptyTitle: 'Nothing is muted',
  emptyMessage: 'Use a switch above to pause the sound.',
  change: 'Change',
} as const;
