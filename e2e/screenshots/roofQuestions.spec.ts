import { t } from 'i18next';

import { LONG_CLAIM } from './support/claims';
import { test } from './support/fixtures';
import { editResponses } from './support/responses';
import type { Prefill } from '../../src/shared/api/generated/client';
import { createClaim } from '../support/claims';
import { createAnalyzedClaim } from '../support/counter';
import { uploadSampleEstimate } from '../support/documents';

const GARAGE_ROOF = { section: ['Garage'], name: 'Detached Garage and Carport', squares: '6.10' };
const STRUCTURES = ['28.40', '6.10', '1.25'].map((squares, index) => ({ index, squares }));

test('no estimate', async ({ app, api }) => {
  await createClaim(api, LONG_CLAIM);
  await app.loadClaim('RoofQuestions');
  await app.captureState('roof-empty', t('roofQuestions:noEstimate'));
  await app.captureState('roof-steppers', t('roofQuestions:fields.stories.hint'));
});

test('questions of the extra items', async ({ app, api, page }) => {
  await createAnalyzedClaim(api, LONG_CLAIM);
  await app.loadClaim('RoofQuestions');
  await app.pressButton(t('roofQuestions:extraItems'));
  const states = [
    ['roof-extra-length', 'headwall_lf'],
    ['roof-extra-trades', 'coordinated_trades'],
  ] as const;
  for (const [stateName, field] of states) {
    await page.getByRole('checkbox', { name: t(`roofQuestions:fields.${field}.label`) }).click();
    await app.captureState(stateName, t(`roofQuestions:fields.${field}.hint`));
  }
});

test('several roofs', async ({ app, api, page }) => {
  await createAnalyzedClaim(api, LONG_CLAIM);
  const states = [
    ['roof-choice', 2, t('roofQuestions:fields.roof_section.label')],
    ['roof-choice-collapsed', 3, t('roofQuestions:chooseRoof')],
  ] as const;
  for (const [stateName, structureCount, expectedText] of states) {
    await editResponses<Prefill>(page, '**/prefill', prefill => {
      prefill.roofs.push(GARAGE_ROOF);
      prefill.structures = STRUCTURES.slice(0, structureCount);
      prefill.profile.roof_section = prefill.roofs[0].section;
    });
    await app.loadClaim('RoofQuestions');
    await app.captureState(stateName, expectedText);
  }
});

test('repair estimate', async ({ app, api }) => {
  await createAnalyzedClaim(api, LONG_CLAIM);
  await app.loadClaim('RoofQuestions');
  await app.typeInto(t('roofQuestions:fields.squares.label'), '64');
  await app.captureState('roof-repair', t('roofQuestions:replacementReasons.none'));
});

test('report added after the answers', async ({ app, api }) => {
  const { id } = await createAnalyzedClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id, 'measurement-report');
  await app.loadClaim('RoofQuestions');
  await app.captureState('roof-new-prefill', t('roofQuestions:newPrefill'));
  await app.typeInto(t('roofQuestions:fields.squares.label'), '27');
  await app.captureState('roof-report-value', t('roofQuestions:useReportValue', { value: 28.4 }));
});

test('refused answers', async ({ app, api, page }) => {
  await createAnalyzedClaim(api, LONG_CLAIM);
  await app.loadClaim('RoofQuestions');
  await app.typeInto(t('roofQuestions:fields.valley_lf.label'), '70');
  // The form validates as the server does, so only an edited request is refused.
  await page.route('**/roof-profile', route => route.continue({ postData: { stories: 9 } }));
  await app.pressButton(t('roofQuestions:save'));
  await app.captureState('roof-refused', t('roofQuestions:refused'));
});
