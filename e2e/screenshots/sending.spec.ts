import { t } from 'i18next';

import {
  createLargeClaim,
  createLargeSentClaim,
  LONG_COMPANY_NAME,
  SIX_FIGURE_TOTAL,
} from './support/claims';
import { test } from './support/fixtures';
import { createRoofPhoto } from './support/photos';
import { editResponses } from './support/responses';
import type { SendOverview } from '../../src/shared/api/generated/client';

test('photos', async ({ app, api, page, context }) => {
  await createLargeClaim(api);
  const photo = await createRoofPhoto(page);
  page.on('filechooser', fileChooser => fileChooser.setFiles(photo));
  await app.loadClaim('Photos');
  await app.captureState('photos', t('photos:progressHint'));
  await app.pressButton(t('photos:takePhoto'));
  await app.pressButton(t('photos:done'));
  await app.captureState('photos-viewer', t('photos:retake'));
  await app.closeSheet();
  await context.setOffline(true);
  await app.pressButton(t('photos:takePhoto'));
  await app.captureState('photos-offline', t('needsConnection'));
});

test('sending', async ({ app, api, page }) => {
  await createLargeClaim(api);
  await app.loadClaim('Send');
  await page.locator('canvas').waitFor();
  await app.captureState('send-no-company', t('send:company.title'));
  await app.pressButton(t('send:company.action'));
  await app.typeInto(t('settings:company.name'), LONG_COMPANY_NAME);
  await app.pressButton(t('save'));
  await app.captureState('send', ' KB');
  await app.pressButton(t('send:pdf.preview'));
  await page.locator('canvas').nth(1).waitFor();
  await app.captureState('send-preview', t('send:pdf.share'));
  await app.pressButton(t('back'));
  await app.pressButton(t('send:markSent.prompt'));
  await app.captureState('send-mark-sent', t('send:markSent.message'));
  await app.closeSheet();
  await app.pressButton(t('send:send', { amount: SIX_FIGURE_TOTAL }));
  await app.captureState('send-success', t('send:status.sent.title'));
});

test('undelivered counter', async ({ app, api, page }) => {
  await createLargeSentClaim(api);
  await editResponses<SendOverview>(page, '**/send', ({ revisions: [revision] }) => {
    revision.state = 'sending';
  });
  await app.loadClaim('Send');
  await app.captureState('send-pending', t('send:status.sending.title'));
  await editResponses<SendOverview>(page, '**/send', ({ revisions: [revision] }) => {
    revision.state = 'failed';
    revision.failure_reason = 'refused';
  });
  await app.captureState('send-error', t('send:failure.refused.title'));
});
