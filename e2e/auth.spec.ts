import { openTab, signIn, submitSignIn } from './support/actions';
import { expect, test } from './support/test';

test('Acceptance check 1: signing in with no network shows "No connection" and stays on Sign-in', async ({
  page,
  context,
  backend,
}) => {
  const user = await backend.createUser(await backend.createOrganisation());
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await context.setOffline(true);

  await submitSignIn(page, user.email);

  await expect(page.getByRole('alert')).toHaveText('No connection');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  await expect(page.getByRole('tablist')).toHaveCount(0);
});

test('a wrong password shows an inline error', async ({ page, backend }) => {
  const user = await backend.createUser(await backend.createOrganisation());
  await page.goto('/');

  await submitSignIn(page, user.email, 'wrong password');

  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
});

test('a disabled account shows an inline error', async ({ page, backend }) => {
  const organisation = await backend.createOrganisation();
  const user = await backend.createUser(organisation, { disabledAt: new Date() });
  await page.goto('/');

  await submitSignIn(page, user.email);

  await expect(page.getByRole('alert')).toContainText('This account is disabled');
});

test('the session survives a restart', async ({ page, backend }) => {
  const user = await backend.createUser(await backend.createOrganisation());
  await signIn(page, user);

  await page.reload();

  await openTab(page, 'Settings');
  await expect(page.getByText(user.email)).toBeVisible();
});

test('a refused access token is refreshed silently', async ({ page, backend }) => {
  await signIn(page, await backend.createUser(await backend.createOrganisation()));
  await page.route(
    '**/subscriptions',
    route => route.continue({ headers: { authorization: 'Bearer expired' } }),
    { times: 1 }
  );
  const refreshResponse = page.waitForResponse('**/auth/refresh');

  await openTab(page, 'Subscriptions');

  expect((await refreshResponse).status()).toBe(200);
  await expect(page.getByRole('button', { name: /^Standard, Active/ })).toBeVisible();
});

test('a sign-out made offline reaches the server on reconnect', async ({
  page,
  context,
  backend,
}) => {
  const user = await backend.createUser(await backend.createOrganisation());
  const registration = page.waitForResponse('**/devices');
  await signIn(page, user);
  const { token } = (await registration).request().postDataJSON();
  await openTab(page, 'Settings');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('This phone may still get alarms')).toBeVisible();
  const signOut = page.waitForResponse('**/auth/logout');

  await context.setOffline(false);

  expect((await signOut).request().postDataJSON()).toMatchObject({ deviceToken: token });
  await expect(page.getByText('This phone may still get alarms')).toBeHidden();
});

test('the link in the reset e-mail sets a password that signs in', async ({ page, backend }) => {
  const user = await backend.createUser(await backend.createOrganisation());
  const newPassword = 'a new and longer password';
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByRole('button', { name: 'Forgot password' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await expect.poll(() => backend.getMails(user.email)).toHaveLength(1);
  const [mail] = await backend.getMails(user.email);

  await page.goto(String(mail?.text.match(/http:\S+/)));
  await page.getByLabel('New password').fill(newPassword);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();

  await page.goto('/');
  await submitSignIn(page, user.email, newPassword);
  await expect(page.getByRole('tablist')).toBeVisible();
});
