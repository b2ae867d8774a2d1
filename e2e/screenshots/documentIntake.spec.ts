import { t } from 'i18next';

import { LONG_CLAIM } from './support/claims';
import { test } from './support/fixtures';
import { createRoofPhoto } from './support/photos';
import { createClaim } from '../support/claims';
import { chooseFiles } from '../support/documents';

test.beforeEach(async ({ app, api }) => {
  await createClaim(api, LONG_CLAIM);
  await app.loadClaim('Documents');
});

test('uploading photos', async ({ app, page, context }) => {
  const photo = await createRoofPhoto(page);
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

test('too many photos', async ({ app, page }) => {
  const photos = Array(41).fill(await createRoofPhoto(page));
  await app.pressButton(t('documents:upload.action'));
  await chooseFiles(page, t('documents:upload.cameraRollHint'), photos);
  await app.captureState('documents-page-limit', t('documents:upload.tooManyPages', { count: 40 }));
});

test('denied permissions', async ({ app }) => {
  await app.denyPermissions();
  await app.pressButton(t('documents:upload.action'));
  await app.pressButton(t('documents:upload.cameraHint'));
  await app.captureState('documents-camera-denied', t('permission.camera'));
  await app.pressButton(t('documents:upload.cameraRollHint'));
  await app.captureState('documents-photos-denied', t('permission.photos'));
});

test('refused file', async ({ app, page }) => {
  const name = 'Claim summary and coverage letter (final copy).pdf';
  await app.pressButton(t('documents:upload.action'));
  await chooseFiles(page, t('documents:upload.fileHint'), {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from('notes'),
  });
  await app.captureState('documents-refused', t('documents:failure.title'));
});

test('claim email', async ({ app }) => {
  await app.captureState('documents-claim-email', t('documents:claimEmail.hint'));
});

test('request by SMS', async ({ app }) => {
  await app.pressButton(t('documents:request.title'));
  await app.captureState('documents-request', t('documents:request.explanation'));
  await app.pressButton(t('documents:request.submit.sms'));
  await app.captureState('documents-request-ready', t('documents:request.smsReady.title'));
});

test('request without an SMS composer', async ({ app, page }) => {
  // The preview shows the SMS composer as a prompt.
  await page.evaluate(() => Reflect.deleteProperty(window, 'prompt'));
  await app.pressButton(t('documents:request.title'));
  await app.pressButton(t('documents:request.submit.sms'));
  await app.captureState('documents-request-no-sms', t('documents:request.smsUnavailable.title'));
});

test('request by email', async ({ app }) => {
  await app.pressButton(t('documents:request.title'));
  await app.selectOption(t('documents:request.channel.email'));
  await app.captureState('documents-request-email', t('claims:fields.clientEmail'));
  await app.pressButton(t('documents:request.submit.email'));
  await app.captureState('documents-request-sent', t('documents:request.emailQueued.message'));
});
