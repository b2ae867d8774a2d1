import type { Page } from '@playwright/test';

import { showClaimTab, STREET } from './support/claims';
import { createAnalyzedClaim } from './support/counter';
import { expect, test } from './support/fixtures';
import type { FakeOutcome } from '../test/fakes/FakeStore';

const BUY_LABEL = 'Buy 5 credits for $119.99';

async function showCredits(page: Page, nextOutcome: FakeOutcome) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Dev', exact: true }).click();
  await page.getByRole('radio', { name: nextOutcome }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Credits' }).click();
}

function locateBalance(page: Page, amount: string) {
  return page
    .getByText('Balance', { exact: true })
    .locator('..')
    .getByText(amount, { exact: true });
}

test('purchase: a pack of 5 makes the balance 5 and is listed as succeeded', async ({ page }) => {
  await showCredits(page, 'succeeded');

  await page.getByRole('button', { name: BUY_LABEL }).click();

  await expect(locateBalance(page, '5 credits')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(/^5 credits.*\$119\.99.*Succeeded$/);
});

test('a failed purchase shows the message of the store and adds nothing', async ({ page }) => {
  await showCredits(page, 'failed');

  await page.getByRole('button', { name: BUY_LABEL }).click();

  await expect(page.getByRole('alert')).toContainText('Your payment method was declined.');
  await expect(locateBalance(page, '0 credits')).toBeVisible();
});

test('a pending purchase adds its credits when the store confirms it', async ({ page }) => {
  await showCredits(page, 'pending');

  await page.getByRole('button', { name: BUY_LABEL }).click();

  await expect(page.getByText('Confirming your payment')).toBeVisible();
  await expect(locateBalance(page, '5 credits')).toBeVisible();
});

test('buying from Findings returns to the claim', async ({ page, api }) => {
  await createAnalyzedClaim(api);
  await showClaimTab(page, 'Findings');
  const openButton = page.getByRole('button', { name: 'Open claim (1 credit)' });
  await openButton.click();

  await page.getByRole('button', { name: BUY_LABEL }).click();

  await expect(page.getByRole('button', { name: BUY_LABEL })).toBeHidden();
  await expect(page.getByRole('heading', { name: STREET })).toBeVisible();
  await expect(openButton).toBeEnabled();
});
