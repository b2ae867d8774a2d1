import { t } from 'i18next';

import { createLargeClaim, LONG_CLAIM, SIX_FIGURE_TOTAL } from './support/claims';
import { test } from './support/fixtures';
import { createClaim } from '../support/claims';
import { createAnalyzedClaim, grantCredits } from '../support/counter';
import { uploadSampleEstimate } from '../support/documents';

test('roof questions', async ({ app, api, page }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id);
  await uploadSampleEstimate(api, id, 'measurement-report');
  await app.loadClaim('RoofQuestions');
  await app.captureState('roof', t('roofQuestions:sources.estimate'));
  await app.pressButton(t('roofQuestions:measurements'));
  await app.captureState('roof-measurements', t('roofQuestions:fields.eave_lf.hint'));
  await app.pressButton(t('roofQuestions:extraItems'));
  await page.getByRole('checkbox').last().click();
  await app.captureState('roof-extra-items', t('roofQuestions:extraItemsHint'));
});

test('roof answers saved offline', async ({ app, api, context }) => {
  await createAnalyzedClaim(api, LONG_CLAIM);
  await app.loadClaim('RoofQuestions');
  await app.typeInto(t('roofQuestions:fields.drip_edge_lf.label'), '1,250.75');
  await context.setOffline(true);
  await app.pressButton(t('roofQuestions:save'));
  await app.captureState('roof-offline', t('roofQuestions:queued'));
});

test('tabs of a draft', async ({ app, api }) => {
  await createClaim(api, LONG_CLAIM);
  await app.loadClaim('RoofQuestions');
  await app.pressButton(t('roofQuestions:save'));
  await app.captureState('roof-invalid', t('roofQuestions:required.prior_covering'));
  await app.pressTab(t('claims:tabs.Findings'));
  await app.captureState('findings-no-estimate', t('findings:estimate_missing.title'));
  for (const tab of ['Counter', 'Photos', 'Send'] as const) {
    await app.pressTab(t(`claims:tabs.${tab}`));
    await app.captureState(`${tab.toLowerCase()}-locked`, t(`claims:locked.${tab}`));
  }
  await app.pressTab(t('claims:tabs.Timeline'));
  await app.captureState('timeline-empty', t('timeline:empty.title'));
});

test('findings before opening', async ({ app, api }) => {
  await createAnalyzedClaim(api, LONG_CLAIM);
  await app.loadClaim('Findings');
  await app.captureState('findings-locked', t('findings:recoverable'));
  await app.pressButton(t('findings:open'));
  await app.captureState('findings-no-credits', '$29.99');
});

test('no findings', async ({ app, api }) => {
  const { id } = await createAnalyzedClaim(api, LONG_CLAIM);
  await api.patch(`claims/${id}/roof-profile`, {
    data: { pitch_rise: 5, stories: 1, drip_edge_lf: '0', valley_lf: '40', permit_required: false },
  });
  await grantCredits(api, 1);
  await app.loadClaim('Findings');
  await app.captureState('findings-empty', t('findings:noFindings.title'));
  await app.pressButton(t('findings:open'));
  await app.captureState('findings-open-anyway', t('findings:openAnyway.title'));
  await app.pressButton(t('findings:openAnyway.action'));
  await app.captureState('counter-empty', t('counter:empty.title'));
  await app.pressTab(t('claims:tabs.Photos'));
  await app.captureState('photos-empty', t('photos:empty.title'));
  await app.pressTab(t('claims:tabs.Send'));
  await app.captureState('send-empty', t('send:status.empty.title'));
});

test('opened claim', async ({ app, api }) => {
  await createLargeClaim(api);
  await app.loadClaim('Findings');
  await app.captureState('findings', SIX_FIGURE_TOTAL);
});
