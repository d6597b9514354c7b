import { describe, expect, it, onTestFinished } from 'vitest';
import { enqueueDueEscalations } from '../../../src/modules/delivery/escalations.js';
import { createSmtpMailer } from '../../../src/modules/mail/smtpMailer.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { createOrganisation, createUser } from '../../support/factories.js';
import { startSmtpServer } from '../../support/smtpServer.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

/** Sounds an alarm whose e-mails go to a local SMTP server. */
async function startAlarm(temperature = 9) {
  const smtpState = { isRefusing: false };
  const smtp = await startSmtpServer({
    onMailFrom: (_address, _session, callback) =>
      callback(
        smtpState.isRefusing
          ? Object.assign(new Error('Try later'), { responseCode: 451 })
          : undefined
      ),
  });
  onTestFinished(smtp.stop);
  const mailer = createSmtpMailer(smtp.url, 'frostline@example.com');
  const scenario = await createAlarmScenario(server, {
    services: { mailer },
    device: { timeZone: 'Africa/Cairo' },
  });
  const getMails = ({ email } = scenario.user) =>
    smtp.messages.filter(mail => [mail.to].flat()[0]?.text === email);
  return { ...scenario, alert: await scenario.soundAlarm(temperature), smtpState, getMails };
}

describe("the managers' e-mail", () => {
  it('is sent once, 30 min after an alarm that nobody acknowledges', async () => {
    const { advanceMinutes, getMails } = await startAlarm();
    const mailCounts = [];
    for (const minutes of [29, 1, 120]) {
      await advanceMinutes(minutes);
      mailCounts.push(getMails().length);
    }
    expect(mailCounts).toEqual([0, 1, 1]);
  });

  it("names the sensor, room, value and limit, in the time zone of the manager's phone", async () => {
    const { advanceMinutes, getMails } = await startAlarm(9.4);
    await advanceMinutes(30);
    expect(getMails()[0]).toMatchObject({
      subject: 'Unanswered alarm · Too warm: Door side',
      text: expect.stringMatching(
        /9\.4\s°C.* 8\s°C limit since 14:00.*Vaccine cold room.*Africa\/Cairo/s
      ),
    });
  });

  it("is in each manager's language", async () => {
    const { advanceMinutes, getMails, organisation } = await startAlarm();
    const arabicManager = await createUser(server, organisation, { locale: 'ar' });
    await advanceMinutes(30);
    expect(getMails(arabicManager)[0]?.subject).toContain('إنذار بلا استجابة');
  });

  it("goes only to the customer's enabled managers", async () => {
    const { advanceMinutes, getMails, organisation, user } = await startAlarm();
    const users = [
      user,
      await createUser(server, organisation, { role: 'owner' }),
      await createUser(server, organisation, {
        role: 'operator',
        scopeSiteIds: [organisation.site.id],
      }),
      await createUser(server, organisation, { disabledAt: TEST_START_TIME }),
      await createUser(server, await createOrganisation(server)),
    ];
    await advanceMinutes(30);
    expect(users.map(recipient => getMails(recipient).length)).toEqual([1, 0, 0, 0, 0]);
  });

  it('ignores mutes', async () => {
    const { advanceMinutes, createMute, getMails } = await startAlarm();
    await createMute('alarms', '2027-01-11T00:00:00Z');
    await advanceMinutes(30);
    expect(getMails()).toHaveLength(1);
  });

  it('is not sent for an acknowledged alert', async () => {
    const { advanceMinutes, alert, getMails, postResponse } = await startAlarm();
    await postResponse(alert, 'acknowledge');
    await advanceMinutes(30);
    expect(getMails()).toEqual([]);
  });

  it('is not sent for a warning', async () => {
    const { advanceMinutes, getMails } = await startAlarm(7.5);
    await advanceMinutes(30);
    expect(getMails()).toEqual([]);
  });

  it('is retried until the SMTP server accepts it', async () => {
    const { advanceMinutes, findAttempts, getMails, smtpState } = await startAlarm();
    smtpState.isRefusing = true;
    await advanceMinutes(30);
    smtpState.isRefusing = false;
    await advanceMinutes(1);
    expect(getMails()).toHaveLength(1);
    expect(await findAttempts('escalation')).toMatchObject([
      { status: 'temporary_error', detail: expect.stringContaining('451 Try later') },
      { status: 'sent', attemptNumber: 2 },
    ]);
  });

  it("enters the alert's history once, when the first e-mail is accepted", async () => {
    const { advanceMinutes, alert, fetchAlert, organisation, smtpState } = await startAlarm();
    await createUser(server, organisation);
    smtpState.isRefusing = true;
    await advanceMinutes(30);
    smtpState.isRefusing = false;
    await advanceMinutes(1);
    const events: { type: string }[] = (await fetchAlert(alert)).events;
    expect(events.filter(event => event.type === 'managers_emailed')).toEqual([
      { type: 'managers_emailed', at: '2027-01-10T12:31:00.000Z' },
    ]);
  });

  it('is queued once by concurrent checks', async () => {
    const { deliverJobs, getMails } = await startAlarm();
    server.clock.advanceMinutes(30);
    await Promise.all(Array.from({ length: 8 }, () => enqueueDueEscalations(server.context)));
    await deliverJobs();
    expect(getMails()).toHaveLength(1);
  });
});
