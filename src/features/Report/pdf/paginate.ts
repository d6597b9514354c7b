import type { Block } from './blocks';

/** Returns the runs of blocks that must stay on one page. */
function groupBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group && (block.keepWithPrevious || group.at(-1)?.keepWithNext)) group.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** Distributes `blocks` over pages whose bodies are `bodyHeight` high. No page is empty. */
export function paginateBlocks(blocks: Block[], bodyHeight: number): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  let usedHeight = Infinity;

  for (const group of groupBlocks(blocks)) {
    const groupHeight = group.reduce((sum, { height }) => sum + height, 0);
    if (usedHeight + groupHeight > bodyHeight) {
      const tableHeader = group[0]?.tableHeader;
      page = tableHeader ? [tableHeader] : [];
      usedHeight = tableHeader?.height ?? 0;
      pages.push(page);
    }
    page.push(...group);
    usedHeight += groupHeight;
  }
  return pages;
}
