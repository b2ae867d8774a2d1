import { expect, type APIRequestContext } from '@playwright/test';

import type { ClaimInput, CounterLineInput } from '../../../src/shared/api/generated/client';
import { listClaims } from '../../support/claims';
import { createOpenedClaim } from '../../support/counter';

export const LONG_STREET = '12847 North Lake Ray Hubbard Parkway Building 14';
export const LONG_CLAIM: ClaimInput = {
  address: `${LONG_STREET}, North Richland Hills, TX 76182`,
  carrier_name: 'Southwestern Prairie Farmers Mutual Casualty',
  claim_number: 'HO-2026-0048817-TX-01',
  client_name: 'Guadalupe Villaseñor-Whitlock',
  client_phone: '(555) 010-0142',
  client_email: 'guadalupe.villasenor@home.example',
};
export const LONG_COMPANY_NAME = 'Ridgeline Roofing & Storm Restoration of North Texas';
export const ADJUSTER_EMAIL = 'property.supplements@southwesternprairie.example';

export const SIX_FIGURE_LINE = {
  description: { en: 'Standing seam copper roofing', es: 'Techo de cobre con junta alzada' },
  justification: {
    en: 'The estimate omits the copper roof of the east wing.',
    es: 'El estimado omite el techo de cobre del ala este.',
  },
  quantity: '64.5',
  unit: 'SQ',
  unit_price: '2875.00',
  payable_on_completion: true,
} satisfies CounterLineInput;
/** `SIX_FIGURE_LINE` plus the findings of `createOpenedClaim`. */
export const SIX_FIGURE_TOTAL = '$189,828.70';

/** Returns the API path of an opened claim with long names, worth `SIX_FIGURE_TOTAL`. */
export async function createLargeClaim(api: APIRequestContext): Promise<string> {
  const { id } = await createOpenedClaim(api, LONG_CLAIM);
  await api.post(`claims/${id}/counter/lines`, { data: SIX_FIGURE_LINE });
  return `claims/${id}`;
}

/** Sends the claim of `createLargeClaim`, and returns its API path. */
export async function createLargeSentClaim(api: APIRequestContext): Promise<string> {
  await api.patch('account', { data: { company_name: LONG_COMPANY_NAME } });
  const claimPath = await createLargeClaim(api);
  await api.post(`${claimPath}/send`, {
    data: { recipient: ADJUSTER_EMAIL, idempotency_key: 'first' },
  });
  await expect.poll(() => listClaims(api)).toMatchObject([{ status: 'sent' }]);
  return claimPath;
}
