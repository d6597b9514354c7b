import { program } from 'commander';
import { systemClock } from '../src/clock.js';
import type { Config } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { exitWithError } from '../src/exitWithError.js';
import { waitForStopSignal } from '../src/waitForStopSignal.js';
import { createTemporaryDatabaseUrl } from './createTemporaryDatabaseUrl.js';
import { dropDatabase, ensureDatabase } from './databases.js';
import { formatDemoLogins } from './demo/formatDemoLogins.js';
import { loadDemoData } from './demo/loadDemoData.js';
import { loadDevConfig } from './devConfig.js';
import { startDevServer, type DevServer } from './startDevServer.js';

interface DevOptions {
  demoData: boolean;
  simulator: boolean;
  temporaryDatabase?: boolean;
}

async function prepareAndStartServer(
  config: Config,
  { demoData, simulator }: DevOptions
): Promise<DevServer> {
  await migrateDatabase(config.DATABASE_URL);
  if (demoData) {
    console.log('Loading the demo data…');
    await loadDemoData(config.DATABASE_URL, systemClock.now());
  }
  const hasSimulator = demoData && simulator;
  const server = await startDevServer(config, { hasSimulator });

  console.log(`Frostline server is ready at ${server.url}`);
  if (demoData) console.log(formatDemoLogins());
  if (hasSimulator) console.log('To raise an alarm: npm run simulate -- warm Lower rack');
  return server;
}

async function runDevServer(options: DevOptions): Promise<void> {
  const stopSignal = waitForStopSignal().then(() => null);
  const config = loadDevConfig();
  if (options.temporaryDatabase) config.DATABASE_URL = createTemporaryDatabaseUrl('dev');
  await ensureDatabase(config.DATABASE_URL);
  try {
    const server = await Promise.race([prepareAndStartServer(config, options), stopSignal]);
    await stopSignal;
    await server?.stop();
  } finally {
    if (options.temporaryDatabase) await dropDatabase(config.DATABASE_URL);
  }
  // Abandons the demo data's transaction if the signal came while it was loading.
  process.exit();
}

await program
  .name('npm run dev --')
  .description('Run the server with stand-ins for the push providers and the mail server.')
  .option('--no-demo-data', 'load no demo data, and run no simulator')
  .option('--no-simulator', 'post no further readings')
  .option('--temporary-database', 'use a new database, and drop it on exit')
  .action(runDevServer)
  .parseAsync()
  .catch(exitWithError);
