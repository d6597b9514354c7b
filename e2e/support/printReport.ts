import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import type { FontReader } from '~/common/services/FontReader';
import { buildReportHtml } from '~/features/Report/pdf/buildReportHtml';
import type { ReportContext } from '~/features/Report/Report';
import type { SensorSummary } from '~/features/Report/summarizeSensor';

const FONT_DIRECTORY = path.join(__dirname, '../../node_modules/@expo-google-fonts');

export const nodeFontReader: FontReader = {
  readBase64(fontName) {
    const [family, weight = ''] = fontName.split('_');
    const packageName = family === 'Roboto' ? 'roboto' : 'noto-sans-arabic';
    return readFile(path.join(FONT_DIRECTORY, packageName, weight, `${fontName}.ttf`), 'base64');
  },
};

export interface PrintedReport {
  pdf: Buffer;
  /** The text of each page of the PDF, with single spaces. */
  pageTexts: string[];
  /** How many pages the app laid out. The PDF has more if one of them overflowed. */
  laidOutPageCount: number;
}

/** Prints with the paper size and margins that the app gives expo-print. */
export async function printHtml(page: Page, html: string): Promise<PrintedReport> {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const pdf = await page.pdf({ width: `${595 / 72}in`, height: `${842 / 72}in` });
  const { text } = await extractText(new Uint8Array(pdf));
  return {
    pdf,
    pageTexts: text.map(pageText => pageText.replace(/\s+/g, ' ')),
    laidOutPageCount: await page.locator('.page').count(),
  };
}

export async function printReport(
  page: Page,
  context: ReportContext,
  sensors: SensorSummary[]
): Promise<PrintedReport> {
  return printHtml(page, await buildReportHtml(context, sensors, nodeFontReader));
}

/** The text of each page that is too tall, and of each cell that is too narrow for its content. */
export function findOverflows(page: Page, pageHeight: number): Promise<string[]> {
  return page.evaluate(maxHeight => {
    const pages = Array.from(document.querySelectorAll<HTMLElement>('.page'));
    const cells = Array.from(document.querySelectorAll<HTMLElement>('.page, .row, p, td, th'));
    return [
      ...pages.filter(element => element.offsetHeight > maxHeight),
      ...cells.filter(element => element.scrollWidth > element.clientWidth + 1),
    ].map(element => element.textContent.slice(0, 80));
  }, pageHeight);
}
