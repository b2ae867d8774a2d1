import { t } from 'i18next';

import { createLargeSentClaim, LONG_CLAIM } from './support/claims';
import { test } from './support/fixtures';
import { editResponses } from './support/responses';
import type { EstimateReview } from '../../src/shared/api/generated/client';
import { createClaim } from '../support/claims';
import { uploadSampleEstimate } from '../support/documents';

test('estimate that does not reconcile', async ({ app, api }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id, 'unreconciled-estimate');
  await app.loadClaim('Documents');
  await app.captureState('documents-in-doubt', t('documents:reconciliation.in_doubt'));
  await app.pressButton(t('documents:actions.check'));
  await app.captureState('estimate-review', 'Dwelling Roof');
  await app.pressButton(t('documents:review.confirm'));
  await app.captureState('estimate-confirm', t('documents:review.confirmTitle'));
  await app.pressButton(t('documents:review.confirmAction'));
  await app.captureState('estimate-summary', t('documents:review.dateOfLoss'));
});

test('correcting a line', async ({ app, api, page }) => {
  const { id } = await createClaim(api, LONG_CLAIM);
  await uploadSampleEstimate(api, id);
  await editResponses<EstimateReview>(page, '**/estimate', ({ sections: [{ lines }] }) => {
    lines[0].is_unverified = true;
    Object.assign(lines[1], { is_paid_when_incurred: true, counted_in_total: false });
  });
  await app.loadClaim('Documents');
  await app.pressButton(t('documents:actions.review'));
  await app.captureState('estimate-flagged-lines', t('documents:review.unverified'));
  await app.pressButton('Tear off');
  await app.captureState('estimate-line', t('documents:line.hint'));
  await app.typeInto(t('documents:line.quantity'), '1.250');
  await app.pressButton(t('save'));
  await app.captureState('estimate-line-invalid', t('validation.tooManyDecimals'));
  await app.pressButton(t('documents:line.delete'));
  await app.captureState('estimate-line-delete', t('documents:line.confirmDelete'));
});

test('estimate of a sent counter', async ({ app, api }) => {
  await createLargeSentClaim(api);
  await app.loadClaim('Documents');
  await app.pressButton(t('documents:actions.review'));
  await app.captureState('estimate-locked', t('documents:review.frozen'));
});
