import { t } from 'i18next';

import {
  createLargeClaim,
  createLargeSentClaim,
  LONG_COMPANY_NAME,
  SIX_FIGURE_LINE,
  SIX_FIGURE_TOTAL,
} from './support/claims';
import { test } from './support/fixtures';
import { editResponses } from './support/responses';
import type { Findings, SendOverview } from '../../src/shared/api/generated/client';

const PDF_URL_PATTERN = '**/counter/pdf*';

const BLOCKED_STATES = [
  ['send-no-estimate', 'estimate_missing', 'send:status.estimateMissing.title'],
  ['send-unconfirmed', 'lines_unconfirmed', 'send:status.estimateUnconfirmed.title'],
] as const;

const DELIVERY_STATES = [
  ['send-pending', { state: 'sending' }, 'send:status.sending.title'],
  ['send-marked-sent', { recipient: null }, 'send:status.markedSent.title'],
  ['send-bounced', { state: 'bounced' }, 'send:failure.bounced.title'],
  [
    'send-unavailable',
    { state: 'failed', failure_reason: 'unavailable' },
    'send:failure.unavailable.title',
  ],
  [
    'send-refused',
    { state: 'failed', failure_reason: 'refused', failure_detail: '550 5.1.1 User unknown' },
    'send:failure.refused.title',
  ],
] as const;

test('send without data', async ({ app, api }) => {
  await createLargeClaim(api);
  await app.captureQueryStates('send', '**/send', () => app.loadClaim('Send'));
});

test('sending', async ({ app, api, page }) => {
  await createLargeClaim(api);
  await app.loadClaim('Send');
  await page.locator('canvas').waitFor();
  await app.captureState('send-no-company', t('send:company.action'));
  await app.pressButton(t('send:company.action'));
  await app.typeInto(t('settings:company.name'), LONG_COMPANY_NAME);
  await app.pressButton(t('save'));
  await page.getByRole('button', { name: t('send:pdf.share'), disabled: false }).waitFor();
  await app.captureState('send', t('send:send', { amount: SIX_FIGURE_TOTAL }));
  await app.pressButton(t('send:pdf.preview'));
  await page.locator('canvas').nth(1).waitFor();
  await app.captureState('send-preview', t('send:pdf.share'));
  await app.pressButton(t('back'));
  await app.pressButton(t('send:markSent.prompt'));
  await app.captureState('send-mark-sent', t('send:markSent.message'));
  await app.closeSheet();
  await app.pressButton(t('send:send', { amount: SIX_FIGURE_TOTAL }));
  await app.captureState('send-success', t('send:status.sent.title'));
});

test('form problems', async ({ app, api, page, context, locale }) => {
  await api.patch('account', { data: { company_name: LONG_COMPANY_NAME } });
  await createLargeClaim(api);
  await editResponses<SendOverview>(page, '**/send', overview => {
    const { description } = SIX_FIGURE_LINE;
    overview.one_language_edits = [{ description, edited_language: locale === 'en' ? 'es' : 'en' }];
  });
  await app.loadClaim('Send');
  await app.captureState('send-warnings', t('send:summary.replies'));
  await app.typeInto(t('send:recipient.label'), 'claims@');
  await app.pressButton(t('send:send', { amount: SIX_FIGURE_TOTAL }));
  await app.captureState('send-invalid', t('validation.email'));
  await app.typeInto(t('send:recipient.label'), 'claims@loneprairie.example');
  await context.setOffline(true);
  await page.unrouteAll();
  await app.pressButton(t('send:send', { amount: SIX_FIGURE_TOTAL }));
  await app.captureState('send-offline', t('needsConnection'));
});

test('unavailable PDF', async ({ app, api, page }) => {
  await createLargeClaim(api);
  await app.captureQueryStates('send-preview', PDF_URL_PATTERN, async () => {
    await app.loadClaim('Send');
    await app.pressButton(t('send:pdf.preview'));
  });
  await app.pressButton(t('back'));
  await app.captureState('send-pdf-error', t('needsConnection'));
  await page.route(PDF_URL_PATTERN, () => {});
  await app.pressButton(t('send:pdf.reload'));
  await app.captureState('send-pdf-loading', t('send:pdf.preparing'));
});

test('PDF that the viewer cannot show', async ({ app, api, page }) => {
  await createLargeClaim(api);
  await page.route(PDF_URL_PATTERN, async route =>
    route.fulfill({ response: await route.fetch(), body: 'Not a PDF' }),
  );
  await app.loadClaim('Send');
  await app.pressButton(t('send:pdf.preview'));
  await app.captureState('send-preview-unviewable', t('send:pdf.unviewable.title'));
});

test('blocked send', async ({ app, api, page }) => {
  await createLargeClaim(api);
  for (const [stateName, blocker, titleKey] of BLOCKED_STATES) {
    await editResponses<Findings>(page, '**/findings', findings => {
      findings.blocker = blocker;
    });
    await app.loadClaim('Send');
    await app.captureState(stateName, t(titleKey));
  }
});

test('delivery', async ({ app, api, page }) => {
  await createLargeSentClaim(api);
  for (const [stateName, changes, titleKey] of DELIVERY_STATES) {
    await editResponses<SendOverview>(page, '**/send', ({ revisions: [revision] }) => {
      Object.assign(revision, changes);
    });
    await app.loadClaim('Send');
    if (titleKey.startsWith('send:failure')) {
      await page.locator('canvas').waitFor();
    }
    await app.captureState(stateName, t(titleKey));
  }
});
