import { useState } from 'react';

import { usePricesQuery } from './usePricesQuery';
import type { Price } from '../../../shared/api';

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
  const names = normalizeText(`${name.en} ${name.es}`);
  return normalizeText(searchText)
    .split(' ')
    .every(word => names.includes(word));
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
