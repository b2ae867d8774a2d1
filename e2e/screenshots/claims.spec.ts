import { t } from 'i18next';

import { createLargeSentClaim, LONG_CLAIM, SIX_FIGURE_TOTAL } from './support/claims';
import { test } from './support/fixtures';
import { createClaim } from '../support/claims';
import { createAnalyzedClaim } from '../support/counter';

test('claims list without data', async ({ app, page }) => {
  await page.route('**/api/claims', () => {});
  await app.loadApp();
  await app.captureState('claims-loading', t('creditCount', { count: 0 }));
  await page.route('**/api/claims', route => route.fulfill({ status: 500 }));
  await app.loadApp();
  await app.captureState('claims-error', t('loadFailed'));
  await page.route('**/api/claims', route => route.abort());
  await app.pressButton(t('retry'));
  await app.captureState('claims-no-connection', t('needsConnectionHint'));
  await page.unrouteAll();
  await app.pressButton(t('retry'));
  await app.captureState('claims-empty', t('claims:empty.title'));
});

test('claims list', async ({ app, api, context }) => {
  await createLargeSentClaim(api);
  await createClaim(api, { address: '86 Windmill Draw, Ardmore, OK 73401' });
  await createAnalyzedClaim(api);
  await api.post('dev/clock', { data: { days: 7 } });
  await app.loadApp();
  await app.captureState('claims', SIX_FIGURE_TOTAL);
  await context.setOffline(true);
  await app.captureState('claims-offline', SIX_FIGURE_TOTAL);
  await context.setOffline(false);
  await app.pressButton(t('claims:search.open'));
  await app.typeInto(t('claims:search.open'), 'Mesquite');
  await app.captureState('claims-no-matches', t('claims:noMatches'));
});

test('new claim', async ({ app }) => {
  await app.loadApp();
  await app.pressButton(t('claims:newClaim'));
  await app.typeInto(t('claims:fields.address'), '113 highview');
  await app.captureState('new-claim', '113 Highview Lane');
  await app.pressButton(t('back'));
  await app.captureState('new-claim-discard', t('discard.message'));
  await app.closeSheet();
  await app.pressButton('113 Highview Lane');
  await app.pressButton(t('newClaim:continue'));
  await app.captureState('new-claim-satellite', t('newClaim:confirmProperty'));
  await app.pressButton(t('newClaim:adjustPin'));
  await app.captureState('new-claim-pin', t('newClaim:movePinHint'));
});

test('new claim without address services', async ({ app, page }) => {
  await page.route('**/api/address/**', route => route.abort());
  await app.loadApp();
  await app.pressButton(t('claims:newClaim'));
  await app.typeInto(t('claims:fields.address'), LONG_CLAIM.address!);
  await app.captureState('new-claim-lookup-error', t('newClaim:lookupFailed.title'));
  await app.pressButton(t('newClaim:continue'));
  await app.captureState('new-claim-satellite-error', t('newClaim:imageFailed.title'));
});

test('claim details', async ({ app, api }) => {
  await createClaim(api, LONG_CLAIM);
  await app.loadClaim('Documents');
  await app.pressButton(t('claims:edit.title'));
  await app.captureState('claim-details', t('claims:fields.carrierName'));
  await app.pressButton(t('claims:delete.action'));
  await app.captureState('claim-delete', t('claims:delete.title'));
});
