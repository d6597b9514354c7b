export const enOfflineQueue = {
  title: {
    note: 'Your note was not saved',
    acknowledge: 'The alert was not acknowledged',
    resolve: 'The alert was not resolved',
    mute: 'The mute was not saved',
    cancelMute: 'The mute was not cancelled',
  },
  refusedCount_one: '{{count}} action was not saved',
  refusedCount_other: '{{count}} actions were not saved',
  review: 'Review',
  discard: 'Discard',
} as const;
