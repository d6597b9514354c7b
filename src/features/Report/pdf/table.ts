import type { Language } from '~/common/translations/languages';

import { getTranslator } from '../reportFormat';
import {
  createHeading,
  createParagraph,
  createRow,
  stackBlocks,
  type Block,
  type Cell,
  type Column,
} from './blocks';

interface Table {
  title: string;
  caption?: string;
  columns: Column[];
  labels: string[];
}

export function createNumberColumns(weights: number[]): Column[] {
  return weights.map(weight => ({ weight, align: 'right' }));
}

/** The heading and the column labels: for the table's start, and for each further page. */
export function createTableHeaders(
  language: Language,
  { title, caption, columns, labels }: Table
): { firstHeader: Block; continuedHeader: Block } {
  const labelCells = labels.map(label => createParagraph('caption', label));
  const labelRow = createRow('header', columns, labelCells);
  const continuedTitle = getTranslator(language)('continued', { title });
  return {
    firstHeader: { ...stackBlocks([createHeading(title, caption), labelRow]), keepWithNext: true },
    continuedHeader: stackBlocks([createHeading(continuedTitle), labelRow]),
  };
}

export function* generateTable<Item>(
  language: Language,
  table: Table,
  items: Item[],
  createCells: (item: Item, index: number) => Cell[]
): Generator<Block> {
  const { firstHeader, continuedHeader } = createTableHeaders(language, table);
  yield firstHeader;
  for (const [index, item] of items.entries()) {
    const row = createRow('ruled', table.columns, createCells(item, index));
    yield { ...row, tableHeader: continuedHeader };
  }
}
