import { signIn } from './support/actions';
import { expect, test } from './support/test';

test('Acceptance check 10: an owner drills from a customer to a site to a room, and gets a Dashboard filtered to it', async ({
  page,
  backend,
}) => {
  const organisation = await backend.createOrganisation();
  // An owner sees the customers of every test, and the search field needs at least two.
  await backend.createOrganisation();
  const freezer = await backend.createRoom(organisation.site, { name: 'Plasma freezer' });
  await backend.createSensor(organisation, { name: 'Door side' });
  await backend.createSensor(organisation, { name: 'Upper rack', roomId: freezer.id });
  await signIn(page, await backend.createUser(organisation, { role: 'owner' }));

  await page.getByRole('button', { name: /^Overview/ }).click();
  await page.getByRole('searchbox', { name: 'Search customers' }).fill(organisation.customer.name);
  await page.getByRole('button', { name: organisation.customer.name }).click();
  await page.getByRole('button', { name: /^Central Warehouse/ }).click();
  await page.getByRole('button', { name: /^Plasma freezer/ }).click();

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Upper rack/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Door side/ })).toHaveCount(0);
});
