// The real server for the browser tests, on a temporary database. It also serves the exported
// preview, so the app and the API share one origin.
import { fileURLToPath } from 'node:url';
import express from 'express';
import { pino } from 'pino';
import { createTemporaryDatabaseUrl } from '../../dev/createTemporaryDatabaseUrl.js';
import { dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { createRecordedPushRouter, RecordingPushSender } from '../../dev/recordingPushSender.js';
import { createApp } from '../../src/app.js';
import { systemClock } from '../../src/clock.js';
import { configSchema, parseSettings } from '../../src/config.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createSmtpMailer } from '../../src/modules/mail/smtpMailer.js';
import { startServer } from '../../src/server.js';
import { waitForStopSignal } from '../../src/waitForStopSignal.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createFixtureRouter } from './createFixtureRouter.js';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

const config = parseSettings(configSchema, {
  DATABASE_URL: createTemporaryDatabaseUrl('browser'),
  PORT: process.env.PORT,
  PUBLIC_URL: `http://127.0.0.1:${process.env.PORT}`,
  JWT_SECRET: 'browser-test-secret-of-32-or-more-characters',
});

await ensureDatabase(config.DATABASE_URL);
try {
  await migrateDatabase(config.DATABASE_URL);
  const smtpServer = await startSmtpServer();
  const pushSender = new RecordingPushSender();
  const services = {
    clock: systemClock,
    logger: pino({ level: 'warn' }, process.stderr),
    mailer: createSmtpMailer(smtpServer.url, 'Frostline <frostline@example.com>'),
    pushSender,
  };
  const server = await startServer(config, services, context =>
    express()
      .use(express.static(PREVIEW_DIRECTORY))
      .use('/fixtures', createFixtureRouter(context, smtpServer.messages))
      .use(createRecordedPushRouter(pushSender))
      .use(createApp(context))
  );

  await waitForStopSignal();
  await server.stop();
  await smtpServer.stop();
} finally {
  await dropDatabase(config.DATABASE_URL);
}
