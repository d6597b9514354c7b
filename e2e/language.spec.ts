import type { Page } from '@playwright/test';

import { openTab, signIn } from './support/actions';
import { expect, test } from './support/test';

// The product name, units, file formats and the name of the other language stay in Latin script.
const UNTRANSLATED_TERMS = /Frostline|English|IMEI|PDF|CSV|°C|\S+@example\.com/g;

async function getLatinWords(page: Page): Promise<string[]> {
  const accessibilityTree = await page.locator('body').ariaSnapshot();
  const texts = accessibilityTree.replace(/^\s*- '?\w+|\[[^\]]*\]/gm, '');
  return texts.replace(UNTRANSLATED_TERMS, '').match(/[a-z]+/gi) ?? [];
}

function getTabPositions(page: Page): Promise<number[]> {
  return page.getByRole('tab').evaluateAll(tabs => tabs.map(tab => tab.getBoundingClientRect().x));
}

test('Acceptance check 11: switching to Arabic translates all text and mirrors the layout without a restart', async ({
  page,
  backend,
}) => {
  const organisation = await backend.createOrganisation({
    name: `صيدليات الدلتا ${Date.now()}`,
    subscription: { plan: 'الباقة الأساسية' },
  });
  const site = await backend.createSite(organisation, 'المستودع المركزي');
  const room = await backend.createRoom(site, { name: 'غرفة اللقاحات' });
  const sensor = await backend.createSensor(organisation, { name: 'جهة الباب', roomId: room.id });
  await backend.postReadings(sensor, [{ temperature: 5 }]);
  await signIn(page, await backend.createUser(organisation, { displayName: 'مدير الجودة' }));
  await openTab(page, 'Settings');
  const englishPositions = await getTabPositions(page);
  let loadCount = 0;
  page.on('load', () => loadCount++);

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  const arabicPositions = await getTabPositions(page);
  expect(englishPositions).toEqual(englishPositions.toSorted((a, b) => a - b));
  expect(arabicPositions).toEqual(arabicPositions.toSorted((a, b) => b - a));
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect(await getLatinWords(page)).toEqual([]);
  }
  expect(loadCount).toBe(0);
});

test('the chosen language survives a restart', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'العربية' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'تسجيل الدخول' })).toBeVisible();
});
