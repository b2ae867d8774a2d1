import { expect, test } from '@playwright/test';

import { createUniqueEmail } from './support/fixtures';

test('new user: signing in by code shows the empty state and a balance of 0', async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('button', { name: 'Dev', exact: true }).click();
  const mailText = await page.getByText(new RegExp(`^To ${email}`)).innerText();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByLabel('6-digit code').fill(mailText.match(/is (\d{6})/)![1]);

  await expect(page.getByText('No claims yet')).toBeVisible();
  await expect(page.getByRole('button', { name: '0 credits' })).toBeVisible();
});

test('one tap signs in to the demo account, which has credits', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Use the demo account' }).click();

  await expect(page.getByRole('button', { name: '5 credits' })).toBeVisible();
});
