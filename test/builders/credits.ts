import type { CreditHistoryEntry, CreditPack, CreditPurchase } from '../../src/shared/api';
import { stubResponse } from '../mockApi';

export function buildPurchase(overrides: Partial<CreditPurchase> = {}): CreditPurchase {
  return {
    id: 'purchase-1',
    product_id: 'credits_5',
    status: 'succeeded',
    failure_message: null,
    pack_size: 5,
    credit_count: 5,
    amount_cents: 11999,
    currency: 'USD',
    created_at: '2027-01-05T15:00:00Z',
    ...overrides,
  };
}

/** Stubs the packs and the history. */
export function stubCredits(history: CreditHistoryEntry[] = []) {
  const packs = [1, 5, 20].map(size => ({ product_id: `credits_${size}`, pack_size: size }));
  stubResponse<CreditPack[]>('GET', '/credits/packs', packs);
  stubResponse('GET', '/credits/history', history);
}
