import { t } from 'i18next';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function loadCredits(app: AppDriver) {
  await app.loadApp();
  await app.pressTab(t('tabs.credits'));
}

test('credits without data', async ({ app }) => {
  await app.captureQueryStates('credits', '**/api/account', () => loadCredits(app));
});

test('packs and history without data', async ({ app }) => {
  await app.captureQueryStates('credits-sections', '**/api/credits/*', () => loadCredits(app));
});
