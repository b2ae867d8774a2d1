import type { APIRequestContext, Page } from '@playwright/test';

import { listClaims, showClaimTab } from './support/claims';
import { createUniqueEmail, expect, test } from './support/fixtures';
import { mailRevisedEstimate } from './support/inboundMail';
import { createSendableClaim, readMailedPdf } from './support/sending';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createSentClaim(api: APIRequestContext, recipient = createUniqueEmail()) {
  const claim = await createSendableClaim(api);
  await api.post(`claims/${claim.id}/send`, { data: { recipient, idempotency_key: 'first' } });
  await expect.poll(() => listClaims(api)).toMatchObject([{ status: 'sent' }]);
  return claim;
}

async function createRevisedClaim(api: APIRequestContext, recipient?: string) {
  const claim = await createSentClaim(api, recipient);
  await mailRevisedEstimate(api, claim.inbound_email);
  await expect.poll(() => listClaims(api)).toMatchObject([{ has_unread_reply: true }]);
}

async function sendDueFollowup(page: Page, api: APIRequestContext) {
  await api.post('dev/clock', { data: { days: 7 } });
  await showClaimTab(page, 'Timeline');
  await page.getByRole('button', { name: 'Prepare a follow-up' }).click();
  await page.getByRole('button', { name: 'Send follow-up' }).click();
}

async function listMailSubjects(api: APIRequestContext, recipient: string) {
  const messages: { recipient: string; subject: string }[] = await (
    await api.get('dev/mail')
  ).json();
  return messages.filter(mail => mail.recipient === recipient).map(mail => mail.subject);
}

test('forwarded email: a mailed PDF adds a document and a reply to an awaiting claim', async ({
  page,
  api,
}) => {
  await createRevisedClaim(api);

  await showClaimTab(page, 'Timeline');

  await expect(page.getByRole('button', { name: 'Insurer replied' })).toBeVisible();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByText('Forwarded email')).toBeVisible();
  expect(await listClaims(api)).toMatchObject([{ status: 'awaiting_response' }]);
});

test('reminders: on day 3 a notice goes out and the next reminder moves to day 6', async ({
  page,
  api,
  session,
}) => {
  await api.patch('account', { data: { followup_days: 3 } });
  await createSentClaim(api);

  await api.post('dev/clock', { data: { days: 3 } });

  await page.goto('/');
  await expect(page.getByText('Follow up today')).toBeVisible();
  await expect
    .poll(() => listMailSubjects(api, session.user.email))
    .toEqual(['Follow up on 4821 Pecan Hollow Dr']);
  const [claim] = await listClaims(api);
  expect(Date.parse(claim.next_reminder_at!) - Date.parse(claim.sent_at!)).toBe(6 * DAY_MS);
});

test('a reviewed follow-up reaches the adjuster as a reply', async ({ page, api }) => {
  const recipient = createUniqueEmail();
  await createSentClaim(api, recipient);

  await sendDueFollowup(page, api);

  await expect
    .poll(() => listMailSubjects(api, recipient))
    .toContain('Re: 43-K812 - Supplemental estimate No. 1');
});

test('a sent follow-up is confirmed after its sheet closes', async ({ page, api }) => {
  await createSentClaim(api);

  await sendDueFollowup(page, api);

  await expect(page.getByText('Your follow-up is on its way')).toBeVisible();
});

test('the second supplement asks for exactly what a revision left ungranted', async ({
  page,
  api,
}) => {
  const recipient = createUniqueEmail();
  await createRevisedClaim(api, recipient);
  await showClaimTab(page, 'Timeline');

  await page.getByRole('button', { name: 'Ask again for the rest' }).click();
  await page.getByText('2 of 2 lines included').waitFor();
  await page.getByRole('tab', { name: 'Send' }).click();
  await page.getByRole('button', { name: 'Send $1,024.20' }).click();

  await expect.poll(() => listMailSubjects(api, recipient)).toHaveLength(2);
  const text = await readMailedPdf(api, recipient);
  expect(text).toContain('This follows our supplemental estimate No. 1');
  expect(text.match(/[\d.]+ (SQ|LF|EA) \$[\d.]+/g)).toEqual(['28.40 SQ $33.00', '12.00 LF $7.25']);
});

test('job complete: a collection reminder lists the amounts payable on completion', async ({
  page,
  api,
}) => {
  const claim = await createSentClaim(api);
  await api.post(`claims/${claim.id}/status`, { data: { status: 'approved' } });
  await showClaimTab(page, 'Timeline');

  await page.getByRole('button', { name: 'Job complete' }).click();
  await page.getByRole('button', { name: 'Yes, it’s finished' }).click();

  await expect(page.getByText(/^Collection reminder.*Building permit\$250\.00/)).toBeVisible();
});
