import type { AlertFacts } from '../../src/modules/delivery/alertFacts.js';
import { buildAlertPush, type PushDevice } from '../../src/modules/delivery/buildPush.js';
import { createFirstAttempt, type PushJob } from '../../src/modules/delivery/jobs.js';
import { TEST_START_TIME } from './testClock.js';

export const ALERT_FACTS: AlertFacts = {
  id: '11111111-1111-4111-8111-111111111111',
  sensorId: '22222222-2222-4222-8222-222222222222',
  severity: 'critical',
  metric: 'temperature',
  status: 'open',
  direction: 'above',
  value: 9.4,
  threshold: 8,
  lastReadingAt: null,
  startedAt: TEST_START_TIME,
  endedAt: null,
  acknowledgedAt: null,
  lastReminderAt: null,
  sensorName: 'Door side',
  roomName: 'Vaccine cold room',
  siteName: 'Central Warehouse',
};

const PUSH_JOB: PushJob = {
  ...createFirstAttempt('33333333-3333-4333-8333-333333333333', TEST_START_TIME),
  reason: 'alert',
  alertId: ALERT_FACTS.id,
  ringId: 'ring-1',
  deviceToken: 'token-1',
  isRepeated: false,
  repeatIndex: 0,
};

/** The push of a critical alert at 9.4 °C, for an English Android phone. */
export function createPush(device: Partial<PushDevice> = {}, alert: Partial<AlertFacts> = {}) {
  const defaultDevice: PushDevice = {
    token: PUSH_JOB.deviceToken,
    platform: 'android',
    locale: 'en',
    timeZone: 'UTC',
    allowsCriticalAlerts: false,
    apnsEnvironment: 'production',
  };
  const facts = { ...ALERT_FACTS, ...alert };
  return buildAlertPush(PUSH_JOB, facts, { ...defaultDevice, ...device }, TEST_START_TIME);
}

/** What `createPush()` must look like on the wire. */
export const EXPECTED_PUSH = {
  title: 'Too warm: Door side',
  body: 'Reached 9.4\u00A0°C. Above the 8\u00A0°C limit since 12:00.\nVaccine cold room · Central Warehouse',
  data: {
    kind: 'alert',
    userId: PUSH_JOB.userId,
    ringId: 'ring-1',
    sentAt: '2027-01-10T12:00:00.000Z',
    alertId: ALERT_FACTS.id,
    sensorId: ALERT_FACTS.sensorId,
    sensorName: 'Door side',
    roomName: 'Vaccine cold room',
    siteName: 'Central Warehouse',
    severity: 'critical',
    metric: 'temperature',
    direction: 'above',
    value: 9.4,
    threshold: 8,
    startedAt: '2027-01-10T12:00:00.000Z',
    endedAt: null,
  },
};
