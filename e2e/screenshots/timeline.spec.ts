import { t } from 'i18next';

import { ADJUSTER_EMAIL, createLargeClaim, createLargeSentClaim } from './support/claims';
import { test } from './support/fixtures';
import { editResponses } from './support/responses';
import type {
  Claim,
  Collection,
  Comparison,
  TimelineEvent,
} from '../../src/shared/api/generated/client';
import { expect } from '../support/fixtures';

test('timeline without data', async ({ app, api, page }) => {
  await createLargeClaim(api);
  await app.captureQueryStates('timeline', '**/timeline', () => app.loadClaim('Timeline'));
  await page.unrouteAll();
  await app.pressButton(t('retry'));
  await app.captureState('timeline-unsent', t('timeline:empty.title'));
});

test('waiting for a reply', async ({ app, api, context }) => {
  await createLargeSentClaim(api);
  await app.loadClaim('Timeline');
  await app.captureState('timeline-notifications-denied', t('reminders:permission.action'));
  await context.grantPermissions(['notifications']);
  await app.loadClaim('Timeline');
  await app.captureState('timeline', t('timeline:comparison.requested'));
  await context.setOffline(true);
  await app.captureState('timeline-offline', t('timeline:events.sent'));
});

test('follow-up without a recipient', async ({ app, api, page }) => {
  await createLargeSentClaim(api);
  await api.post('dev/clock', { data: { days: 7 } });
  await page.route('**/followup', route => route.fulfill({ json: null }));
  await app.loadClaim('Timeline');
  await app.captureState('timeline-followup-portal', t('timeline:followup.portalMessage'));
});

test('follow-up draft without data', async ({ app, api }) => {
  await createLargeSentClaim(api);
  await api.post('dev/clock', { data: { days: 7 } });
  await app.captureQueryStates('timeline-followup', '**/followup', async () => {
    await app.loadClaim('Timeline');
    await app.pressButton(t('timeline:followup.prepare'));
  });
});

test('mail problems', async ({ app, api, page }) => {
  await createLargeSentClaim(api);
  await editResponses<TimelineEvent[]>(page, '**/timeline', events => {
    const { at } = events[0];
    const mail = {
      at,
      sender: ADJUSTER_EMAIL,
      subject: 'Re: 43-K812',
      document_ids: [],
      has_unreadable_attachment: true,
    };
    events.unshift(
      { id: 'event-1', type: 'followup_failure', at, recipient: ADJUSTER_EMAIL },
      { id: 'event-2', type: 'automatic_reply', ...mail, text: 'I am out until Monday.' },
      { id: 'event-3', type: 'bounce', ...mail, text: '552 Mailbox full' },
    );
  });
  await app.loadClaim('Timeline');
  await app.captureState('timeline-mail-problems', t('timeline:events.automatic_reply'));
  await app.pressButton(t('timeline:events.automatic_reply'));
  await app.captureState('timeline-mail-unreadable', t('timeline:mail.unreadable'));
});

test('follow-up', async ({ app, api }) => {
  await createLargeSentClaim(api);
  await api.post('dev/clock', { data: { days: 7 } });
  await app.loadClaim('Timeline');
  await app.captureState('timeline-followup-due', t('timeline:followup.title'));
  await app.pressButton(t('timeline:followup.prepare'));
  await app.captureState(
    'timeline-followup-draft',
    t('timeline:mail.to', { address: ADJUSTER_EMAIL }),
  );
  await app.pressButton(t('timeline:followup.send'));
  await app.captureState('timeline-followup-sent', t('timeline:followup.queued'));
  await app.pressButton(t('timeline:comparison.markLines'));
  await app.captureState('timeline-unmarked', t('timeline:comparison.unmarkedHint'));
  await app.captureState('timeline-unmarked-actions', t('timeline:unmarkedLines.denied'));
  await app.pressButton(t('timeline:changeStatus'));
  await app.captureState('timeline-status', t('save'));
});

test('revised estimate', async ({ app, api }) => {
  const claimPath = await createLargeSentClaim(api);
  await api.post(`dev/${claimPath}/reply`, { data: { has_revised_estimate: true } });
  await expect
    .poll(async () => (await api.get(`${claimPath}/comparison`)).json())
    .toMatchObject({ revised_document_id: expect.any(String) });
  await app.loadClaim('Timeline');
  await app.captureState('timeline-comparison', t('timeline:comparison.title'));
  await app.pressButton('$185,437.50');
  await app.typeInto(t('timeline:grant.quantity'), '48.25');
  await app.captureState('timeline-grant', t('timeline:grant.amount'));
  await app.pressButton(t('save'));
  await app.captureState(
    'timeline-comparison-actions',
    t('timeline:comparison.accept.partially_approved'),
  );
  await app.pressButton(t('timeline:events.insurer_reply'));
  await app.captureState('timeline-mail', 'Revised estimate.pdf');
  await app.closeSheet();
  await app.pressTab(t('claims:tabs.Send'));
  await app.captureState('send-granted', t('send:status.granted.title'));
  await app.pressButton(t('send:actions.showTimeline'));
  await app.pressButton(t('timeline:comparison.askAgain'));
  await app.pressButton(t('counter:next.Photos'));
  await app.pressTab(t('claims:tabs.Timeline'));
  await app.captureState('timeline-superseded', t('timeline:comparison.continue', { number: 2 }));
});

test('revised estimate that does not reconcile', async ({ app, api, page }) => {
  await createLargeSentClaim(api);
  await editResponses<Comparison>(page, '**/comparison', comparison => {
    comparison.needs_line_confirmation = true;
  });
  await app.loadClaim('Timeline');
  await app.captureState('timeline-unconfirmed', t('timeline:comparison.unconfirmed'));
});

test('denial', async ({ app, api }) => {
  const claimPath = await createLargeSentClaim(api);
  await api.post(`${claimPath}/status`, { data: { status: 'denied' } });
  await app.loadClaim('Timeline');
  await app.captureState('timeline-denied', t('timeline:comparison.revise'));
});

test('nothing to collect', async ({ app, api, page }) => {
  const claimPath = await createLargeSentClaim(api);
  await editResponses<Claim>(page, `**/${claimPath}`, claim => {
    claim.job_completed_at = claim.sent_at;
    claim.collectible_total = '0';
  });
  await editResponses<Collection>(page, '**/collection', collection => {
    collection.items = [];
  });
  await app.loadClaim('Timeline');
  await app.captureState('timeline-nothing-withheld', t('timeline:collection.nothingWithheld'));
});

test('collection', async ({ app, api }) => {
  const claimPath = await createLargeSentClaim(api);
  await api.post(`${claimPath}/status`, { data: { status: 'approved' } });
  await app.loadClaim('Timeline');
  await app.pressButton(t('timeline:completion.action'));
  await app.captureState('timeline-job-complete', t('timeline:completion.title'));
  await app.pressButton(t('timeline:completion.confirm'));
  await app.captureState('timeline-collection', t('timeline:collection.hint'));
  await app.pressButton(t('timeline:collection.mark'));
  await app.captureState('timeline-collection-confirm', t('timeline:collection.confirmMessage'));
  await app.pressButton(t('timeline:collection.confirm'));
  await app.captureState('timeline-collected', t('timeline:closeClaim'));
  await app.pressButton(t('timeline:closeClaim'));
  await app.captureState('timeline-closed', t('timeline:reopen'));
  await app.captureState('timeline-events', t('timeline:events.collectionReminder'));
  await app.pressTab(t('claims:tabs.Send'));
  await app.captureState('send-closed', t('send:status.closed.title'));
});
