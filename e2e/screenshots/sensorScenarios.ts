import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import type { AppDriver } from './AppDriver';
import { openSensor, pickDate } from './navigation';
import type { Scenario } from './Scenario';

const SENSOR_PATH = /^\/sensors\/[\da-f]{8}-/;

/** Replaces these fields in every response about sensors. */
function overrideSensorFields(app: AppDriver, fields: Record<string, unknown>): void {
  app.api.override(/^\/sensors\/(status|[\da-f-]{36})$/, {
    revive: (key, value) => (key in fields ? fields[key] : value),
  });
}

async function openRangeSheet(app: AppDriver): Promise<void> {
  await openSensor(app);
  await app.press('sensor:range.custom', 'radio');
}

async function pickRangeStart(app: AppDriver, daysAgo: number): Promise<void> {
  await openRangeSheet(app);
  await pickDate(app, 'common:from', subDays(Date.now(), daysAgo));
}

export const SENSOR_SCENARIOS: Scenario[] = [
  { name: 'sensor-detail-readings', run: openSensor, scrollTo: 'sensor:readings.title' },
  { name: 'sensor-detail-device', run: openSensor, scrollTo: 'sensor:device.title' },
  {
    name: 'sensor-detail-30-days',
    run: app => openSensor(app).then(() => app.press('sensor:range.month', 'radio')),
    scrollTo: 'sensor:range.month',
  },
  { name: 'sensor-detail-range-sheet', run: openRangeSheet },
  { name: 'sensor-detail-range-too-long', run: app => pickRangeStart(app, 400) },
  {
    name: 'sensor-detail-custom-range',
    run: app => pickRangeStart(app, 20).then(() => app.press('sensor:range.apply')),
    scrollTo: 'sensor:limits',
  },
  {
    name: 'sensor-detail-caution',
    run: app => app.press('common:state.caution', 'checkbox').then(() => openSensor(app)),
  },
  {
    name: 'sensor-detail-not-reporting',
    run: app => app.press('common:state.offline', 'checkbox').then(() => openSensor(app)),
  },
  {
    name: 'sensor-detail-never-reported',
    prepare: app => {
      app.api.override(/\/(history|readings)$/, {
        revive: (key, value) => (key === 'items' ? [] : key === 'totalCount' ? 0 : value),
      });
      overrideSensorFields(app, {
        state: 'offline',
        stateCause: null,
        lastReadingAt: null,
        temperature: null,
        humidity: null,
        battery: null,
        signal: null,
      });
    },
    run: openSensor,
  },
  {
    name: 'sensor-detail-warnings',
    prepare: app =>
      overrideSensorFields(app, {
        hasAlarmRecipient: false,
        battery: 9,
        subscriptionEndDate: format(subDays(Date.now(), 3), 'yyyy-MM-dd'),
      }),
    run: app => app.press('common:state.normal', 'checkbox').then(() => openSensor(app)),
  },
  {
    name: 'sensor-detail-retired',
    prepare: app => overrideSensorFields(app, { retiredAt: subDays(Date.now(), 3).toISOString() }),
    run: app => app.press('common:state.offline', 'checkbox').then(() => openSensor(app)),
  },
  {
    name: 'sensor-detail-readings-error',
    prepare: app => app.api.override(/\/readings$/, { status: 500, code: 'internal_error' }),
    run: app => openSensor(app).then(() => app.press('sensor:range.week', 'radio')),
    scrollTo: 'sensor:readings.title',
  },
  {
    name: 'sensor-detail-not-available',
    prepare: app => app.api.override(SENSOR_PATH, { status: 404, code: 'not_found' }),
    run: openSensor,
  },
];
