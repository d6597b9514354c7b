import type { Express } from 'express';
import { parseSettings, productionConfigSchema } from '../../src/config.js';
import type { ServerContext } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/modules/mail/smtpMailer.js';
import { createPushSender } from '../../src/modules/push/createPushSender.js';
import { startServer } from '../../src/server.js';
import { createMockEndpoints } from '../pushMocks/createMockEndpoints.js';
import type { MockAddresses } from '../pushMocks/pushMocks.js';

export interface LaunchOptions {
  mockAddresses: MockAddresses;
  /** How far the server's clock is ahead of the system's. */
  clockOffsetMs: number;
}

/**
 * The body of a process that ServerProcess starts: the production server, with the real senders
 * pointed at the mocks. It sends its port to the parent, and receives new clock offsets from it.
 */
export async function runMockedServer(
  createListener?: (context: ServerContext) => Express
): Promise<void> {
  const options: LaunchOptions = JSON.parse(process.argv[2] ?? '');
  let { clockOffsetMs } = options;
  process.on('message', (offsetMs: number) => {
    clockOffsetMs = offsetMs;
    process.send?.(offsetMs);
  });
  // No server outlives a parent that crashed.
  process.on('disconnect', () => process.exit(1));

  const config = parseSettings(productionConfigSchema, process.env);
  const pushSender = await createPushSender(config, createMockEndpoints(options.mockAddresses));
  if (!pushSender) throw new Error("The environment lacks the push mocks' settings.");
  const services = {
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushSender,
  };
  const server = await startServer(config, services, createListener);
  process.send?.(server.port);
}
