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

export async function muteAlarmsToday(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Mute settings' }).click();
  await page.getByRole('switch', { name: /Mute alarms/ }).click();
  await page.getByRole('radio', { name: /Today/ }).click();
  const request = page.waitForResponse(response => response.status() === 201);
  await page.getByRole('button', { name: 'Mute alarms' }).click();
  await request;
  await page.getByRole('button', { name: 'Back' }).click();
}
