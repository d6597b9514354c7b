import { expect } from 'vitest';
import { assertInvariants } from './assertInvariants.js';
import type { ProviderMode } from './faultyProviders.js';
import { createScenario } from './scenario.js';
import { WARM_TEMPERATURE } from './testSensor.js';
import { waitUntil } from './waitUntil.js';

const SENSOR_COUNT = 3;

/** The push provider is in `mode` until the alarms have reached the other provider's phone. */
export async function assertPushOutageRecovery(provider: 'fcm' | 'apns', mode: ProviderMode) {
  const scenario = await createScenario();
  const { providers } = scenario;
  const otherPhone = provider === 'fcm' ? scenario.iosPhone : scenario.androidPhone;
  const server = await scenario.startServer();
  const sensors = await scenario.createSensors(SENSOR_COUNT);
  providers.modes[provider] = mode;
  await scenario.uploadReadings(server, sensors, WARM_TEMPERATURE);
  await waitUntil(() => providers.pushMocks[provider].requests.length >= SENSOR_COUNT);
  await waitUntil(() => scenario.listPushes(otherPhone).length >= SENSOR_COUNT);
  providers.modes[provider] = 'accept';
  await assertInvariants(scenario);
}

/** The SMTP server is in `mode` until each e-mail was tried and the reminders have gone out. */
export async function assertMailOutageRecovery(mode: ProviderMode) {
  const scenario = await createScenario();
  const { providers } = scenario;
  const server = await scenario.startServer();
  const sensors = await scenario.createSensors(SENSOR_COUNT);
  const getPushCount = () => scenario.listPushes(scenario.androidPhone).length;
  providers.modes.smtp = mode;
  await scenario.uploadReadings(server, sensors, WARM_TEMPERATURE);
  await waitUntil(() => getPushCount() >= SENSOR_COUNT);
  await scenario.advanceMinutes(31);
  await waitUntil(() => providers.smtpRequestCount >= SENSOR_COUNT);
  await waitUntil(() => getPushCount() >= 2 * SENSOR_COUNT);
  providers.modes.smtp = 'accept';
  await waitUntil(() => providers.smtp.messages.length >= SENSOR_COUNT);
  expect(providers.smtp.messages).toHaveLength(SENSOR_COUNT);
  await assertInvariants(scenario);
}
