import { useState } from 'react';

import { createSearchMatcher, normalizeSearchText } from '~/common/format/text';

interface Search<Item> {
  query: string;
  setQuery: (query: string) => void;
  matches: readonly Item[];
}

/** Filters `items` by a query that is matched against the texts that `getTexts` returns. */
export function useSearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[]
): Search<Item> {
  const [query, setQuery] = useState('');
  const isMatch = createSearchMatcher(query);
  const matches = query
    ? items.filter(item => isMatch(normalizeSearchText(getTexts(item).join(' '))))
    : items;
  return { query, setQuery, matches };
}
