import { runMockedServer } from './runMockedServer.js';

await runMockedServer();
