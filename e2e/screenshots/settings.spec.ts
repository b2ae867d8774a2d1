import { t } from 'i18next';

import { LONG_CLAIM, LONG_COMPANY_NAME } from './support/claims';
import { test } from './support/fixtures';
import { createRoofPhoto } from './support/photos';
import { createAnalyzedClaim, grantCredits } from '../support/counter';
import { chooseFiles } from '../support/documents';

test('settings', async ({ app, api, context }) => {
  await api.patch('account', { data: { company_name: LONG_COMPANY_NAME } });
  await grantCredits(api, 12);
  await app.loadSettings();
  await app.captureState('settings', LONG_COMPANY_NAME);
  const sheets = [
    ['language', t('settings:language'), t('save')],
    ['reminders', t('settings:reminders.title'), t('settings:reminders.explanation')],
    ['licenses', t('settings:licenses.title'), 'GeoNames'],
    ['sign-out', t('settings:signOut.action'), t('settings:signOut.message')],
    ['delete', t('settings:deleteAccount.action'), t('settings:deleteAccount.noRefund')],
  ];
  for (const [name, buttonName, expectedText] of sheets) {
    await app.pressButton(buttonName);
    await app.captureState(`settings-${name}`, expectedText);
    await app.closeSheet();
  }
  await context.setOffline(true);
  await app.captureState('settings-offline', '@ridgeline.example');
});

test('sign-out with a queued edit', async ({ app, api, context }) => {
  await createAnalyzedClaim(api, LONG_CLAIM);
  await app.loadClaim('RoofQuestions');
  await app.typeInto(t('roofQuestions:fields.valley_lf.label'), '70');
  await context.setOffline(true);
  await app.pressButton(t('roofQuestions:save'));
  await app.pressButton(t('back'));
  await app.pressTab(t('tabs.settings'));
  await app.pressButton(t('settings:signOut.action'));
  await app.captureState('settings-sign-out-queued', t('settings:signOut.discardAndConfirm'));
});

test('company details', async ({ app, page }) => {
  await app.loadSettings();
  await app.captureState('settings-no-company', t('settings:company.add'));
  await app.pressButton(t('settings:company.add'));
  await app.pressButton(t('save'));
  await app.captureState('company-invalid', t('validation.required'));
  await app.typeInto(t('settings:company.name'), LONG_COMPANY_NAME);
  await chooseFiles(page, t('settings:logo.files'), await createRoofPhoto(page));
  await page.getByRole('button', { name: t('settings:logo.remove') }).waitFor();
  await app.captureState('company', t('settings:logo.hint'));
  await app.denyPermissions();
  await app.pressButton(t('settings:logo.photos'));
  await app.captureState('company-photos-denied', t('permission.hint'));
});

test('prices', async ({ app, api, page }) => {
  await api.put('prices/drip_edge', { data: { unit_price: '104250.75' } });
  await app.loadSettings();
  await app.pressButton(t('settings:prices.title'));
  await app.captureState('prices', t('prices:savedPrices'));
  await app.pressButton('$104,250.75');
  await app.captureState('prices-editor', t('prices:editorHint'));
  await app.typeInto(t('prices:yourPrice', { perUnit: t('prices:perUnit.LF') }), '0');
  await app.pressButton(t('save'));
  await app.captureState('prices-editor-invalid', t('prices:zeroPrice'));
  await app.closeSheet();
  await app.pressButton(t('discard.confirm'));
  await page.getByLabel(t('prices:search')).fill('marble');
  await app.captureState('prices-no-matches', t('prices:noMatches'));
});
