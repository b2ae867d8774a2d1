import { t } from 'i18next';

import { createLargeSentClaim, LONG_CLAIM, SIX_FIGURE_TOTAL } from './support/claims';
import { test } from './support/fixtures';
import { editResponses } from './support/responses';
import type { Claim, ClaimList } from '../../src/shared/api/generated/client';
import { createClaim } from '../support/claims';
import { createAnalyzedClaim, createOpenedClaim } from '../support/counter';

const REMINDER_TIME = '2027-09-28T15:00:00Z';
const APPROVED_AMOUNTS = { approved_total: '142310.45', collectible_total: '118204.10' };

/** The cards of each capture, as changes to an analyzed claim. */
const CARD_GROUPS: Record<string, Partial<Claim>[]> = {
  'in-progress': [
    { status: 'opened' },
    { status: 'sent', next_reminder_at: REMINDER_TIME },
    { status: 'awaiting_response', has_unread_reply: true },
  ],
  decided: [
    { status: 'approved', ...APPROVED_AMOUNTS },
    {
      status: 'partially_approved',
      next_collection_reminder_at: REMINDER_TIME,
      ...APPROVED_AMOUNTS,
    },
    { status: 'denied' },
  ],
};

test('no claims', async ({ app }) => {
  await app.loadApp();
  await app.captureState('claims-empty', t('claims:empty.title'));
});

test('claims list', async ({ app, api, context }) => {
  await createLargeSentClaim(api);
  await createClaim(api, { address: '86 Windmill Draw, Ardmore, OK 73401' });
  await createAnalyzedClaim(api);
  await api.post('dev/clock', { data: { days: 7 } });
  await app.loadApp();
  await app.captureState('claims', SIX_FIGURE_TOTAL);
  await context.setOffline(true);
  await app.captureState('claims-offline', t('claims:outstanding'));
  await context.setOffline(false);
  await app.pressButton(t('claims:search.open'));
  await app.typeInto(t('claims:search.open'), 'Ardmore');
  await app.captureState('claims-search', t('claims:nextStep.addEstimate'));
  await app.typeInto(t('claims:search.open'), 'Mesquite');
  await app.captureState('claims-no-matches', t('claims:noMatches'));
});

for (const [name, cards] of Object.entries(CARD_GROUPS)) {
  test(`${name} claims`, async ({ app, api, page }) => {
    await createAnalyzedClaim(api);
    await editResponses<ClaimList>(page, '**/api/claims', list => {
      list.claims = cards.map((card, index) => ({ ...list.claims[0], id: `${index}`, ...card }));
    });
    await app.loadApp();
    await app.captureState(`claims-${name}`, 'Lone Prairie Mutual');
  });
}

test('claim details', async ({ app, api, context }) => {
  await createClaim(api, LONG_CLAIM);
  await app.loadClaim('Documents');
  await app.pressButton(t('claims:edit.title'));
  await app.captureState('claim-details', t('claims:fields.claimNumber'));
  await app.pressButton(t('claims:delete.action'));
  await app.captureState('claim-delete', t('claims:delete.title'));
  await app.closeSheet();
  await app.typeInto(t('claims:fields.clientPhone'), '010-0142');
  await app.pressButton(t('save'));
  await app.captureState('claim-details-invalid', t('validation.phone'));
  await app.closeSheet();
  await app.captureState('claim-details-discard', t('discard.title'));
  await app.pressButton(t('discard.cancel'));
  await app.typeInto(t('claims:fields.clientPhone'), '');
  await context.setOffline(true);
  await app.pressButton(t('save'));
  await app.captureState('claim-details-offline', t('needsConnection'));
});

test('details of an opened claim', async ({ app, api }) => {
  await createOpenedClaim(api, LONG_CLAIM);
  await app.loadClaim('Documents');
  await app.pressButton(t('claims:edit.title'));
  await app.captureState('claim-details-opened', LONG_CLAIM.address!);
});

test('locked tabs', async ({ app, api }) => {
  await createAnalyzedClaim(api, LONG_CLAIM);
  await app.loadClaim('Photos');
  await app.captureState('photos-locked', t('claims:locked.Photos'));
  await app.pressTab(t('claims:tabs.Send'));
  await app.captureState('send-locked', t('claims:locked.Send'));
});
