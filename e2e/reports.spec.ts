import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createReadings } from '~dev/api/fixtures/history';
import { DAY_MS } from '~/common/constants/time';

import { createSignedInClient } from './replay/replayLog';
import { openTab, signIn } from './support/actions';
import type { Backend } from './support/Backend';
import { printHtml } from './support/printReport';
import { expect, test } from './support/test';

const NOTE = 'Closed the door and checked the stock.';

/** Signs in to a sensor with 2 days of readings and one excursion to 11.2 °C that has a note. */
async function signInWithReadings(page: Page, backend: Backend): Promise<void> {
  const organisation = await backend.createOrganisation();
  const sensor = await backend.createSensor(organisation);
  const user = await backend.createUser(organisation);
  const period = { from: Date.now() - 2 * DAY_MS, to: Date.now() };
  const readings = createReadings(period, index => (index >= 400 && index < 406 ? 11.2 : 5));
  await backend.postReadings(
    sensor,
    readings.map(({ time, temperature }) => ({ at: new Date(time), temperature }))
  );

  const api = await createSignedInClient(String(test.info().project.use.baseURL), user.email);
  const { items } = await api.get('/alerts', { query: { severity: 'critical' } });
  await api.post('/alerts/{id}/actions', {
    path: { id: String(items[0]?.id) },
    body: { id: crypto.randomUUID(), note: NOTE },
  });
  await signIn(page, user);
}

async function generateReport(page: Page): Promise<void> {
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: /^Sensors:/ }).click();
  await page.getByRole('checkbox', { name: 'Door side' }).click();
  await page.getByRole('button', { name: /^Done/ }).click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();
}

/** The preview's share sheet is a download. In place of a PDF it delivers the HTML to print. */
async function shareFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('Acceptance check 8: sharing a report of the last 7 days gives a PDF with the chart, table and alert log', async ({
  page,
  context,
  backend,
}) => {
  await signInWithReadings(page, backend);
  await generateReport(page);

  const html = await shareFile(page, 'Share');

  const printPage = await context.newPage();
  const text = (await printHtml(printPage, html)).pageTexts.join(' ');
  await expect(printPage.getByRole('img', { name: 'Temperature' })).toBeVisible();
  expect(text.match(/\d\d:\d\d (5\.0|↑ 11\.2)(?! °C)/g)).toHaveLength(2 * 288);
  expect(text).toMatch(new RegExp(`Alert log .*Too warm Critical .*${NOTE}`));
});

test('the CSV of a report holds its readings', async ({ page, backend }) => {
  await signInWithReadings(page, backend);
  await generateReport(page);

  const csv = await shareFile(page, 'Share as CSV');

  expect(csv.match(/"UTC\+00:00",11\.2,,"Out of range"/g)).toHaveLength(6);
});

test('a past report opens after a restart', async ({ page, backend }) => {
  await signInWithReadings(page, backend);
  await generateReport(page);
  await expect(page.getByRole('button', { name: 'Print' })).toBeVisible();

  await page.reload();
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: /^Door side/ }).click();

  await expect(
    page.frameLocator('iframe').getByText('Out of range', { exact: true })
  ).toBeVisible();
});

test('offline, a report from Sensor Detail has the cached excursion and its note', async ({
  page,
  context,
  backend,
}) => {
  await signInWithReadings(page, backend);
  await page.getByRole('button', { name: /^Door side/ }).click();
  await expect(page.getByText('11.2 °C', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Create report' }).click();
  // Only the API is cut off, because the preview loads its fonts over the network.
  await context.route(/\/(sensors|alerts)\b/, route => route.abort());
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await expect(page.getByText('You are offline')).toBeVisible();

  await page.getByRole('button', { name: 'Generate' }).click();

  const html = await shareFile(page, 'Share');
  expect(html).toContain('Made offline from data saved on this phone.');
  expect(html).toContain('The temperature was above its limit for 30 min.');
  expect(html).toContain(NOTE);
});
