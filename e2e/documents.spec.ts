import { createClaim, showClaimTab } from './support/claims';
import { chooseFiles, downloadSample, uploadSampleEstimate } from './support/documents';
import { expect, test } from './support/fixtures';

test('an uploaded estimate is read and names the claim', async ({ page, api }) => {
  await createClaim(api);
  await showClaimTab(page, 'Documents');

  await page.getByRole('button', { name: 'Upload PDF', exact: true }).click();
  await chooseFiles(page, 'Choose a file', await downloadSample(api, 'estimate'));

  await expect(page.getByText('16 lines read')).toBeVisible();
  await expect(page.getByText('Lone Prairie Mutual · 43-K812')).toBeVisible();
});

test('an uploaded letter fails with its cause', async ({ page, api }) => {
  await createClaim(api);
  await showClaimTab(page, 'Documents');

  await page.getByRole('button', { name: 'Upload PDF', exact: true }).click();
  await chooseFiles(page, 'Choose a file', await downloadSample(api, 'letter'));

  await expect(page.getByRole('alert')).toHaveText(/We couldn't read this estimate.*no line items/);
});

test('adding a lost row reconciles the estimate', async ({ page, api }) => {
  const claim = await createClaim(api);
  await uploadSampleEstimate(api, claim.id, 'unreconciled-estimate');
  await showClaimTab(page, 'Documents');
  await page.getByRole('button', { name: 'Check the lines' }).click();

  await page.getByRole('button', { name: 'Add line: Dwelling Roof' }).click();
  await page.getByLabel('Description').fill('Flashing - pipe jack');
  await page.getByLabel('Quantity').fill('3');
  await page.getByLabel('Unit', { exact: true }).fill('EA');
  await page.getByLabel('Line total').fill('$167.48');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('16 lines read').filter({ visible: true })).toBeVisible();
});
