import type { Locator, Page } from '@playwright/test';

import { DAY_MS, MINUTE_MS } from '~/common/constants/time';
import type { Fleet } from '~/features/Sensor/Sensor';

import { muteAlarmsToday, openTab, signIn } from './support/actions';
import type { Backend, Sensor } from './support/Backend';
import { CAUTION_YELLOW, OFFLINE_GREY } from './support/stateColors';
import { expect, test } from './support/test';

test.use({ receivesPushes: true });

/** Signs in as the manager of one sensor with limits of 2 to 8 °C, and waits for the registration. */
async function signInWithSensor(page: Page, backend: Backend): Promise<Sensor> {
  const organisation = await backend.createOrganisation();
  const sensor = await backend.createSensor(organisation);
  const user = await backend.createUser(organisation);
  await Promise.all([page.waitForResponse('**/devices'), signIn(page, user)]);
  return sensor;
}

/** The channel of each push that the server has sent to this browser. */
async function listPushChannels(page: Page): Promise<string[]> {
  const token = await page.evaluate(() => localStorage.getItem('preview:pushToken'));
  const response = await page.request.get(`/dev/pushes?token=${token}`);
  const { items }: { items: { channelId: string }[] } = await response.json();
  return items.map(({ channelId }) => channelId);
}

function getSensorCard(page: Page): Locator {
  return page.getByRole('button', { name: /^Door side/ });
}

function expectAlarmSound(page: Page, state: 'playing' | 'silent'): Promise<void> {
  return expect(page.locator('audio')).toHaveJSProperty('paused', state === 'silent');
}

test('Acceptance check 3: 7.5 °C with a limit of 8 is "Caution" and a notification without the alarm', async ({
  page,
  backend,
}) => {
  const sensor = await signInWithSensor(page, backend);

  await backend.postReadings(sensor, [{ temperature: 7.5 }]);

  await expect(page.locator('.notification')).toContainText('Door side');
  await expect(getSensorCard(page).getByText('Caution')).toHaveCSS('color', CAUTION_YELLOW);
  expect(await listPushChannels(page)).toEqual(['warnings-v1']);
  await expectAlarmSound(page, 'silent');
});

test('Acceptance check 5: a last reading 31 min old is "Not reporting" and uses the alarm channel', async ({
  page,
  backend,
}) => {
  const sensor = await signInWithSensor(page, backend);

  await backend.postReadings(sensor, [
    { temperature: 5, at: new Date(Date.now() - 31 * MINUTE_MS) },
  ]);

  await expect(page.getByRole('alertdialog')).toContainText('Not reporting');
  await expectAlarmSound(page, 'playing');
  expect(await listPushChannels(page)).toEqual(['alarms-v1']);
  await page.getByRole('button', { name: 'Stop and open alert' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  const stateBadge = getSensorCard(page).getByText('Not reporting');
  await expect(stateBadge).toHaveCSS('color', OFFLINE_GREY);
});

test('a critical alarm rings until it is opened, which shows its alert', async ({
  page,
  backend,
}) => {
  const sensor = await signInWithSensor(page, backend);
  await backend.postReadings(sensor, [{ temperature: 10.4 }]);
  await expect(page.getByRole('alertdialog')).toContainText('10.4 °C');
  await expectAlarmSound(page, 'playing');

  await page.getByRole('button', { name: 'Stop and open alert' }).click();

  await expectAlarmSound(page, 'silent');
  await expect(page.getByRole('button', { name: 'Acknowledge' })).toBeVisible();
});

test("the server's test alarm rings", async ({ page, backend }) => {
  await signInWithSensor(page, backend);
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: /Send a test alarm/ }).click();

  await expect(page.getByRole('alertdialog')).toContainText('Test alarm');
  await expectAlarmSound(page, 'playing');
});

test.describe('alarms muted "today"', () => {
  // The zone in which it is now 15:00 to 15:59, so that midnight cannot fall within a test.
  const offsetHours = ((15 - new Date().getUTCHours() + 36) % 24) - 12;
  // The names of these zones have the opposite sign.
  test.use({ timezoneId: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}` });

  test('Acceptance check 6: a critical alert at 15:00 makes no sound and is tagged "Muted"', async ({
    page,
    backend,
  }) => {
    const sensor = await signInWithSensor(page, backend);
    await muteAlarmsToday(page);
    await expect(page.getByText('Alarms muted until 23:59')).toBeVisible();

    await backend.postReadings(sensor, [{ temperature: 10.4 }]);

    await openTab(page, 'Alerts');
    await expect(page.getByRole('button', { name: /Door side.*Muted/ })).toBeVisible();
    // A later test alarm shows that the server has had time to send the alert, and has not.
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: /Send a test alarm/ }).click();
    await expect(page.getByRole('alertdialog')).toContainText('Test alarm');
    expect(await listPushChannels(page)).toHaveLength(1);
  });

  test('Acceptance check 6: after midnight, alarms sound again', async ({ page, backend }) => {
    // The app takes the time from the server's replies, so it makes its mute yesterday.
    await page.route('**/sensors/status', async route => {
      const fleet: Fleet = await (await route.fetch()).json();
      const serverTime = new Date(Date.parse(fleet.serverTime) - DAY_MS).toISOString();
      await route.fulfill({ json: { ...fleet, serverTime } });
    });
    const sensor = await signInWithSensor(page, backend);
    await expect(getSensorCard(page)).toBeVisible();
    await muteAlarmsToday(page);
    await page.unrouteAll({ behavior: 'wait' });

    await backend.postReadings(sensor, [{ temperature: 10.4 }]);

    await expect(page.getByRole('alertdialog')).toContainText('Too warm');
    await expectAlarmSound(page, 'playing');
  });
});
