import { t } from 'i18next';

import type { AppDriver } from './support/AppDriver';
import { createLargeClaim } from './support/claims';
import { test } from './support/fixtures';
import { editResponses } from './support/responses';
import type { CreditHistoryEntry } from '../../src/shared/api/generated/client';
import type { FakeOutcome } from '../../test/fakes/FakeStore';

async function loadCredits(app: AppDriver) {
  await app.loadApp();
  await app.pressTab(t('tabs.credits'));
}

async function selectStoreOutcome(app: AppDriver, outcome: FakeOutcome) {
  await app.pressButton('Dev');
  await app.selectOption(outcome);
  await app.closeSheet();
}

test('credits', async ({ app, api, context }) => {
  await loadCredits(app);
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

test('credits without data', async ({ app }) => {
  await app.captureQueryStates('credits', '**/api/account', () => loadCredits(app));
});

test('packs and history without data', async ({ app }) => {
  await app.captureQueryStates('credits-sections', '**/api/credits/*', () => loadCredits(app));
});

test('pending purchase', async ({ app, page }) => {
  await page.route('**/purchases', route => route.fulfill({ json: { status: 'pending' } }));
  await loadCredits(app);
  await app.pressButton('$29.99');
  await app.captureState('credits-pending', t('credits:purchase.pending.title'));
});

test('refunded purchase', async ({ app, page, session }) => {
  await editResponses<CreditHistoryEntry[]>(page, '**/credits/history', entries => {
    const { created_at } = session.user;
    entries.push({
      kind: 'refund',
      id: 'refund-1',
      purchase_id: 'purchase-1',
      deducted_count: 5,
      created_at,
    });
  });
  await loadCredits(app);
  await app.captureState('credits-refunded', t('credits:history.refunded'));
});

test('store outcomes', async ({ app, page }) => {
  await page.goto('/');
  await app.pressTab(t('tabs.credits'));
  for (const outcome of ['canceled', 'deferred', 'failed'] as const) {
    await selectStoreOutcome(app, outcome);
    await app.pressButton('$29.99');
    await app.captureState(`credits-${outcome}`, t(`credits:purchase.${outcome}.title`));
  }
  await selectStoreOutcome(app, 'unavailable');
  await app.captureState('credits-no-store', t('credits:packs.unavailable.title'));
});
