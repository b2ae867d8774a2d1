import { t } from 'i18next';

import { createLargeClaim } from './support/claims';
import { test } from './support/fixtures';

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
    await app.selectOption(outcome);
    await app.closeSheet();
    await app.pressTab(t('tabs.credits'));
    await app.pressButton('$29.99');
    await app.captureState(`credits-${outcome}`, t(`credits:purchase.${outcome}.title`));
  });
}
