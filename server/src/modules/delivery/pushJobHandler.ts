import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../../context.js';
import type { DevicePlatform } from '../device/device.schemas.js';
import { buildMuteCondition } from '../mute/muteCondition.js';
import { loadAlertFacts } from './alertFacts.js';
import { buildAlertPush, buildTestPush, type PushDevice } from './buildPush.js';
import type { PushJob } from './jobs.js';
import type { Attempt, JobHandler } from './jobWorker.js';
import { createNextRepeat, getSkipReason, type RecipientState } from './pushRules.js';
import { RECIPIENT_CONDITION } from './recipients.js';

const MAX_IN_FLIGHT_PUSH_COUNT = 500;

interface Recipient extends PushDevice, RecipientState {
  jobIndex: number;
  mayReplaceAlarm: boolean;
}

/** APNs stores one push for an offline phone, usually the latest. */
const MAY_REPLACE_ALARM_CONDITION = `
  device.platform = 'ios' AND alert.severity = 'warning' AND EXISTS (
    SELECT FROM alert AS alarm
    JOIN sensor ON sensor.id = alarm.sensor_id
    JOIN room ON room.id = sensor.room_id
    WHERE alarm.status = 'open' AND alarm.severity <> 'warning' AND ${RECIPIENT_CONDITION}
  )`;

/** Has no row for a job whose device is gone or whose user may no longer receive it. */
const RECIPIENTS_SQL = `
  SELECT job.position::integer - 1 AS "jobIndex", device.token, device.platform, device.locale,
    device.time_zone AS "timeZone", device.allows_critical_alerts AS "allowsCriticalAlerts",
    device.apns_environment AS "apnsEnvironment", opened_alarm.opened_at AS "openedAt",
    ${buildMuteCondition('app_user.id', 'alert.severity', '$4::timestamptz')} AS "isMuted",
    EXISTS (
      SELECT FROM delivery_attempt AS attempt
      WHERE attempt.alert_id = alert.id AND attempt.device_token = device.token
        AND attempt.status = 'sent'
    ) AS "hasBeenSent",
    ${MAY_REPLACE_ALARM_CONDITION} AS "mayReplaceAlarm"
  FROM unnest($1::text[], $2::uuid[], $3::uuid[])
    WITH ORDINALITY AS job (device_token, user_id, alert_id, position)
  JOIN device ON device.token = job.device_token AND device.user_id = job.user_id
  JOIN app_user ON app_user.id = job.user_id
  LEFT JOIN alert ON alert.id = job.alert_id
  LEFT JOIN sensor ON sensor.id = alert.sensor_id
  LEFT JOIN room ON room.id = sensor.room_id
  LEFT JOIN opened_alarm
    ON opened_alarm.alert_id = alert.id AND opened_alarm.device_token = device.token
  WHERE job.alert_id IS NULL OR ${RECIPIENT_CONDITION}`;

async function loadRecipients(
  manager: EntityManager,
  jobs: PushJob[],
  now: Date
): Promise<Map<number, Recipient>> {
  const recipients: Recipient[] = await manager.query(RECIPIENTS_SQL, [
    jobs.map(job => job.deviceToken),
    jobs.map(job => job.userId),
    jobs.map(job => job.alertId),
    now,
  ]);
  return new Map(recipients.map(recipient => [recipient.jobIndex, recipient]));
}

/** Keeps a token that was registered again while the provider's rejection was on its way. */
async function deleteInvalidTokens(
  manager: EntityManager,
  attempts: Attempt<PushJob>[]
): Promise<void> {
  const rejections = attempts.filter(attempt => attempt.status === 'invalid_token');
  if (rejections.length === 0) return;
  await manager.query(
    `DELETE FROM device USING unnest($1::text[], $2::timestamptz[]) AS rejection (token, at)
    WHERE device.token = rejection.token AND device.registered_at <= rejection.at`,
    [
      rejections.map(rejection => rejection.job.deviceToken),
      rejections.map(rejection => rejection.at),
    ]
  );
}

export function createPushJobHandler(
  { clock, dataSource, deliveryQueue, pushSender }: ServerContext,
  platform: DevicePlatform
): JobHandler<PushJob> {
  const queueName = `push-${platform}` as const;
  return {
    queueName,
    maxInFlightCount: MAX_IN_FLIGHT_PUSH_COUNT,

    async prepareBatch(jobs) {
      const now = clock.now();
      const [alerts, recipients] = await Promise.all([
        loadAlertFacts(dataSource.manager, jobs),
        loadRecipients(dataSource.manager, jobs, now),
      ]);
      return async (job, index) => {
        const recipient = recipients.get(index);
        if (!recipient) return { status: 'not_recipient' };
        if (job.alertId === null) return pushSender.send(buildTestPush(job, recipient, now));
        const alert = alerts.get(job.alertId);
        if (!alert) throw new Error(`Alert ${job.alertId} does not exist.`);
        const skipReason = getSkipReason(job, alert, recipient);
        if (skipReason) return { status: skipReason };
        const push = buildAlertPush(job, alert, recipient, now);
        return pushSender.send(
          recipient.mayReplaceAlarm ? { ...push, timeToLiveSeconds: 0 } : push
        );
      };
    },

    async applyAttempts(manager, attempts) {
      const repeats = attempts
        .filter(attempt => attempt.status === 'sent')
        .flatMap(({ job, at }) => createNextRepeat(job, at) ?? [])
        .map(job => ({ queueName, job }));
      await deliveryQueue.enqueueJobs(manager, repeats);
      await deleteInvalidTokens(manager, attempts);
    },
  };
}
