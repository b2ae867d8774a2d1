import { useQuery } from '@tanstack/react-query';

import { listCreditPacks } from '../../../shared/api';
import { queryKeys } from '../../../shared/query';
import { useServices, type Billing, type StoreProduct } from '../../../shared/services';

export interface PricedPack extends StoreProduct {
  creditCount: number;
}

export function usePacksQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: queryKeys.creditPacks, queryFn: () => listPricedPacks(billing) });
}

/** Joins the server's pack sizes with the store's prices. */
async function listPricedPacks(billing: Billing): Promise<PricedPack[]> {
  const packs = await listCreditPacks();
  const productIds = packs.map(pack => pack.product_id);
  const products = await billing.listProducts(productIds);
  if (products.length === 0) {
    throw new Error(`The store returned no products: productIds=${productIds}`);
  }
  return packs.flatMap(pack => {
    const product = products.find(({ id }) => id === pack.product_id);
    return product ? [{ ...product, creditCount: pack.pack_size }] : [];
  });
}
