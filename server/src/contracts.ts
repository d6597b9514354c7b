import type { RouteContract } from './http/contract.js';
import { alertContracts } from './modules/alert/alert.schemas.js';
import { alertResponseContracts } from './modules/alertResponse/alertResponse.schemas.js';
import { authContracts } from './modules/auth/auth.schemas.js';
import { deviceContracts } from './modules/device/device.schemas.js';
import { healthContracts } from './modules/health/health.schemas.js';
import { historyContracts } from './modules/history/history.schemas.js';
import { ingestContracts } from './modules/ingest/ingest.schemas.js';
import { muteContracts } from './modules/mute/mute.schemas.js';
import { overviewContracts } from './modules/overview/overview.schemas.js';
import { readingContracts } from './modules/reading/reading.schemas.js';
import { sensorContracts } from './modules/sensor/sensor.schemas.js';
import { subscriptionContracts } from './modules/subscription/subscription.schemas.js';

export const contracts: RouteContract[] = [
  alertContracts,
  alertResponseContracts,
  authContracts,
  deviceContracts,
  healthContracts,
  historyContracts,
  ingestContracts,
  muteContracts,
  overviewContracts,
  readingContracts,
  sensorContracts,
  subscriptionContracts,
].flatMap(moduleContracts => Object.values(moduleContracts));
