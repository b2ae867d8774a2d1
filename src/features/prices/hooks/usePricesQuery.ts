import { useQuery } from '@tanstack/react-query';

import { listPrices } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';

export function usePricesQuery() {
  return useQuery({ queryKey: queryKeys.prices, queryFn: () => listPrices() });
}

/** Returns undefined until the prices have loaded. */
export function useSavedPriceCount(): number | undefined {
  return usePricesQuery().data?.prices.filter(price => price.saved_price !== null).length;
}
