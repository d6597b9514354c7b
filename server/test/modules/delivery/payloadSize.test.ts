import { describe, expect, it } from 'vitest';
import { Room } from '../../../src/modules/organisation/room.entity.js';
import { Site } from '../../../src/modules/organisation/site.entity.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { createDevice } from '../../support/delivery.js';
import { useTestProviders } from '../../support/pushProviders.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
const providers = useTestProviders();

describe('payload size', () => {
  it.each([
    ['4-byte characters', '🧊'],
    ['quotes, which JSON escapes', '"'],
    ['control characters', '\u0001'],
  ])('stays within 4,096 B with long names of %s', async (_name, character) => {
    const name = character.repeat(500);
    const scenario = await createAlarmScenario(server, {
      services: { pushSender: await providers.createSender() },
      sensor: { name },
      device: { locale: 'ar' },
    });
    await createDevice(server, scenario.user, {
      platform: 'ios',
      locale: 'ar',
      allowsCriticalAlerts: true,
    });
    await server.manager.update(Room, scenario.organisation.room.id, { name });
    await server.manager.update(Site, scenario.organisation.site.id, { name });
    const alert = await scenario.soundAlarm();
    for (const { requests } of [providers.mocks.fcm, providers.mocks.apns]) {
      const request = requests.find(({ body }) => body.includes(alert.id));
      expect(request && Buffer.byteLength(request.body)).toBeLessThanOrEqual(4096);
    }
  });
});
