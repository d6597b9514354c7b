import { writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { PAGE_SIZE } from '~/common/constants/print';
import { LANGUAGES } from '~/common/translations/languages';

import { getVisualOrder } from './support/getVisualOrder';
import { findOverflows, printReport } from './support/printReport';
import { createLongText, NOTES, REPORT_SAMPLES } from './support/reportSamples';

// A year's report takes Chromium a while on a loaded machine.
test.setTimeout(300_000);

for (const language of LANGUAGES) {
  for (const [subject, createSample] of Object.entries(REPORT_SAMPLES)) {
    test(`a report of ${subject} in "${language}" prints the pages that were laid out`, async ({
      page,
    }, testInfo) => {
      const { pdf, pageTexts, laidOutPageCount } = await printReport(
        page,
        ...createSample(language)
      );
      await writeFile(testInfo.outputPath('report.pdf'), pdf);

      expect(await findOverflows(page, PAGE_SIZE.height)).toEqual([]);
      expect(pageTexts).toHaveLength(laidOutPageCount);
      await expect(page.locator('main').filter({ hasNotText: /\S/ })).toHaveCount(0);
    });
  }

  test(`long text in "${language}" still fits when an engine sets it 3% wider`, async ({
    page,
  }) => {
    await printReport(page, ...REPORT_SAMPLES['long names and notes'](language));

    await page.evaluate(() => {
      const paragraphs = Array.from(document.querySelectorAll('p'));
      const fontSizes = paragraphs.map(element => parseFloat(getComputedStyle(element).fontSize));
      paragraphs.forEach((element, index) => {
        element.style.fontSize = `${Number(fontSizes[index]) * 1.03}px`;
      });
    });

    expect(await findOverflows(page, PAGE_SIZE.height)).toEqual([]);
  });
}

test('each page says "Page n of m"', async ({ page }) => {
  const { pageTexts } = await printReport(page, ...REPORT_SAMPLES['7 days']('en'));

  expect(pageTexts.map(text => /Page \d+ of \d+/.exec(text)?.[0])).toEqual(
    Array.from({ length: 7 }, (_, index) => `Page ${index + 1} of 7`)
  );
});

test('the first page says that the temperature was out of range', async ({ page }) => {
  const { pageTexts } = await printReport(page, ...REPORT_SAMPLES['7 days']('en'));

  expect(pageTexts[0]).toContain(
    'Out of range The temperature was above its limit for 50 min. The highest reading was 10.4 °C.'
  );
});

test("the first page has the excursion's action note", async ({ page }) => {
  const { pageTexts } = await printReport(page, ...REPORT_SAMPLES['7 days']('en'));

  expect(pageTexts[0]).toContain(NOTES.en.slice(0, 40));
});

test('the PDF holds a row for every reading', async ({ page }) => {
  const [context, sensors] = REPORT_SAMPLES['7 days']('en');

  const { pageTexts } = await printReport(page, context, sensors);

  const rows = pageTexts
    .slice(2)
    .join(' ')
    .match(/\d\d:\d\d (↑ )?\d+\.\d 55/g);
  expect(rows).toHaveLength(7 * 288 - 24);
});

test('a period without readings prints one page that says "No data in period"', async ({
  page,
}) => {
  const { pageTexts } = await printReport(page, ...REPORT_SAMPLES['an empty period']('en'));

  expect(pageTexts).toEqual([expect.stringContaining('No data in period')]);
});

test('each page of an offline report says so, and what the cache covers', async ({ page }) => {
  const { pageTexts } = await printReport(page, ...REPORT_SAMPLES['cached data']('en'));

  expect(pageTexts.length).toBeGreaterThan(1);
  for (const text of pageTexts) {
    expect(text).toContain('Made offline from data saved on this phone.');
    expect(text).toContain('cover only 9 Jan 2027, 00:00 to 10 Jan 2027, 00:00.');
  }
});

test('the comparison gives the page on which each sensor starts', async ({ page }) => {
  const { pageTexts } = await printReport(page, ...REPORT_SAMPLES['several sensors']('en'));

  const row = page.locator('.ruled-row', { hasText: 'Upper rack' }).first();
  const pageNumber = Number(await row.locator('p').last().textContent());
  expect(pageTexts[pageNumber - 1]).toMatch(/Upper rack Customer/);
});

test('a note of 500 characters with markup is printed whole, as text', async ({ page }) => {
  const { pageTexts } = await printReport(page, ...REPORT_SAMPLES['long names and notes']('en'));

  expect(pageTexts.join(' ')).toContain(createLongText('en', 500).trim());
  await expect(page.locator('b')).toHaveCount(0);
});

test('a note of 250 lines continues over pages without losing a line', async ({ page }) => {
  const { pageTexts } = await printReport(page, ...REPORT_SAMPLES['long names and notes']('en'));

  expect(pageTexts.join(' ').match(/\bx\b/g)).toHaveLength(250);
});

test('the PDF embeds the fonts of both scripts', async ({ page }) => {
  const { pdf } = await printReport(page, ...REPORT_SAMPLES['1 day']('ar'));

  expect(pdf.toString('latin1')).toMatch(/FontName \/\w+\+Roboto-Regular/);
  expect(pdf.toString('latin1')).toMatch(/FontName \/\w+\+NotoSansArabic-Bold/);
});

for (const language of LANGUAGES) {
  test(`a PDF with arrows in "${language}" uses no system font`, async ({ page }) => {
    const { pdf } = await printReport(page, ...REPORT_SAMPLES['several sensors'](language));

    const fontNames = pdf.toString('latin1').match(/(?<=FontName \/\w+\+)\S+/g);
    expect(fontNames?.filter(name => !/^(Roboto|NotoSansArabic)-/.test(name))).toEqual([
      'ReportArrows',
    ]);
  });
}

test('in Arabic, −0.4 °C and limits of −25 to −15 °C keep their signs and order', async ({
  page,
}) => {
  await printReport(page, ...REPORT_SAMPLES['a freezer']('ar'));

  expect(await getVisualOrder(page.locator('p', { hasText: '−0.4' }).first())).toContain('−0.4°C');
  expect(await getVisualOrder(page.locator('p', { hasText: '−25' }).first())).toBe('−15°C−25');
});
