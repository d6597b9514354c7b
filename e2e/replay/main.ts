// Replays the logger files of a directory against the real server.
import path from 'node:path';
import { after, before, describe } from 'node:test';

import { readLogs } from './readLogs';
import { replayLog, type Replay } from './replayLog';
import { describeReportChecks } from './reportChecks';
import { startReplayServer, type ReplayServer } from './startReplayServer';
import { describeStorageChecks } from './storageChecks';

// A report's days are local, and the loggers summarise UTC days.
process.env.TZ = 'UTC';

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('Usage: npm run test:replay -- <directory>');
// npm runs the script in the project's root, and INIT_CWD is where the user ran npm.
const logs = readLogs(path.resolve(process.env.INIT_CWD ?? '.', directory));

describe('replay', () => {
  let server: ReplayServer;
  before(async () => {
    server = await startReplayServer();
  });
  after(() => server.stop());

  for (const log of logs) {
    describe(log.name, () => {
      let replay: Replay;
      before(async () => {
        replay = await replayLog(server.url, log);
      });

      describeStorageChecks(log, () => replay);
      describeReportChecks(log, () => replay);
    });
  }
});
