import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../clock.js';
import type { Mailer } from './mailer.js';

/** Bounds each wait for the SMTP server: DNS, connection, greeting and every later reply. */
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({ ...message, from: mailFrom });
    },
  };
}
