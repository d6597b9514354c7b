import { PAGE_MARGIN, PAGE_SIZE } from '~/common/constants/print';
import { formatDateTime } from '~/common/format/dates';
import { isolateText, joinWithDots } from '~/common/format/text';
import { i18n } from '~/common/translations/i18n';

import type { ReportContext } from '../Report';
import { formatCacheCoverage, formatPeriod, getTranslator } from '../reportFormat';
import type { SensorSummary } from '../summarizeSensor';
import {
  addSpaceAbove,
  createParagraph,
  createRow,
  createText,
  stackBlocks,
  type Block,
} from './blocks';
import { createHtml, type Html } from './html';

export interface Page {
  header: Block;
  blocks: Block[];
}

/** Left free on each page, for an engine that sets text larger than estimated. */
const SPARE_HEIGHT = 16;

/** Identifies a page that was separated from the rest. `summary` is null on the overview. */
export function createPageHeader(context: ReportContext, summary: SensorSummary | null): Block {
  const { language, period, isFromCache } = context;
  const t = getTranslator(language);
  const subject = summary
    ? joinWithDots([summary.sensor.name, summary.room.name, summary.site.name].map(isolateText))
    : t('comparison.title');
  const runningHead = createRow(
    'runningHead',
    [{ weight: 3 }, { weight: 2, align: 'end' }],
    [
      createParagraph('caption', subject),
      createParagraph('caption', formatPeriod(language, period)),
    ]
  );
  if (!isFromCache) return runningHead;

  const coverage = summary
    ? formatCacheCoverage(language, summary.loadedPeriod)
    : t('offline.perSensor');
  const notice = createText(
    [createParagraph('strong', t('offline.title')), createParagraph('body', coverage)],
    'notice'
  );
  return stackBlocks([runningHead, addSpaceAbove(notice, 6)]);
}

function createPageFooter(context: ReportContext, pageNumber: number, pageCount: number): Block {
  const { language, authorName, generatedAt } = context;
  const t = getTranslator(language);
  const origin = joinWithDots([
    i18n.t('appName', { lng: language }),
    t('generatedBy', {
      name: isolateText(authorName),
      time: formatDateTime(language, generatedAt),
    }),
  ]);
  return createRow(
    'plain',
    [{ weight: 5 }, { weight: 1, align: 'end' }],
    [
      createParagraph('caption', origin),
      createParagraph('caption', t('pageNumber', { pageNumber, pageCount })),
    ]
  );
}

export function getBodyHeight(context: ReportContext, header: Block): number {
  const frameHeight = header.height + createPageFooter(context, 1, 1).height;
  return PAGE_SIZE.height - PAGE_MARGIN.top - PAGE_MARGIN.bottom - frameHeight - SPARE_HEIGHT;
}

export function renderPage(
  context: ReportContext,
  { header, blocks }: Page,
  pageNumber: number,
  pageCount: number
): Html {
  const footer = createPageFooter(context, pageNumber, pageCount);
  return createHtml`<section class="page"><header>${header.html}</header><main>${stackBlocks(blocks).html}</main><footer>${footer.html}</footer></section>`;
}
