import { t } from 'i18next';

import { LONG_CLAIM } from './support/claims';
import { test } from './support/fixtures';
import { createRoofPhoto } from './support/photos';
import { editResponses } from './support/responses';
import type { DocumentList } from '../../src/shared/api/generated/client';
import { createClaim } from '../support/claims';
import { chooseFiles, downloadSample, uploadSampleEstimate } from '../support/documents';

test('adding a document', async ({ app, api, page, context }) => {
  await createClaim(api, LONG_CLAIM);
  const photo = await createRoofPhoto(page);
  await app.loadClaim('Documents');
  await app.captureState('documents-empty', t('documents:intro.title'));
  await app.pressButton(t('documents:upload.action'));
  await app.captureState('documents-add', t('documents:upload.fileHint'));
  await chooseFiles(page, t('documents:upload.cameraRollHint'), [photo, photo]);
  await app.captureState('documents-pages', t('documents:upload.nextPage'));
  await app.closeSheet();
  await app.captureState('documents-pages-discard', t('discard.cancel'));
  await app.pressButton(t('discard.cancel'));
  await context.setOffline(true);
  await app.pressButton(t('documents:upload.submit', { count: 2 }));
  await app.captureState('documents-offline', t('retry'));
  await page.route('**/api/files', () => {});
  await context.setOffline(false);
  await app.pressButton(t('retry'));
  await app.captureState('documents-uploading', t('documents:upload.progress', { percent: 0 }));
});

test('unreadable document', async ({ app, api, page }) => {
  await createClaim(api, LONG_CLAIM);
  await app.loadClaim('Documents');
  await app.pressButton(t('documents:upload.action'));
  await chooseFiles(page, t('documents:upload.file'), await downloadSample(api, 'letter'));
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
  await app.captureState('documents-photo-viewer', '1 / 1');
  await editResponses<DocumentList>(page, '**/documents', ({ documents: [document] }) => {
    document.parse_status = 'pending';
    document.ocr_progress = { finished_page_count: 3, page_count: 6 };
  });
  await app.loadClaim('Documents');
  await app.captureState('documents-reading', t('documents:readingPage', { number: 4, total: 6 }));
});

test('request from client', async ({ app, api }) => {
  await createClaim(api, LONG_CLAIM);
  await app.loadClaim('Documents');
  await app.pressButton(t('documents:request.title'));
  await app.captureState('documents-request', t('documents:request.explanation'));
  await app.pressButton(t('documents:request.submit.sms'));
  await app.captureState('documents-request-ready', t('documents:request.smsReady.title'));
});

test('parsed documents', async ({ app, api, page }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id);
  await uploadSampleEstimate(api, id, 'measurement-report');
  await app.loadClaim('Documents');
  await app.captureState('documents', t('documents:report.title'));
  await app.pressButton('estimate.pdf');
  await app.captureState('documents-actions', t('documents:actions.view'));
  await app.pressButton(t('documents:actions.remove'));
  await app.captureState('documents-remove', t('documents:remove.title'));
  await app.closeSheet();
  await app.pressButton(t('documents:actions.view'));
  await page.locator('canvas').first().waitFor();
  await app.captureState('documents-viewer', t('documents:pageCount', { count: 4 }));
});

test('estimate that does not reconcile', async ({ app, api }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id, 'unreconciled-estimate');
  await app.loadClaim('Documents');
  await app.captureState('documents-in-doubt', t('documents:reconciliation.in_doubt'));
  await app.pressButton(t('documents:actions.check'));
  await app.captureState('estimate-review', 'Dwelling Roof');
  await app.pressButton('Tear off');
  await app.captureState('estimate-line', t('documents:line.hint'));
  await app.closeSheet();
  await app.pressButton(t('documents:review.confirm'));
  await app.captureState('estimate-confirm', t('documents:review.confirmTitle'));
});
