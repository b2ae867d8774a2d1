import { t } from 'i18next';

import type { AppDriver } from './support/AppDriver';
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

test('store outcomes without a receipt', async ({ app, page }) => {
  await page.goto('/');
  await app.pressTab(t('tabs.credits'));
  await selectStoreOutcome(app, 'canceled');
  await app.pressButton('$29.99');
  await app.captureState('credits-canceled', t('credits:purchase.canceled.title'));
  await selectStoreOutcome(app, 'unavailable');
  await app.captureState('credits-no-store', t('credits:packs.unavailable.title'));
});
