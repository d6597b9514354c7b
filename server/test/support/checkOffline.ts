import { OfflineCheck } from '../../src/modules/offlineCheck/offlineCheck.entity.js';
import { runOfflineCheck } from '../../src/modules/offlineCheck/runOfflineCheck.js';
import type { TestServer } from './testServer.js';

/** Runs the offline check. Without a heartbeat, a jump of the test clock is not an outage. */
export async function checkOffline(server: TestServer) {
  await server.manager.deleteAll(OfflineCheck);
  await runOfflineCheck(server.context);
}
