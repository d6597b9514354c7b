import cors from 'cors';
import express from 'express';
import { z } from 'zod';
import { createApp } from '../src/app.js';
import { startBackgroundLoop } from '../src/backgroundLoop.js';
import { MINUTE_MS, systemClock } from '../src/clock.js';
import type { Config } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import type { Mailer } from '../src/modules/mail/mailer.js';
import { createSmtpMailer } from '../src/modules/mail/smtpMailer.js';
import { createPushSender } from '../src/modules/push/createPushSender.js';
import type { PushSender } from '../src/modules/push/pushSender.js';
import { startServer } from '../src/server.js';
import { getLocalUrl } from './devConfig.js';
import { createRecordedPushRouter, RecordingPushSender } from './recordingPushSender.js';
import { createSimulatorRouter } from './simulator/createSimulatorRouter.js';
import { Simulator } from './simulator/simulator.js';

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function createDevMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  if (SMTP_URL && MAIL_FROM) return createSmtpMailer(SMTP_URL, MAIL_FROM);
  return {
    send: async ({ to, subject, text }) =>
      console.log(`\nE-mail to ${to}: ${subject}\n\n${text}\n`),
  };
}

/** The preview's push tokens are UUIDs. Only those of phones go to a configured provider. */
async function createDevPushSender(config: Config, recorder: PushSender): Promise<PushSender> {
  const provider = await createPushSender(config);
  if (!provider) return recorder;
  const isPreviewToken = (token: string): boolean => z.uuid().safeParse(token).success;
  return {
    ...provider,
    send: push => (isPreviewToken(push.device.token) ? recorder : provider).send(push),
  };
}

export async function startDevServer(
  config: Config,
  { hasSimulator }: { hasSimulator: boolean }
): Promise<DevServer> {
  const recorder = new RecordingPushSender();
  const logger = createLogger('warn');
  const services = {
    clock: systemClock,
    logger,
    mailer: createDevMailer(config),
    pushSender: await createDevPushSender(config, recorder),
  };
  const devRouter = express.Router().use(createRecordedPushRouter(recorder));
  const server = await startServer(config, services, context =>
    express()
      .use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: 'Retry-After', maxAge: 3600 }))
      .use(devRouter)
      .use(createApp(context))
  );
  const url = getLocalUrl({ ...config, PORT: server.port });
  if (!hasSimulator) return { url, stop: server.stop };

  const simulator = new Simulator(server.context, url);
  devRouter.use(createSimulatorRouter(simulator));
  const simulatorLoop = startBackgroundLoop({
    name: 'The simulator',
    intervalMs: MINUTE_MS,
    logger,
    runStep: () => simulator.postAllReadings(),
  });
  return {
    url,
    async stop() {
      await simulatorLoop.stop();
      await server.stop();
    },
  };
}
