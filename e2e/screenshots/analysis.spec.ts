import { t } from 'i18next';

import { LONG_CLAIM } from './support/claims';
import { test } from './support/fixtures';
import { editResponses } from './support/responses';
import type { Findings } from '../../src/shared/api/generated/client';
import { createClaim } from '../support/claims';
import { createAnalyzedClaim, createOpenedClaim } from '../support/counter';
import { uploadSampleEstimate } from '../support/documents';

const BLOCKER_STATES = [
  ['findings-reading', 'estimate_pending', 'findings:estimate_pending.title'],
  ['findings-no-answers', 'roof_profile_missing', 'findings:roof_profile_missing.title'],
  ['findings-unconfirmed', 'lines_unconfirmed', 'findings:unconfirmed.title'],
] as const;

for (const [stateName, blocker, titleKey] of BLOCKER_STATES) {
  test(`analysis blocked by ${blocker}`, async ({ app, api, page }) => {
    await createAnalyzedClaim(api, LONG_CLAIM);
    await editResponses<Findings>(page, '**/findings', findings => {
      findings.blocker = blocker;
    });
    await app.loadClaim('Findings');
    await app.captureState(stateName, t(titleKey));
  });
}

test('first analysis offline', async ({ app, api, page, context }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id);
  await uploadSampleEstimate(api, id, 'measurement-report');
  await app.loadClaim('RoofQuestions');
  await page.getByText(t('roofQuestions:sources.report')).first().waitFor();
  await app.pressButton(t('increase', { label: t('roofQuestions:fields.stories.label') }));
  await context.setOffline(true);
  await app.pressButton(t('roofQuestions:save'));
  await app.captureState('findings-queued', t('findings:answersQueued'));
  await app.pressTab(t('claims:tabs.RoofQuestions'));
  await app.captureState('roof-queued', t('roofQuestions:queued'));
});

test('opened claim without included lines', async ({ app, api, page }) => {
  await createOpenedClaim(api, LONG_CLAIM);
  await editResponses<Findings>(page, '**/findings', findings => {
    findings.finding_count = 0;
  });
  await app.loadClaim('Findings');
  await app.captureState('findings-no-lines', t('findings:noLines.title'));
});
