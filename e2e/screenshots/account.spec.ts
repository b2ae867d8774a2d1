import { t } from 'i18next';

import { createLargeClaim, LONG_COMPANY_NAME } from './support/claims';
import { test } from './support/fixtures';
import { grantCredits } from '../support/counter';
import { createUniqueEmail } from '../support/fixtures';

test.describe('signed out', () => {
  test.use({ storageState: { cookies: [], origins: [] } });

  test('sign in', async ({ app }) => {
    await app.loadApp();
    await app.captureState('sign-in', t('auth:headline'));
    await app.typeInto(t('auth:emailLabel'), 'office@');
    await app.pressButton(t('auth:requestCode'));
    await app.captureState('sign-in-invalid', t('validation.email'));
    await app.typeInto(t('auth:emailLabel'), createUniqueEmail());
    await app.pressButton(t('auth:requestCode'));
    await app.captureState('sign-in-code', t('auth:checkEmail'));
  });
});

test('credits', async ({ app, api, context }) => {
  await app.loadApp();
  await app.pressTab(t('tabs.credits'));
  await app.captureState('credits-empty', t('credits:history.empty'));
  await createLargeClaim(api);
  await app.pressButton('$399.99');
  await app.captureState('credits-purchased', t('credits:history.status.succeeded'));
  await context.route('**/api/purchases', route => route.abort());
  await app.pressButton('$29.99');
  await app.captureState('credits-unconfirmed', t('credits:purchase.unsent.message'));
  await context.setOffline(true);
  await app.captureState('credits-offline', t('needsConnectionHint'));
});

for (const outcome of ['failed', 'deferred'] as const) {
  test(`${outcome} purchase`, async ({ app, page }) => {
    await page.goto('/');
    await app.pressButton('Dev');
    await page.getByRole('radio', { name: outcome }).click();
    await app.closeSheet();
    await app.pressTab(t('tabs.credits'));
    await app.pressButton('$29.99');
    await app.captureState(`credits-${outcome}`, t(`credits:purchase.${outcome}.title`));
  });
}

test('settings', async ({ app, api }) => {
  await api.patch('account', { data: { company_name: LONG_COMPANY_NAME } });
  await grantCredits(api, 12);
  await app.loadApp();
  await app.pressTab(t('tabs.settings'));
  await app.captureState('settings', LONG_COMPANY_NAME);
  const sheets = [
    ['language', t('settings:language'), t('save')],
    ['reminders', t('settings:reminders.title'), t('settings:reminders.explanation')],
    ['licenses', t('settings:dataCredits.title'), 'GeoNames'],
    ['sign-out', t('settings:signOut.action'), t('settings:signOut.message')],
    ['delete', t('settings:deleteAccount.action'), t('settings:deleteAccount.noRefund')],
  ];
  for (const [name, buttonName, expectedText] of sheets) {
    await app.pressButton(buttonName);
    await app.captureState(`settings-${name}`, expectedText);
    await app.closeSheet();
  }
  await app.pressButton(LONG_COMPANY_NAME);
  await app.captureState('settings-company', t('settings:company.explanation'));
});

test('prices', async ({ app }) => {
  await app.loadApp();
  await app.pressTab(t('tabs.settings'));
  await app.pressButton(t('settings:prices.title'));
  await app.captureState('prices', t('prices:defaultPrices'));
  await app.pressButton(t('prices:perUnit.LF'));
  await app.captureState('prices-editor', t('prices:editorHint'));
});
