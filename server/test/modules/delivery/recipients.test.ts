import { describe, expect, it } from 'vitest';
import { User } from '../../../src/modules/user/user.entity.js';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { createDevice, getPushes } from '../../support/delivery.js';
import { createOrganisation, createRoom, createUser } from '../../support/factories.js';
import { TEST_START_TIME } from '../../support/testClock.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('recipients', () => {
  it('sends to each device in its own language', async () => {
    const scenario = await createAlarmScenario(server);
    const arabicDevice = await createDevice(server, scenario.user, { locale: 'ar' });
    await scenario.soundAlarm();
    expect(scenario.getPushes()[0]?.title).toContain('Too warm');
    expect(getPushes(server, arabicDevice)[0]?.title).toContain('ارتفاع درجة الحرارة');
  });

  it('sends to exactly the enabled users who have the sensor in scope', async () => {
    const { organisation, soundAlarm } = await createAlarmScenario(server);
    const { room, site } = organisation;
    const otherRoom = await createRoom(server, site, { name: 'Freezer' });
    const otherCustomerId = (await createOrganisation(server)).customer.id;
    const users: Record<string, Partial<User>> = {
      owner: { role: 'owner' },
      siteOperator: { role: 'operator', scopeSiteIds: [site.id] },
      roomOperator: { role: 'operator', scopeRoomIds: [room.id] },
      otherRoomOperator: { role: 'operator', scopeRoomIds: [otherRoom.id] },
      otherCustomerManager: { customerId: otherCustomerId },
      disabledManager: { disabledAt: TEST_START_TIME },
    };
    for (const [token, values] of Object.entries(users)) {
      await createDevice(server, await createUser(server, organisation, values), { token });
    }
    await soundAlarm();
    const reachedTokens = Object.keys(users).filter(
      token => getPushes(server, { token }).length > 0
    );
    expect(reachedTokens).toEqual(['owner', 'siteOperator', 'roomOperator']);
  });

  it.each<[string, Partial<User>]>([
    ['disabled', { disabledAt: TEST_START_TIME }],
    ['removed from the scope', { role: 'operator' }],
  ])('skips a user who was %s after the push was queued', async (_name, change) => {
    const scenario = await createAlarmScenario(server);
    await scenario.raiseAlert();
    await server.manager.update(User, scenario.user.id, change);
    await scenario.deliverJobs();
    expect(scenario.getPushes()).toEqual([]);
    expect(await scenario.findAttempts()).toMatchObject([{ status: 'not_recipient' }]);
  });

  it('skips a phone on which another user signed in after the push was queued', async () => {
    const scenario = await createAlarmScenario(server);
    await scenario.raiseAlert();
    const nextUser = await createUser(server, await createOrganisation(server));
    await server.sendAs(nextUser, 'post', '/devices', scenario.device);
    await scenario.deliverJobs();
    expect(scenario.getPushes()).toEqual([]);
  });
});
