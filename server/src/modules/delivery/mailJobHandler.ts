import type { ServerContext } from '../../context.js';
import { i18n } from '../../translations/i18n.js';
import type { MailMessage } from '../mail/mailer.js';
import { renderMail } from '../mail/renderMail.js';
import { loadAlertFacts, type AlertFacts } from './alertFacts.js';
import { describeAlert, type TextSettings } from './describeAlert.js';
import { ESCALATION_DELAY_MINUTES, MANAGER_CONDITION } from './escalations.js';
import type { MailJob } from './jobs.js';
import type { JobHandler } from './jobWorker.js';

/** Mail servers limit the connections of one client. */
const MAX_IN_FLIGHT_MAIL_COUNT = 5;

interface Recipient extends TextSettings {
  email: string;
}

/** An account has no time zone, so it comes from the manager's most recent phone. */
const RECIPIENT_SQL = `
  SELECT app_user.email, app_user.locale, coalesce((
    SELECT time_zone FROM device WHERE user_id = app_user.id ORDER BY registered_at DESC LIMIT 1
  ), 'UTC') AS "timeZone"
  FROM app_user
  JOIN sensor ON ${MANAGER_CONDITION}
  WHERE app_user.id = $1 AND sensor.id = $2`;

const RECORD_FIRST_MAIL_SQL = `
  WITH emailed AS (
    UPDATE escalation SET emailed_at = $2
    WHERE alert_id = ANY ($1) AND emailed_at IS NULL
    RETURNING alert_id
  )
  INSERT INTO alert_event (alert_id, type, at)
  SELECT alert_id, 'managers_emailed', $2 FROM emailed`;

function renderEscalationMail(alert: AlertFacts, recipient: Recipient, now: Date): MailMessage {
  const { email, locale, timeZone } = recipient;
  const t = i18n.getFixedT(locale, 'delivery');
  const { title, sentence } = describeAlert(alert, recipient, now);
  return renderMail({
    to: email,
    locale,
    isAlarm: true,
    subject: t('escalation.subject', { title }),
    heading: title,
    paragraphs: [sentence, t('escalation.explanation', { minutes: ESCALATION_DELAY_MINUTES })],
    facts: [
      { label: t('escalation.sensor'), value: alert.sensorName },
      { label: t('escalation.room'), value: alert.roomName },
      { label: t('escalation.site'), value: alert.siteName },
    ],
    note: t('escalation.note', { timeZone }),
  });
}

export function createMailJobHandler({
  clock,
  dataSource,
  mailer,
}: ServerContext): JobHandler<MailJob> {
  return {
    queueName: 'escalation-mail',
    maxInFlightCount: MAX_IN_FLIGHT_MAIL_COUNT,

    async prepareBatch(jobs) {
      const alerts = await loadAlertFacts(dataSource.manager, jobs);
      return async ({ alertId, userId }) => {
        const alert = alerts.get(alertId);
        if (!alert) throw new Error(`Alert ${alertId} does not exist.`);
        if (alert.acknowledgedAt) return { status: 'acknowledged' };
        if (alert.endedAt) return { status: 'ended' };
        const [recipient]: Recipient[] = await dataSource.query(RECIPIENT_SQL, [
          userId,
          alert.sensorId,
        ]);
        if (!recipient) return { status: 'not_recipient' };
        await mailer.send(renderEscalationMail(alert, recipient, clock.now()));
        return { status: 'sent' };
      };
    },

    async applyAttempts(manager, attempts) {
      const alertIds = attempts.flatMap(({ job, status }) =>
        status === 'sent' ? job.alertId : []
      );
      await manager.query(RECORD_FIRST_MAIL_SQL, [alertIds, clock.now()]);
    },
  };
}
