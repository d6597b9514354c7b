import { createAlertPush } from '~dev/api/fixtures/pushes';
import { HOUR_MS } from '~/common/constants/time';

import type { AppDriver } from './AppDriver';
import {
  drillDown,
  openCriticalAlert,
  openMuteSettings,
  openNoteSheet,
  openOverview,
  saveNote,
} from './navigation';
import type { Scenario } from './Scenario';

const NOT_FOUND = { status: 404, code: 'not_found' } as const;

function muteEverything(app: AppDriver): void {
  const from = new Date(Date.now() - HOUR_MS).toISOString();
  const until = new Date(Date.now() + 50 * HOUR_MS).toISOString();
  const items = ['alarms', 'notifications'].map(kind => ({ id: kind, kind, from, until }));
  app.api.override(/^\/mutes/, { body: () => ({ items }) });
}

async function searchSensors(app: AppDriver, query: string): Promise<void> {
  await app.press('dashboard:searchSensors');
  await app.page.getByRole('searchbox').fill(query);
}

async function saveRefusedNote(app: AppDriver): Promise<void> {
  app.api.override(/\/actions$/, { status: 403, code: 'forbidden' });
  await openNoteSheet(app);
  await saveNote(app);
  await app.findControl('offlineQueue:review').waitFor();
}

async function openResolvedAlerts(app: AppDriver): Promise<void> {
  await app.openTab('Alerts');
  await app.press('alert:status.resolved', 'radio');
}

async function openMuteSheet(app: AppDriver): Promise<void> {
  await openMuteSettings(app);
  await app.press('mute:kinds.alarms.switch', 'switch');
}

export const MONITORING_SCENARIOS: Scenario[] = [
  { name: 'dashboard-operator', account: 'pharmacist' },
  { name: 'dashboard-owner', account: 'owner' },
  { name: 'dashboard-filtered', run: app => app.press('common:state.offline', 'checkbox') },
  {
    name: 'dashboard-room-filter',
    run: async app => {
      await openOverview(app);
      await drillDown(app);
      await drillDown(app);
    },
  },
  { name: 'dashboard-search', run: app => searchSensors(app, '35693') },
  { name: 'dashboard-no-matches', run: app => searchSensors(app, '99999') },
  { name: 'dashboard-site-sheet', account: 'owner', run: app => app.press('dashboard:allSites') },
  {
    name: 'dashboard-banners',
    prepare: app => {
      muteEverything(app);
      app.storeItem('preview:notificationPermission', 'denied');
    },
    run: app => app.goOffline(),
  },
  { name: 'alerts-resolved', run: openResolvedAlerts },
  {
    name: 'alert-detail-resolved',
    run: app => openResolvedAlerts(app).then(() => app.pressCard('alert:severity.critical')),
  },
  {
    name: 'alert-detail-not-reporting',
    account: 'operator',
    run: app => app.openTab('Alerts').then(() => app.pressCard('alert:severity.offline')),
  },
  { name: 'alert-detail-note-sheet', account: 'operator', run: openNoteSheet },
  {
    name: 'alert-detail-note-invalid',
    account: 'operator',
    run: app => openNoteSheet(app).then(() => app.press('alert:note.save')),
  },
  {
    name: 'alert-detail-queued',
    account: 'operator',
    run: async app => {
      await openNoteSheet(app);
      await app.goOffline();
      await saveNote(app);
      await app.press('alert:detail.acknowledge');
    },
    scrollTo: 'alert:detail.history',
  },
  { name: 'alert-detail-refused', account: 'operator', run: saveRefusedNote },
  {
    name: 'alert-detail-refused-sheet',
    account: 'operator',
    run: app => saveRefusedNote(app).then(() => app.press('offlineQueue:review')),
  },
  {
    name: 'alert-detail-not-available',
    account: 'operator',
    prepare: app => app.api.override(/^\/alerts\//, NOT_FOUND),
    run: openCriticalAlert,
  },
  {
    name: 'ringing-critical',
    account: 'operator',
    run: app => app.receivePushes([createAlertPush('critical')]),
  },
  {
    name: 'ringing-several',
    account: 'operator',
    run: app => app.receivePushes([createAlertPush('critical'), createAlertPush('offline')]),
  },
  {
    name: 'ringing-test',
    run: app => app.openTab('Settings').then(() => app.press('alarm:settings.soundTest')),
  },
  { name: 'mute-settings-active', prepare: muteEverything, run: openMuteSettings },
  { name: 'mute-settings-sheet', run: openMuteSheet },
  {
    name: 'mute-settings-custom',
    run: app => openMuteSheet(app).then(() => app.press('mute:durations.custom', 'radio')),
  },
  {
    name: 'mute-settings-pending',
    run: async app => {
      await openMuteSheet(app);
      await app.goOffline();
      await app.press('mute:kinds.alarms.switch');
    },
  },
];
