import type { Page } from '@playwright/test';

import { openTab, signIn } from './support/actions';
import { expect, test } from './support/test';

const NOTE = 'Door fixed';
const NOTE_URL = '**/alerts/*/actions';

function openAlert(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Door side, Critical/ }).click();
}

async function saveNote(page: Page, note: string): Promise<void> {
  await page.getByRole('textbox', { name: 'What did you do?' }).fill(note);
  await page.getByRole('button', { name: 'Save note' }).click();
}

/** The notes that the server returns for the alert after a restart of the app. */
async function fetchStoredNotes(page: Page): Promise<string[]> {
  await page.reload();
  await openTab(page, 'Alerts');
  const response = page.waitForResponse(/\/alerts\/[\w-]+$/);
  await openAlert(page);
  const { actions } = await (await response).json();
  return actions.map((action: { note: string }) => action.note);
}

test.beforeEach(async ({ page, backend }) => {
  const organisation = await backend.createOrganisation();
  await backend.postReadings(await backend.createSensor(organisation), [{ temperature: 9.2 }]);
  await signIn(page, await backend.createUser(organisation));
  await openTab(page, 'Alerts');
  await openAlert(page);
});

test('Acceptance check 7: a 2-character note is refused, and a 10-character note shows in the history', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Add action note' }).click();

  await saveNote(page, 'ok');
  await expect(page.getByText('Write at least 3 characters.')).toBeVisible();

  await saveNote(page, NOTE);
  await expect(page.getByText(/^You · \d\d:\d\d$/)).toBeVisible();
  expect(await fetchStoredNotes(page)).toEqual([NOTE]);
});

test('Acceptance check 12: a note written offline syncs once on reconnecting', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add action note' }).click();
  await saveNote(page, NOTE);
  await expect(page.getByText(/^You · .+ · Waiting to send$/)).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText(/^You · \d\d:\d\d$/)).toBeVisible();
  expect(await fetchStoredNotes(page)).toEqual([NOTE]);
});

test('Acceptance check 12: a note whose reply was lost is not duplicated', async ({ page }) => {
  await page.route(
    NOTE_URL,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  const repeatedResponse = page.waitForResponse(NOTE_URL);

  await page.getByRole('button', { name: 'Add action note' }).click();
  await saveNote(page, NOTE);

  expect((await repeatedResponse).status()).toBe(409);
  await expect(page.getByText(/^You · \d\d:\d\d$/)).toBeVisible();
  expect(await fetchStoredNotes(page)).toEqual([NOTE]);
});

test('an acknowledged alert moves from the open list to the acknowledged one', async ({ page }) => {
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No open alerts')).toBeVisible();

  await page.getByRole('radio', { name: 'Acknowledged' }).click();

  await expect(page.getByRole('button', { name: /^Door side, Critical/ })).toBeVisible();
});
