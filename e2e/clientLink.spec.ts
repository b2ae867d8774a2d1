import type { APIRequestContext, Page } from '@playwright/test';

import { createClaim, showClaimTab, STREET } from './support/claims';
import { chooseFiles, downloadSample, listDocuments } from './support/documents';
import { expect, test } from './support/fixtures';

/** Returns the id of the link's claim. */
async function openNewLink(page: Page, api: APIRequestContext) {
  const claim = await createClaim(api);
  const response = await api.post(`claims/${claim.id}/client-links`, { data: { channel: 'sms' } });
  await page.goto((await response.json()).url);
  return claim.id;
}

async function sendSelection(page: Page) {
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('heading', { name: 'Thank you, we got it' })).toBeVisible();
}

test('a PDF sent through a texted link appears in the claim', async ({ page, context, api }) => {
  const claim = await createClaim(api, { client_phone: '(555) 010-0142' });
  await showClaimTab(page, 'Documents');
  await page.getByRole('button', { name: 'Request from client' }).click();
  // The preview shows the SMS composer as a prompt.
  const smsText = page.waitForEvent('dialog').then(async composer => {
    await composer.accept();
    return composer.defaultValue();
  });
  await page.getByRole('button', { name: 'Write the text' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  const clientPage = await context.newPage();
  await clientPage.goto((await smsText).split(' ').at(-1)!);
  await expect(clientPage.getByText(STREET)).toBeVisible();
  await chooseFiles(clientPage, 'Choose PDF', await downloadSample(api, 'estimate'));
  await sendSelection(clientPage);

  await expect(page.getByText('Client link · 4 pages')).toBeVisible();
  expect(await listDocuments(api, claim.id)).toMatchObject([{ source: 'client_link' }]);
});

test('a link shows "Link expired" after 14 days', async ({ page, api }) => {
  await openNewLink(page, api);

  await api.post('dev/clock', { data: { days: 14 } });
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Link expired' })).toBeVisible();
});

test('photos added one after another are one document', async ({ page, api }) => {
  const claimId = await openNewLink(page, api);
  const photo = { name: 'page.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await chooseFiles(page, 'Add photos of the pages', photo);
  await chooseFiles(page, 'Add more pages', photo);
  await sendSelection(page);

  const documents = await listDocuments(api, claimId);
  expect(documents.map(document => document.file_ids.length)).toEqual([2]);
});

test('a refused file is explained in the chosen language', async ({ page, api }) => {
  await openNewLink(page, api);
  await page.getByRole('link', { name: 'Español' }).click();
  const file = { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('notes') };

  await chooseFiles(page, 'Elegir PDF', file);
  await page.getByRole('button', { name: 'Enviar' }).click();

  await expect(page.getByRole('alert')).toContainText('solo se aceptan archivos PDF');
});

test('the selection survives a lost connection', async ({ page, context, api }) => {
  await openNewLink(page, api);
  await chooseFiles(page, 'Choose PDF', await downloadSample(api, 'estimate'));
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await context.setOffline(false);

  await sendSelection(page);
});
