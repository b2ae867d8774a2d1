import { useState } from 'react';

import { usePricesQuery } from './usePricesQuery';
import type { Price } from '../../../shared/api';
import { containsAllWords } from '../../../shared/format';

export function usePricesScreen() {
  const pricesQuery = usePricesQuery();
  const [searchText, setSearchText] = useState('');
  const [editedPrice, setEditedPrice] = useState<Price | null>(null);
  const matches = pricesQuery.data?.prices.filter(price => matchesSearch(price, searchText)) ?? [];

  return {
    pricesQuery,
    searchText,
    setSearchText,
    hasMatches: matches.length > 0,
    savedPrices: matches.filter(price => price.saved_price !== null),
    defaultPrices: matches.filter(price => price.saved_price === null),
    editedPrice,
    editPrice: setEditedPrice,
    closeEditor: () => setEditedPrice(null),
  };
}

/** Searches both languages, because Spanish-speaking crews use many English trade terms. */
function matchesSearch({ name }: Price, searchText: string): boolean {
  return containsAllWords(`${name.en} ${name.es}`, searchText);
}
