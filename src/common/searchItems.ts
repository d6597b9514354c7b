import { createSearchMatcher, normalizeSearchText } from './format/text';

// Normalizing thousands of texts on each keystroke would delay typing.
const searchTexts = new WeakMap<object, string>();

/**
 * Returns the items whose texts contain every word of `query`. `getTexts` runs once for each item
 * object, so an item whose texts change must be a new object.
 */
export function searchItems<Item extends object>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => string[]
): readonly Item[] {
  if (query === '') return items;

  function getSearchText(item: Item): string {
    const cachedText = searchTexts.get(item);
    if (cachedText !== undefined) return cachedText;
    const searchText = normalizeSearchText(getTexts(item).join(' '));
    searchTexts.set(item, searchText);
    return searchText;
  }

  const matchesQuery = createSearchMatcher(query);
  return items.filter(item => matchesQuery(getSearchText(item)));
}
