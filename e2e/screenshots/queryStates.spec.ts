import { t } from 'i18next';

import type { AppDriver } from './support/AppDriver';
import { LONG_CLAIM, LONG_STREET } from './support/claims';
import { test } from './support/fixtures';
import { createAnalyzedClaim } from '../support/counter';

interface QueryScreen {
  name: string;
  urlPattern: string;
  loadScreen(app: AppDriver): Promise<void>;
}

const SCREENS: QueryScreen[] = [
  { name: 'claims', urlPattern: '**/api/claims', loadScreen: app => app.loadApp() },
  { name: 'documents', urlPattern: '**/documents', loadScreen: app => app.loadClaim('Documents') },
  {
    name: 'roof',
    urlPattern: '**/roof-profile',
    loadScreen: app => app.loadClaim('RoofQuestions'),
  },
  { name: 'findings', urlPattern: '**/findings', loadScreen: app => app.loadClaim('Findings') },
  { name: 'settings', urlPattern: '**/api/account', loadScreen: app => app.loadSettings() },
  {
    name: 'claim',
    urlPattern: '**/api/claims/*',
    async loadScreen(app) {
      await app.loadApp();
      await app.pressButton(LONG_STREET);
    },
  },
  {
    name: 'estimate',
    urlPattern: '**/estimate',
    async loadScreen(app) {
      await app.loadClaim('Documents');
      await app.pressButton(t('documents:actions.review'));
    },
  },
  {
    name: 'viewer',
    urlPattern: '**/api/files/*',
    async loadScreen(app) {
      await app.loadClaim('Documents');
      await app.pressButton('estimate.pdf');
      await app.pressButton(t('documents:actions.view'));
    },
  },
  {
    name: 'prices',
    urlPattern: '**/api/prices',
    async loadScreen(app) {
      await app.loadSettings();
      await app.pressButton(t('settings:prices.title'));
    },
  },
];

for (const { name, urlPattern, loadScreen } of SCREENS) {
  test(`${name} without data`, async ({ app, api }) => {
    await createAnalyzedClaim(api, LONG_CLAIM);
    await app.captureQueryStates(name, urlPattern, () => loadScreen(app));
  });
}
