import type { APIRequestContext } from '@playwright/test';

import { createClaim } from './claims';
import { uploadSampleEstimate } from './documents';
import type {
  Claim,
  ClaimInput,
  Counter,
  RoofAnswers,
} from '../../src/shared/api/generated/client';

const ROOF_ANSWERS: RoofAnswers = {
  prior_covering: 'architectural',
  pitch_rise: 8,
  stories: 2,
  squares: '28.4',
  drip_edge_lf: '246',
  valley_lf: '62',
  permit_required: true,
};

/**
 * Returns a claim with five findings worth $4,391.20: steep charge $2,186.80, high roof $937.20,
 * drip edge $861.00, permit $250.00 (payable on completion) and valley $156.20.
 */
export async function createAnalyzedClaim(
  api: APIRequestContext,
  input?: ClaimInput,
): Promise<Claim> {
  const { id } = await createClaim(api, input);
  await uploadSampleEstimate(api, id);
  await api.patch(`claims/${id}/roof-profile`, { data: ROOF_ANSWERS });
  return (await api.get(`claims/${id}`)).json();
}

/** Opens the claim of `createAnalyzedClaim`, and leaves the credit balance as it was. */
export async function createOpenedClaim(
  api: APIRequestContext,
  input?: ClaimInput,
): Promise<Claim> {
  const { id } = await createAnalyzedClaim(api, input);
  await grantCredits(api, 1);
  return (await api.post(`claims/${id}/open`)).json();
}

export async function grantCredits(api: APIRequestContext, creditCount: number) {
  await api.post('dev/credits', { data: { credit_count: creditCount } });
}

export async function getCounter(api: APIRequestContext, claimId: string): Promise<Counter> {
  return (await api.get(`claims/${claimId}/counter`)).json();
}
