import { expect, type Page } from '@playwright/test';

import { PASSWORD } from './Backend';

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app and signs in, which ends on the Dashboard. */
export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  await page.goto('/');
  await submitSignIn(page, email);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
