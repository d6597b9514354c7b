import { openTab, signIn } from './support/actions';
import { getRelativeDate } from './support/getRelativeDate';
import { expect, test } from './support/test';

test('Acceptance check 9: a subscription that ends in 20 days is "Expiring soon" and lists its IMEIs', async ({
  page,
  backend,
}) => {
  const organisation = await backend.createOrganisation({
    subscription: { endDate: getRelativeDate(20) },
  });
  const sensors = [
    await backend.createSensor(organisation, { name: 'Door side' }),
    await backend.createSensor(organisation, { name: 'Back shelf' }),
  ];
  await signIn(page, await backend.createUser(organisation));

  await openTab(page, 'Subscriptions');

  const card = page.getByRole('button', { name: /^Standard/ });
  await expect(card.getByText('Expiring soon')).toBeVisible();
  await card.click();
  for (const { imei } of sensors) await expect(page.getByText(imei)).toBeVisible();
});

test('subscriptions open from the cache when the server is unreachable', async ({
  page,
  backend,
}) => {
  await signIn(page, await backend.createUser(await backend.createOrganisation()));
  await openTab(page, 'Subscriptions');
  await expect(page.getByRole('button', { name: /^Standard/ })).toBeVisible();
  await page.route('**/subscriptions', route => route.abort());

  await page.reload();
  await openTab(page, 'Subscriptions');

  await expect(page.getByText(/^Last updated \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Standard/ })).toBeVisible();
});
