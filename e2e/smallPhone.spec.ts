import type { Page } from '@playwright/test';

import { muteAlarmsToday, signIn } from './support/actions';
import type { Backend } from './support/Backend';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

/** A manager's Dashboard with a sensor in danger, denied notifications, a mute and no network. */
async function openDashboardWithThreeBanners(page: Page, backend: Backend): Promise<void> {
  const organisation = await backend.createOrganisation();
  await backend.postReadings(await backend.createSensor(organisation), [{ temperature: 10.4 }]);
  await page.addInitScript(() => localStorage.setItem('preview:notificationPermission', 'denied'));
  await signIn(page, await backend.createUser(organisation, { role: 'manager' }));
  await muteAlarmsToday(page);
  await expect(page.getByTestId('sensor-card')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toHaveCount(3);
}

test('a danger card stays in view below three banners on a small phone', async ({
  page,
  backend,
}) => {
  await openDashboardWithThreeBanners(page, backend);
  await expect(page.getByTestId('sensor-card')).toBeInViewport({ ratio: 0.9 });
});

test('Overview opens from the header when banners displace its row', async ({ page, backend }) => {
  await openDashboardWithThreeBanners(page, backend);
  await page.getByRole('button', { name: 'Overview', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});
