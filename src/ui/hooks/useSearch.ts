import { useState } from 'react';

import { searchItems } from '~/common/searchItems';

interface Search<Item> {
  query: string;
  setQuery: (query: string) => void;
  matches: readonly Item[];
}

/** Filters `items` by a query that is matched against the texts that `getTexts` returns. */
export function useSearch<Item extends object>(
  items: readonly Item[],
  getTexts: (item: Item) => string[]
): Search<Item> {
  const [query, setQuery] = useState('');
  return { query, setQuery, matches: searchItems(items, query, getTexts) };
}
