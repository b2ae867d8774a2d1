import { t } from 'i18next';

import { LONG_CLAIM } from './support/claims';
import { test } from './support/fixtures';
import { createRoofPhoto } from './support/photos';
import { editResponses } from './support/responses';
import type { DocumentList } from '../../src/shared/api/generated/client';
import { createClaim } from '../support/claims';
import { chooseFiles, uploadSampleEstimate } from '../support/documents';

test('unreadable document', async ({ app, api }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id, 'letter');
  await app.loadClaim('Documents');
  await app.captureState('documents-error', t('documents:failure.title'));
});

test('photographed document', async ({ app, api, page }) => {
  await createClaim(api, LONG_CLAIM);
  await app.loadClaim('Documents');
  await app.pressButton(t('documents:upload.action'));
  await chooseFiles(page, t('documents:upload.cameraRollHint'), await createRoofPhoto(page));
  await app.pressButton(t('documents:upload.submit', { count: 1 }));
  await app.pressButton(t('documents:photoCount', { count: 1 }));
  await app.pressButton(t('documents:actions.view'));
  await app.captureState('viewer-photo', '1 / 1');
  await editResponses<DocumentList>(page, '**/documents', ({ documents: [document] }) => {
    document.parse_status = 'pending';
    document.ocr_progress = { finished_page_count: 3, page_count: 6 };
  });
  await app.loadClaim('Documents');
  await app.captureState('documents-reading', t('documents:readingPage', { number: 4, total: 6 }));
});

test('parsed documents', async ({ app, api }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id);
  await uploadSampleEstimate(api, id, 'measurement-report');
  await app.loadClaim('Documents');
  await app.captureState('documents', t('documents:inUse'));
  await app.captureState('documents-report', t('documents:report.title'));
  await app.pressButton('estimate.pdf');
  await app.captureState('documents-actions', t('documents:actions.view'));
  await app.pressButton(t('documents:actions.remove'));
  await app.captureState('documents-remove', t('documents:remove.title'));
});

test('later estimate', async ({ app, api, page }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id);
  await uploadSampleEstimate(api, id, 'unreconciled-estimate');
  await editResponses<DocumentList>(page, '**/documents', ({ documents: [, document] }) => {
    document.reconciliation!.status = 'roof_reconciled';
  });
  await app.loadClaim('Documents');
  await app.captureState('documents-later-estimate', t('documents:actions.select'));
});

test('PDF viewer', async ({ app, api, page }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id);
  async function loadViewer() {
    await app.loadClaim('Documents');
    await app.pressButton('estimate.pdf');
    await app.pressButton(t('documents:actions.view'));
  }
  await loadViewer();
  await page.locator('canvas').first().waitFor();
  await app.captureState('viewer-pdf', t('documents:pageCount', { count: 4 }));
  await page.route('**/api/files/*', route => route.fulfill({ body: '%PDF-' }));
  await loadViewer();
  await app.captureState('viewer-pdf-corrupt', t('documents:viewer.failedTitle'));
});
