import {
  CONTENT_WIDTH,
  PRINT_TEXT_STYLES,
  type PrintTextStyleName,
} from '~/common/constants/print';

import { createHtml, type Html } from './html';
import { estimateLineCount } from './textMetrics';

/** The unit of page layout: it is never split across pages. */
export interface Block {
  /** An upper bound, in CSS pixels. */
  height: number;
  html: Html;
  /** A heading or a table header, which must not end a page. */
  keepWithNext?: boolean;
  /** The signature, which must not be alone on a page. */
  keepWithPrevious?: boolean;
  /** Repeated above this block when it starts a page. */
  tableHeader?: Block;
}

export interface Paragraph {
  text: string;
  style: PrintTextStyleName;
  /** A sample of a fill before the text, which makes the paragraph a legend entry. */
  swatch?: 'inRange' | 'above' | 'below' | 'noData';
}

export interface Column {
  /** A share of the row's width, relative to the other columns. */
  weight: number;
  /** Numbers align right in both languages, so that their decimal points line up. */
  align?: 'end' | 'right';
}

/** A plain string is one paragraph of body text. */
export type Cell = string | Paragraph | Paragraph[];

/** Padding of each cell and border around the row. The stylesheet is generated from these. */
export const ROW_VARIANTS = {
  plain: { paddingX: 0, paddingY: 1, borderWidth: 0 },
  heading: { paddingX: 0, paddingY: 3, borderWidth: 0 },
  facts: { paddingX: 0, paddingY: 3, borderWidth: 0 },
  runningHead: { paddingX: 0, paddingY: 3, borderWidth: 0.5 },
  header: { paddingX: 6, paddingY: 3, borderWidth: 0 },
  ruled: { paddingX: 6, paddingY: 2, borderWidth: 0.5 },
  continued: { paddingX: 6, paddingY: 1, borderWidth: 0 },
  signature: { paddingX: 0, paddingY: 1, borderWidth: 0 },
  notice: { paddingX: 10, paddingY: 4, borderWidth: 1 },
  verdict: { paddingX: 16, paddingY: 10, borderWidth: 1 },
  passingVerdict: { paddingX: 16, paddingY: 10, borderWidth: 1 },
  alarmingVerdict: { paddingX: 16, paddingY: 10, borderWidth: 3 },
} as const;

export type RowVariant = keyof typeof ROW_VARIANTS;

/** The space after each cell of a `facts` row, which has no padding to separate its cells. */
export const FACT_GAP = 14;

/** Includes the space between a swatch and its text. */
export const SWATCH_WIDTH = 14;

const SECTION_GAP = 14;

export function createParagraph(style: PrintTextStyleName, text: string): Paragraph {
  return { style, text };
}

function getParagraphs(cell: Cell): Paragraph[] {
  if (typeof cell === 'string') return [createParagraph('body', cell)];
  return Array.isArray(cell) ? cell : [cell];
}

function estimateCellHeight(paragraphs: Paragraph[], textWidth: number): number {
  return paragraphs.reduce((height, { text, style, swatch }) => {
    const { fontSize, lineHeight } = PRINT_TEXT_STYLES[style];
    const lineWidth = swatch ? textWidth - SWATCH_WIDTH : textWidth;
    return height + lineHeight * estimateLineCount(text, fontSize, lineWidth);
  }, 0);
}

function renderParagraph({ text, style, swatch }: Paragraph): Html {
  const sample = swatch !== undefined && createHtml`<i class="swatch ${swatch}-fill"></i>`;
  return createHtml`<p class="${style}">${sample}${text}</p>`;
}

export function createRow(variant: RowVariant, columns: Column[], cells: Cell[]): Block {
  const { paddingX, paddingY, borderWidth } = ROW_VARIANTS[variant];
  // Engines round a hairline up to a whole pixel.
  const borderSize = Math.ceil(2 * borderWidth);
  const inset = 2 * paddingX + (variant === 'facts' ? FACT_GAP : 0);
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);

  const renderedCells = columns.map(({ weight, align }, index) => {
    const width = Math.floor(((CONTENT_WIDTH - borderSize) * weight) / totalWeight);
    const paragraphs = getParagraphs(cells[index] ?? []);
    const content = paragraphs.map(renderParagraph);
    return {
      height: estimateCellHeight(paragraphs, width - inset),
      html: createHtml`<div${align !== undefined && createHtml` class="${align}"`} style="width:${width}px">${content}</div>`,
    };
  });

  return {
    height: Math.max(...renderedCells.map(({ height }) => height)) + 2 * paddingY + borderSize,
    html: createHtml`<div class="row ${variant}-row">${renderedCells.map(({ html }) => html)}</div>`,
  };
}

/** A row with one cell of the full width. */
export function createText(cell: Cell, variant: RowVariant = 'plain'): Block {
  return createRow(variant, [{ weight: 1 }], [cell]);
}

export function stackBlocks(blocks: Block[]): Block {
  return {
    height: blocks.reduce((sum, { height }) => sum + height, 0),
    html: createHtml`${blocks.map(({ html }) => html)}`,
  };
}

export function addSpaceAbove(block: Block, space = SECTION_GAP): Block {
  const spacer = { height: space, html: createHtml`<div style="height:${space}px"></div>` };
  return { ...block, ...stackBlocks([spacer, block]) };
}

export function createHeading(title: string, caption?: string): Block {
  const paragraphs = [createParagraph('heading', title)];
  if (caption) paragraphs.push(createParagraph('caption', caption));
  return { ...addSpaceAbove(createText(paragraphs, 'heading')), keepWithNext: true };
}
