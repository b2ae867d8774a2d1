import { t } from 'i18next';

import { test } from './support/fixtures';
import { createUniqueEmail } from '../support/fixtures';

test.use({ storageState: { cookies: [], origins: [] } });

test('email', async ({ app, context }) => {
  await app.loadApp();
  await app.captureState('sign-in', t('auth:headline'));
  await app.typeInto(t('auth:emailLabel'), 'office@');
  await app.pressButton(t('auth:requestCode'));
  await app.captureState('sign-in-invalid', t('validation.email'));
  await context.setOffline(true);
  await app.typeInto(t('auth:emailLabel'), 'office@ridgeline.example');
  await app.pressButton(t('auth:requestCode'));
  await app.captureState('sign-in-offline', t('needsConnection'));
});

test('code', async ({ app, page }) => {
  await app.loadApp();
  await app.typeInto(t('auth:emailLabel'), createUniqueEmail());
  await app.pressButton(t('auth:requestCode'));
  await app.captureState('sign-in-code', t('auth:checkEmail'));
  await app.typeInto(t('auth:codeLabel'), '000000');
  await page.getByRole('alert').waitFor();
  await app.captureState('sign-in-code-wrong', t('auth:resendCode'));
});
