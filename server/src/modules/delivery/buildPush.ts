import { i18n } from '../../translations/i18n.js';
import type { Push } from '../push/pushSender.js';
import type { AlertFacts } from './alertFacts.js';
import { describeAlert, type TextSettings } from './describeAlert.js';
import type { PushJob } from './jobs.js';

/** The longest interval between two rings of an ongoing alert. */
const ALERT_TIME_TO_LIVE_SECONDS = 4 * 60 * 60;
const TEST_TIME_TO_LIVE_SECONDS = 60;

export type PushDevice = Push['device'] & TextSettings;

export function buildAlertPush(
  { userId, ringId, reason }: PushJob,
  alert: AlertFacts,
  device: PushDevice,
  now: Date
): Push {
  const t = i18n.getFixedT(device.locale, 'delivery');
  const { title, sentence, location } = describeAlert(alert, device, now);
  return {
    device,
    title: reason === 'reminder' ? t('reminderTitle', { title }) : title,
    body: `${sentence}\n${location}`,
    isAlarm: alert.severity !== 'warning',
    tag: alert.id,
    timeToLiveSeconds: ALERT_TIME_TO_LIVE_SECONDS,
    data: {
      kind: 'alert',
      userId,
      ringId,
      sentAt: now,
      alertId: alert.id,
      sensorId: alert.sensorId,
      sensorName: alert.sensorName,
      roomName: alert.roomName,
      siteName: alert.siteName,
      severity: alert.severity,
      metric: alert.metric,
      direction: alert.direction,
      value: alert.value,
      threshold: alert.threshold,
      startedAt: alert.startedAt,
      endedAt: alert.endedAt,
    },
  };
}

export function buildTestPush({ userId, ringId }: PushJob, device: PushDevice, now: Date): Push {
  const t = i18n.getFixedT(device.locale, 'delivery');
  return {
    device,
    title: t('test.title'),
    body: t('test.body'),
    isAlarm: true,
    tag: ringId,
    timeToLiveSeconds: TEST_TIME_TO_LIVE_SECONDS,
    data: { kind: 'test', userId, ringId, sentAt: now },
  };
}
