import type { Block } from '~/features/Report/pdf/blocks';
import { createHtml } from '~/features/Report/pdf/html';
import { paginateBlocks } from '~/features/Report/pdf/paginate';

function createBlock(name: string, overrides: Partial<Block> = {}): Block {
  return { height: 10, html: createHtml`${name}`, ...overrides };
}

function listPages(blocks: Block[]): string[] {
  return paginateBlocks(blocks, 30).map(page => page.map(({ html }) => html.markup).join(''));
}

const [a, b, c] = [createBlock('a'), createBlock('b'), createBlock('c')];

it('adds no blank page after a page that is exactly full', () => {
  expect(listPages([a, b, c])).toEqual(['abc']);
});

it('moves a heading to the page of the block that follows it', () => {
  expect(listPages([a, b, createBlock('H', { keepWithNext: true }), c])).toEqual(['ab', 'Hc']);
});

it('does not leave a keepWithPrevious block alone on a page', () => {
  expect(listPages([a, b, c, createBlock('S', { keepWithPrevious: true })])).toEqual(['ab', 'cS']);
});

it("repeats a table's header on each page", () => {
  const tableHeader = createBlock('H', { keepWithNext: true });
  const rows = [a, b, c].map(row => ({ ...row, tableHeader }));

  expect(listPages([tableHeader, ...rows])).toEqual(['Hab', 'Hc']);
});
