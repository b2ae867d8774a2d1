import { t } from 'i18next';

import { LONG_CLAIM } from './support/claims';
import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadApp();
  await app.pressButton(t('claims:newClaim'));
});

test('address form', async ({ app }) => {
  await app.captureState('new-claim-empty', t('claims:fields.address'));
  await app.pressButton(t('newClaim:continue'));
  await app.captureState('new-claim-invalid', t('validation.required'));
  await app.typeInto(t('claims:fields.address'), '113 highview');
  await app.captureState('new-claim', '113 Highview Lane');
  await app.pressButton(t('back'));
  await app.captureState('new-claim-discard', t('discard.message'));
});

test('located address', async ({ app }) => {
  await app.typeInto(t('claims:fields.address'), '113 highview');
  await app.pressButton('113 Highview Lane');
  await app.pressButton(t('newClaim:continue'));
  await app.captureState('new-claim-satellite', t('newClaim:confirmProperty'));
  await app.pressButton(t('newClaim:adjustPin'));
  await app.captureState('new-claim-pin', t('newClaim:movePinHint'));
});

test('address without an exact location', async ({ app, page }) => {
  await app.typeInto(t('claims:fields.address'), LONG_CLAIM.address!);
  await app.pressButton('TX 76182');
  await app.pressButton(t('newClaim:continue'));
  await app.captureState('new-claim-no-pin', t('newClaim:placePinHint'));
  await page.route('**/api/address/satellite*', () => {});
  await app.pressButton(t('newClaim:zoomIn'));
  await app.captureState('new-claim-satellite-loading', t('newClaim:saveClaim'));
});

test('no address services', async ({ app, page }) => {
  await page.route('**/api/address/**', route => route.abort());
  await app.typeInto(t('claims:fields.address'), LONG_CLAIM.address!);
  await app.captureState('new-claim-lookup-error', t('newClaim:lookupFailed.title'));
  await app.pressButton(t('newClaim:continue'));
  await app.captureState('new-claim-satellite-error', t('newClaim:imageFailed.title'));
});
