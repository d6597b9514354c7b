import type { Logger } from 'pino';
import { SECOND_MS, systemClock } from './clock.js';
import { parseSettings, productionConfigSchema } from './config.js';
import { exitWithError } from './exitWithError.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './modules/mail/smtpMailer.js';
import { createPushSender } from './modules/push/createPushSender.js';
import { startServer, type RunningServer } from './server.js';
import { waitForStopSignal } from './waitForStopSignal.js';

/** Nothing is lost past it: readings and delivery jobs are committed before they are confirmed. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

async function shutDown(server: RunningServer, logger: Logger, signal: string): Promise<never> {
  logger.info({ signal }, 'Server stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  logger.info('Server stopped');
  process.exit(0);
}

async function runServer(): Promise<void> {
  const config = parseSettings(productionConfigSchema, process.env);
  const pushSender = await createPushSender(config);
  if (!pushSender) {
    throw new Error(
      'Neither FCM nor APNs is configured, so no phone would ring. Set FCM_SERVICE_ACCOUNT_FILE, ' +
        'or APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC.'
    );
  }
  const logger = createLogger(config.LOG_LEVEL);
  process.on('uncaughtException', error => {
    logger.fatal({ err: error }, 'Server crashed');
    process.exit(1);
  });
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const server = await startServer(config, { clock: systemClock, logger, mailer, pushSender });

  const stopSignal = waitForStopSignal();
  logger.info({ host: config.HOST, port: server.port }, 'Server listening');
  if (!config.FCM_SERVICE_ACCOUNT_FILE) logger.warn('Without FCM, Android phones get no alarm');
  if (!config.APNS_KEY_FILE) logger.warn('Without APNs, iPhones get no alarm');
  if (config.PUBLIC_URL.startsWith('https:') && config.TRUST_PROXY.length === 0) {
    logger.warn("Without TRUST_PROXY, all clients share the rate limits of the proxy's address");
  }
  await shutDown(server, logger, await stopSignal);
}

await runServer().catch(exitWithError);
