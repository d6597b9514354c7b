const ABOVE_LIMIT = {
  sentence: 'Reached {{value}}. Above the {{limit}} limit since {{start}}.',
  endedSentence: 'Reached {{value}}. Was above the {{limit}} limit from {{start}} to {{end}}.',
} as const;

const BELOW_LIMIT = {
  sentence: 'Fell to {{value}}. Below the {{limit}} limit since {{start}}.',
  endedSentence: 'Fell to {{value}}. Was below the {{limit}} limit from {{start}} to {{end}}.',
} as const;

const NEAR_LIMIT = {
  sentence: 'Reached {{value}}. Close to the {{limit}} limit since {{start}}.',
  endedSentence: 'Reached {{value}}. Was close to the {{limit}} limit from {{start}} to {{end}}.',
} as const;

export const enDelivery = {
  alert: {
    critical_temperature_above: { title: 'Too warm', endedTitle: 'Was too warm', ...ABOVE_LIMIT },
    critical_temperature_below: { title: 'Too cold', endedTitle: 'Was too cold', ...BELOW_LIMIT },
    critical_humidity_above: { title: 'Too humid', endedTitle: 'Was too humid', ...ABOVE_LIMIT },
    critical_humidity_below: { title: 'Too dry', endedTitle: 'Was too dry', ...BELOW_LIMIT },
    warning_temperature_above: {
      title: 'Getting warm',
      endedTitle: 'Was getting warm',
      ...NEAR_LIMIT,
    },
    warning_temperature_below: {
      title: 'Getting cold',
      endedTitle: 'Was getting cold',
      ...NEAR_LIMIT,
    },
    warning_humidity_above: {
      title: 'Getting humid',
      endedTitle: 'Was getting humid',
      ...NEAR_LIMIT,
    },
    warning_humidity_below: { title: 'Getting dry', endedTitle: 'Was getting dry', ...NEAR_LIMIT },
    offline: {
      title: 'Not reporting',
      endedTitle: 'Was not reporting',
      sentence: 'No readings since {{start}}. Check its power and connection.',
      endedSentence: 'There were no readings from {{start}} to {{end}}.',
    },
    humidityMissing: {
      title: 'No humidity readings',
      endedTitle: 'Had no humidity readings',
      sentence: 'No humidity readings since {{start}}. Check the probe.',
      endedSentence: 'There were no humidity readings from {{start}} to {{end}}.',
    },
    battery: {
      title: 'Battery low',
      endedTitle: 'Battery was low',
      sentence: 'The battery is down to {{value}}. Charge or replace it.',
      endedSentence: 'The battery fell to {{value}}. It was low from {{start}} to {{end}}.',
    },
  },
  reminderTitle: 'Reminder · {{title}}',
  test: {
    title: 'Test alarm',
    body: 'Alarms reach this phone. Open this notification to stop the sound.',
  },
  escalation: {
    subject: 'Unanswered alarm · {{title}}',
    explanation:
      'Nobody has acknowledged this alarm for {{minutes}} minutes. Have someone check it now, then acknowledge it in the Frostline app.',
    sensor: 'Sensor',
    room: 'Room',
    site: 'Site',
    note: 'Times are in the {{timeZone}} time zone. Managers get this e-mail once for each alert, even while their alarms are muted.',
  },
} as const;
