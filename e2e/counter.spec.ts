import type { APIRequestContext, Page } from '@playwright/test';

import { createClaim, showClaimTab } from './support/claims';
import { createAnalyzedClaim, createOpenedClaim, grantCredits } from './support/counter';
import { uploadSampleEstimate } from './support/documents';
import { expect, test } from './support/fixtures';
import type { User } from '../src/shared/api/generated/client';

const SAVE_LABEL = 'Save and find what’s missing';
const OPEN_LABEL = 'Open claim (1 credit)';

async function getCreditBalance(api: APIRequestContext): Promise<number> {
  const user: User = await (await api.get('account')).json();
  return user.credit_balance;
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('free analysis: an 8/12 roof without drip edge shows both findings and spends nothing', async ({
  page,
  api,
}) => {
  await grantCredits(api, 5);
  await uploadSampleEstimate(api, (await createClaim(api)).id);
  await showClaimTab(page, 'Roof');
  await expect(page.getByLabel('Squares')).toHaveValue('28.40');

  for (const expectedPitch of ['6/12', '7/12', '8/12']) {
    await clickButton(page, 'Increase Pitch');
    await page.getByText(expectedPitch, { exact: true }).waitFor();
  }
  await clickButton(page, 'Increase Stories');
  await clickButton(page, SAVE_LABEL);

  // The claims list and the Roof tab stay mounted behind the findings.
  const body = page.locator('body');
  await expect(body).toMatchAriaSnapshot(`- text: /Estimated recoverable \\$3,047.80/`);
  await expect(body).toMatchAriaSnapshot(`- text: /Steep charge 1 item Drip edge 1 item/`);
  expect(await getCreditBalance(api)).toBe(5);
});

test('no credits: Open claim leads to the Credits screen', async ({ page, api }) => {
  await createAnalyzedClaim(api);
  await showClaimTab(page, 'Findings');

  await clickButton(page, OPEN_LABEL);

  await expect(page.getByRole('heading', { name: 'Credits', exact: true })).toBeVisible();
});

test('open claim: opening again after a lost response and a reload spends one credit', async ({
  page,
  api,
}) => {
  await grantCredits(api, 5);
  const claim = await createAnalyzedClaim(api);
  // Keeps the Open button on screen after the reload, as a phone with an outdated claim shows it.
  await page.route(`**/api/claims/${claim.id}`, route => route.fulfill({ json: claim }));
  await showClaimTab(page, 'Findings');
  await clickButton(page, OPEN_LABEL);
  await expect.poll(() => getCreditBalance(api)).toBe(4);
  await showClaimTab(page, 'Findings');
  await page.getByText('You have 4 credits.').waitFor();
  await page.unrouteAll();

  await clickButton(page, OPEN_LABEL);

  await expect(page.getByText('RFG DRIP · 246 LF × $3.50')).toBeVisible();
  expect(await getCreditBalance(api)).toBe(4);
});

test('roof answers saved offline survive a reload and then sync', async ({ page, api }) => {
  await createAnalyzedClaim(api);
  await showClaimTab(page, 'Roof');
  await page.getByLabel('Valleys').fill('80');
  await page.route('**/api/**', route => route.abort());
  await clickButton(page, SAVE_LABEL);
  await page.getByRole('status').getByText('Roof answers saved on this phone.').waitFor();

  await showClaimTab(page, 'Roof');
  await expect(page.getByLabel('Valleys')).toHaveValue('80');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.context().setOffline(false);

  await page.getByRole('tab', { name: 'Findings' }).click();
  await expect(page.getByText('$4,519.00').last()).toBeVisible({ timeout: 40_000 });
});

test('an edited price and an exclusion survive a re-analysis', async ({ page, api }) => {
  await createOpenedClaim(api);
  await showClaimTab(page, 'Counter');
  await page.getByRole('switch', { name: 'Include Building permit' }).click();
  await clickButton(page, 'Edit Drip edge');
  await page.getByLabel('Unit price').fill('4');
  await clickButton(page, 'Save');
  await page.getByRole('tab', { name: 'Roof' }).click();

  await page.getByRole('textbox', { name: 'Drip edge' }).fill('300');
  await clickButton(page, SAVE_LABEL);
  await clickButton(page, 'Review the counter');

  await expect(page.getByText('RFG DRIP · 300 LF × $4.00')).toBeVisible();
  await expect(page.getByText('4 of 5 lines included')).toBeVisible();
});
