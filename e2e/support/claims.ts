import type { APIRequestContext, Page } from '@playwright/test';

import type { Claim, ClaimInput, ClaimList } from '../../src/shared/api/generated/client';

export const STREET = '4821 Pecan Hollow Dr';

export async function createClaim(api: APIRequestContext, input: ClaimInput = {}): Promise<Claim> {
  const response = await api.post('claims', {
    data: { address: `${STREET}, Plano, TX 75024`, ...input },
  });
  return response.json();
}

/** Returns every field of each claim, where the list has only a summary. */
export async function listClaims(api: APIRequestContext): Promise<Claim[]> {
  const list: ClaimList = await (await api.get('claims')).json();
  return Promise.all(list.claims.map(async ({ id }) => (await api.get(`claims/${id}`)).json()));
}

/** Loads the app and navigates from the list to a tab of the claim at `STREET`. */
export async function showClaimTab(page: Page, tabLabel: string) {
  await page.goto('/?devtools=off');
  await page.getByRole('button', { name: STREET }).click();
  await page.getByRole('tab', { name: tabLabel }).click();
}
