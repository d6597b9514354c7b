import type { ApiSchema } from '~/common/api/ApiClient';

import { muteEverything } from './alarmScenarios';
import type { AppDriver } from './AppDriver';
import { openCriticalAlert, openNoteSheet, saveNote } from './navigation';
import type { Scenario } from './Scenario';

type Alert = ApiSchema<'Alert'>;

const ALERT_PATH = /^\/alerts\/[^/]+$/;
const USER_NAMES = { en: 'Quality manager', ar: 'مدير الجودة' };

/** Changes the opened alert in the response only, so that the other scenarios find it as it was. */
function changeAlert(app: AppDriver, getChanges: (alert: Alert) => Partial<Alert>): void {
  app.api.override(ALERT_PATH, {
    revive: (key, value) =>
      key === '' ? { ...(value as Alert), ...getChanges(value as Alert) } : value,
  });
}

async function saveRefusedNote(app: AppDriver): Promise<void> {
  app.api.override(/\/actions$/, { status: 403, code: 'forbidden' });
  await openNoteSheet(app);
  await saveNote(app);
  await app.findControl('offlineQueue:review').waitFor();
}

async function openAlerts(app: AppDriver, status: Alert['status']): Promise<void> {
  await app.openTab('Alerts');
  await app.press(`alert:status.${status}`, 'radio');
}

async function openResolvedAlert(app: AppDriver): Promise<void> {
  await openAlerts(app, 'resolved');
  await app.pressCard('alert:severity.critical');
}

const LIST_SCENARIOS: Scenario[] = [
  { name: 'alerts-resolved', run: app => openAlerts(app, 'resolved') },
  { name: 'alerts-acknowledged', account: 'owner', run: app => openAlerts(app, 'acknowledged') },
  {
    name: 'alerts-muted',
    prepare: app => muteEverything(app, -24),
    run: app => app.openTab('Alerts'),
  },
  {
    name: 'alerts-no-matches',
    run: app =>
      openAlerts(app, 'acknowledged').then(() => app.press('alert:severity.warning', 'radio')),
  },
];

/** These run as the operator, whose critical alert is still open. */
const OPEN_ALERT_SCENARIOS: Scenario[] = [
  {
    name: 'alert-detail-warning',
    run: app => app.openTab('Alerts').then(() => app.pressCard('alert:severity.warning')),
  },
  {
    name: 'alert-detail-not-reporting',
    run: app => app.openTab('Alerts').then(() => app.pressCard('alert:severity.offline')),
  },
  {
    name: 'alert-detail-acknowledged',
    prepare: app =>
      changeAlert(app, () => ({
        status: 'acknowledged',
        acknowledgedAt: new Date().toISOString(),
        acknowledgedBy: 'another-user',
        acknowledgedByName: USER_NAMES[app.language],
      })),
    run: openCriticalAlert,
  },
  {
    name: 'alert-detail-recovered',
    prepare: app =>
      changeAlert(app, ({ sensor }) => ({
        sensor: { ...sensor, state: 'normal', temperature: 5.2 },
      })),
    run: openCriticalAlert,
  },
  {
    name: 'alert-detail-note-sheet',
    run: app => openNoteSheet(app).then(() => app.press('alert:note.phrases.doorClosed')),
  },
  {
    name: 'alert-detail-note-invalid',
    run: app => openNoteSheet(app).then(() => app.press('alert:note.save')),
  },
  {
    name: 'alert-detail-storage-full',
    run: async app => {
      await openNoteSheet(app);
      await app.fillStorage();
      await saveNote(app);
    },
  },
  {
    name: 'alert-detail-queued',
    run: async app => {
      await openNoteSheet(app);
      await app.goOffline();
      await saveNote(app);
      await app.press('alert:detail.acknowledge');
    },
    scrollTo: 'alert:detail.history',
  },
  { name: 'alert-detail-refused', run: saveRefusedNote },
  {
    name: 'alert-detail-refused-sheet',
    run: app => saveRefusedNote(app).then(() => app.press('offlineQueue:review')),
  },
  {
    name: 'alert-detail-not-available',
    prepare: app => app.api.override(ALERT_PATH, { status: 404, code: 'not_found' }),
    run: openCriticalAlert,
  },
];

export const ALERT_SCENARIOS: Scenario[] = [
  ...LIST_SCENARIOS,
  { name: 'alert-detail-resolved', run: openResolvedAlert },
  { name: 'alert-detail-history', run: openResolvedAlert, scrollTo: 'alert:detail.history' },
  ...OPEN_ALERT_SCENARIOS.map(scenario => ({ ...scenario, account: 'operator' as const })),
];
