import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { showClaimTab } from './support/claims';
import { getCounter } from './support/counter';
import { chooseFiles, downloadSample } from './support/documents';
import { createUniqueEmail, expect, test } from './support/fixtures';
import { createSendableClaim, extractPdfText, readMailedPdf } from './support/sending';

/** The preview's share sheet is a download. */
async function readSharedPdf(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  return extractPdfText(await readFile(await (await download).path()));
}

test('excluding a line: the total drops by its amount and the PDF omits it', async ({
  page,
  api,
}) => {
  await createSendableClaim(api);
  await showClaimTab(page, 'Send');
  await expect(page.getByRole('button', { name: 'Send $4,391.20 counter' })).toBeVisible();
  expect(await readSharedPdf(page)).toContain('Drip edge RFG DRIP 0.00 246.00 LF $3.50 $861.00');

  await page.getByRole('tab', { name: 'Counter' }).click();
  await page.getByRole('switch', { name: 'Include Drip edge' }).click();
  await page.getByRole('tab', { name: 'Send' }).click();

  await expect(page.getByRole('button', { name: 'Send $3,530.20 counter' })).toBeVisible();
  const text = await readSharedPdf(page);
  expect(text).toContain('Supplement total $3,530.20');
  expect(text).not.toMatch(/drip edge/i);
});

test('Spanish: the sent PDF has Spanish headings and justifications', async ({ page, api }) => {
  const claim = await createSendableClaim(api);
  const recipient = createUniqueEmail();
  await api.patch('account', { data: { language: 'es' } });
  await showClaimTab(page, 'Enviar');

  await page.getByLabel('Correo del ajustador').fill(recipient);
  await page.getByRole('button', { name: 'Enviar ($4,391.20)' }).click();

  await expect(page.getByRole('heading', { name: 'Suplemento enviado' })).toBeVisible();
  const text = await readMailedPdf(api, recipient);
  expect(text).toContain('Estimado suplementario');
  expect(text).toContain('Total del suplemento $4,391.20');
  for (const line of (await getCounter(api, claim.id)).lines) {
    expect(text).toContain(line.justification.es);
  }
});

test('a photo taken without a signal survives a reload and reaches the sent PDF', async ({
  page,
  api,
}) => {
  await createSendableClaim(api);
  const recipient = createUniqueEmail();
  await showClaimTab(page, 'Photos');
  await page.route('**/api/files', route => route.abort());
  const photo = { name: 'valley.png', mimeType: 'image/png', buffer: await page.screenshot() };
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Take photo: Valley' }).click();
  await (await fileChooser).setFiles(photo);
  await page.getByText('Saved on this phone.').waitFor();

  await showClaimTab(page, 'Send');
  await page.unrouteAll();
  await page.getByLabel('Adjuster’s email').fill(recipient);
  await page.getByRole('button', { name: 'Send $4,391.20 counter' }).click();

  await expect(page.getByRole('heading', { name: 'Counter sent' })).toBeVisible();
  expect(await readMailedPdf(api, recipient)).toContain('Photo 1. Valley with tape measure');
});

test('a counter whose estimate was removed can be sent after a new upload', async ({
  page,
  api,
}) => {
  const claim = await createSendableClaim(api);
  await api.delete(`claims/${claim.id}/documents/${claim.baseline_document_id}`);
  await showClaimTab(page, 'Send');

  await page.getByRole('button', { name: 'Add the estimate' }).click();
  await page.getByRole('button', { name: 'Upload PDF' }).last().click();
  await chooseFiles(page, 'Choose a file', await downloadSample(api, 'estimate'));
  await page.getByRole('tab', { name: 'Send' }).click();

  await expect(page.getByRole('button', { name: 'Send $4,391.20 counter' })).toBeVisible();
});
