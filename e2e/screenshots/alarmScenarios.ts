import { createAlertPush } from '~dev/api/fixtures/pushes';
import { HOUR_MS } from '~/common/constants/time';
import type { AlertPushData } from '~/common/services/PushGateway';

import type { AppDriver } from './AppDriver';
import { openMuteSettings, pickDate } from './navigation';
import type { Scenario } from './Scenario';

const LONG_NAME_SUFFIX = ' beside the north loading dock, second floor';

function getTimeInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** Mutes alarms and notifications for two days, from `startInHours` hours after now. */
export function muteEverything(app: AppDriver, startInHours = -1): void {
  const from = getTimeInHours(startInHours);
  const until = getTimeInHours(startInHours + 48);
  const items = ['alarms', 'notifications'].map(kind => ({ id: kind, kind, from, until }));
  app.api.override(/^\/mutes/, { body: () => ({ items }) });
}

async function openMuteSheet(app: AppDriver): Promise<void> {
  await openMuteSettings(app);
  await app.press('mute:kinds.alarms.switch', 'switch');
}

function createRingingScenario(state: string, createPushes: () => AlertPushData[]): Scenario {
  return {
    name: `ringing-${state}`,
    account: 'operator',
    run: app => app.receivePushes(createPushes()),
  };
}

export const ALARM_SCENARIOS: Scenario[] = [
  createRingingScenario('critical', () => [createAlertPush('critical')]),
  createRingingScenario('not-reporting', () => [createAlertPush('offline')]),
  createRingingScenario('several', () => [createAlertPush('critical'), createAlertPush('offline')]),
  createRingingScenario('ended', () => [
    createAlertPush('critical', {
      direction: 'below',
      value: -25.04,
      threshold: -25,
      startedAt: getTimeInHours(-26),
      endedAt: getTimeInHours(-25),
    }),
  ]),
  createRingingScenario('long-names', () => [
    createAlertPush('critical', {
      sensorName: `Door side${LONG_NAME_SUFFIX}`,
      roomName: `Vaccine cold room${LONG_NAME_SUFFIX}`,
    }),
  ]),
  {
    name: 'ringing-test',
    run: app => app.openTab('Settings').then(() => app.press('alarm:settings.soundTest')),
  },
  { name: 'mute-settings-active', prepare: muteEverything, run: openMuteSettings },
  {
    name: 'mute-settings-scheduled',
    prepare: app => muteEverything(app, 5),
    run: openMuteSettings,
  },
  { name: 'mute-settings-sheet', run: openMuteSheet },
  {
    name: 'mute-settings-custom',
    run: app => openMuteSheet(app).then(() => app.press('mute:durations.custom', 'radio')),
  },
  {
    name: 'mute-settings-too-long',
    run: async app => {
      await openMuteSheet(app);
      await app.press('mute:durations.custom', 'radio');
      await pickDate(app, 'common:to', new Date(getTimeInHours(100 * 24)));
    },
  },
  {
    name: 'mute-settings-storage-full',
    run: async app => {
      await openMuteSheet(app);
      await app.fillStorage();
      await app.press('mute:kinds.alarms.switch');
    },
  },
  {
    name: 'mute-settings-pending',
    run: async app => {
      await openMuteSheet(app);
      await app.goOffline();
      await app.press('mute:kinds.alarms.switch');
    },
    scrollTo: 'mute:listTitle',
  },
  {
    name: 'mute-settings-cancel-pending',
    prepare: muteEverything,
    run: async app => {
      await openMuteSettings(app);
      await app.goOffline();
      await app.press('mute:kinds.alarms.switch', 'switch');
    },
    scrollTo: 'mute:listTitle',
  },
];
