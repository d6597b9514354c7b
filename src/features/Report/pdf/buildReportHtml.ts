import { PAGE_SIZE } from '~/common/constants/print';
import type { FontReader } from '~/common/services/FontReader';
import { getDirection } from '~/common/translations/languages';

import { collectInSlices, mapInSlices } from '../mapInSlices';
import type { ReportContext } from '../Report';
import { getTranslator } from '../reportFormat';
import type { SensorSummary } from '../summarizeSensor';
import type { Block } from './blocks';
import { createHtml } from './html';
import { createPageHeader, getBodyHeight, renderPage, type Page } from './pageFrame';
import { paginateBlocks } from './paginate';
import { generateReadingsTable } from './readingsTable';
import { generateOverview, generateSensorSection } from './sections';
import { createStylesheet } from './stylesheet';

/** Lays out a section, which starts on a new page. */
async function layOutSection(
  context: ReportContext,
  summary: SensorSummary | null,
  generateBlocks: (bodyHeight: number) => Iterable<Block>
): Promise<Page[]> {
  const header = createPageHeader(context, summary);
  const bodyHeight = getBodyHeight(context, header);
  const blocks = await collectInSlices(generateBlocks(bodyHeight));
  return paginateBlocks(blocks, bodyHeight).map(pageBlocks => ({ header, blocks: pageBlocks }));
}

async function layOutOverview(
  context: ReportContext,
  sensors: SensorSummary[],
  sensorSections: Page[][]
): Promise<Page[]> {
  const layOut = (overviewPageCount: number): Promise<Page[]> => {
    const pageNumbers = sensorSections.map(
      (_, index) => overviewPageCount + sensorSections.slice(0, index).flat().length + 1
    );
    return layOutSection(context, null, () => generateOverview(context, sensors, pageNumbers));
  };
  // The page numbers in the overview depend on its own page count.
  return layOut((await layOut(1)).length);
}

/** The overview, each sensor's summary and alert log, and last the long readings tables. */
async function layOutPages(context: ReportContext, sensors: SensorSummary[]): Promise<Page[]> {
  const hasOverview = sensors.length > 1;
  const sensorSections: Page[][] = [];
  const readingSections: Page[][] = [];
  for (const summary of sensors) {
    sensorSections.push(
      await layOutSection(context, summary, () =>
        generateSensorSection(context, summary, hasOverview)
      )
    );
    if (context.isDailyOnly || summary.temperature.count === 0) continue;
    readingSections.push(
      await layOutSection(context, summary, bodyHeight =>
        generateReadingsTable(context.language, summary, bodyHeight)
      )
    );
  }
  const overview = hasOverview ? await layOutOverview(context, sensors, sensorSections) : [];
  return [overview, ...sensorSections, ...readingSections].flat();
}

/** A self-contained document of A4 pages, for `Printer.printToFile`. */
export async function buildReportHtml(
  context: ReportContext,
  sensors: SensorSummary[],
  fontReader: FontReader
): Promise<string> {
  const { language } = context;
  const stylesheet = await createStylesheet(fontReader);
  const pages = await layOutPages(context, sensors);
  const body = await mapInSlices(pages.entries(), ([index, page]) =>
    renderPage(context, page, index + 1, pages.length)
  );
  const head = createHtml`<meta charset="utf-8"><meta name="viewport" content="width=${PAGE_SIZE.width}"><title>${getTranslator(language)('title')}</title>${stylesheet}`;
  return createHtml`<!DOCTYPE html><html lang="${language}" dir="${getDirection(language)}"><head>${head}</head><body>${body}</body></html>`
    .markup;
}
