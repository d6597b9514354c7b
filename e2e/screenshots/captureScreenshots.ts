import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { findLatinWords, findLayoutDefects } from './findDefects';
import type { Scenario } from './Scenario';
import {
  REGULAR_SIZE,
  SELECTED_LANGUAGES,
  SELECTED_SCENARIOS,
  SELECTED_SIZES,
  type ScreenSize,
} from './selection';
import { applyTextScale } from './textScale';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const MANAGER_LOGINS = { en: 'manager', ar: 'arabic.manager' };

async function resizeApp(app: AppDriver, { width, height, textScale }: ScreenSize): Promise<void> {
  await app.page.evaluate(
    value => localStorage.setItem('preview:fontScale', value),
    `${textScale}`
  );
  await app.page.setViewportSize({ width, height });
  await app.waitUntilIdle();
  if (textScale === 1) return;
  // The larger text can make a list render other rows, which need scaling too.
  while ((await applyTextScale(app.page, textScale)) > 0) await app.waitUntilIdle();
}

/** Returns the defects that it finds. */
async function captureScenario(app: AppDriver, scenario: Scenario): Promise<string[]> {
  const { page, language } = app;
  const { account = MANAGER_LOGINS[language] } = scenario;
  await page.evaluate(() => localStorage.removeItem('preview:fontScale'));
  await page.setViewportSize(REGULAR_SIZE);
  app.reset();
  scenario.prepare?.(app);
  await app.launch(account && `${account}@example.com`);
  await scenario.run?.(app);

  const defects: string[] = [];
  for (const size of SELECTED_SIZES) {
    await resizeApp(app, size);
    if (scenario.scrollTo) await app.scrollTo(scenario.scrollTo);
    const fileName = `${scenario.name}.${language}.${size.name}.png`;
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
    defects.push(...(await findLayoutDefects(page)).map(defect => `${size.name}: ${defect}`));
  }
  // The other logins have English names in their data.
  if (language === 'ar' && !scenario.account) {
    defects.push(...(await findLatinWords(page)).map(word => `Latin word: ${word}`));
  }
  return defects;
}

/** Returns the names of the scenarios that failed or have defects. */
async function captureLanguage(app: AppDriver): Promise<string[]> {
  const failedNames: string[] = [];
  await app.loadPreview();
  for (const scenario of SELECTED_SCENARIOS) {
    const name = `${scenario.name}.${app.language}`;
    const defects = await captureScenario(app, scenario).catch(error => [String(error)]);
    console.log([name, ...defects].join('\n  '));
    if (defects.length > 0) failedNames.push(name);
  }
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  return failedNames;
}

// One test with one page a language: Playwright would restart the browser after each failed test.
test('every screen is captured and has no measurable defect', async ({ browser }) => {
  const failedNames = await Promise.all(
    SELECTED_LANGUAGES.map(async language =>
      captureLanguage(new AppDriver(await browser.newPage(), language))
    )
  );
  expect(failedNames.flat()).toEqual([]);
});
