import { screen, waitFor } from '@testing-library/react-native';

import { buildOpenedClaim, stubClaims } from '../../../../test/builders/claim';
import { buildComparison } from '../../../../test/builders/comparison';
import { listRequestBodies, stubNoResponse, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderClaimTab, typeInto } from '../../../../test/renderApp';
import type { Collection, FollowupDraft, TimelineEvent } from '../../../shared/api';
import { IDLE_POLL_INTERVAL_MS } from '../../../shared/query';

const CLAIM = buildOpenedClaim({ status: 'awaiting_response', sent_at: '2027-01-05T16:00:00Z' });
const COMPLETED_CLAIM = { ...CLAIM, job_completed_at: '2027-01-09T16:00:00Z' };
const PATH = `/claims/${CLAIM.id}`;

const REPLY: TimelineEvent = {
  id: 'event-1',
  at: '2027-01-08T16:00:00Z',
  type: 'insurer_reply',
  sender: 'adjuster@loneprairie.example',
  subject: 'Re: 43-K812',
  text: 'Revised estimate attached. Please send a photo that shows both stories.',
  document_ids: [],
  has_unreadable_attachment: false,
};

beforeEach(() => {
  stubResponse('GET', `${PATH}/timeline`, [REPLY]);
  stubResponse('GET', `${PATH}/comparison`, buildComparison());
});

test('an empty timeline leads to the Send tab', async () => {
  stubResponse('GET', `${PATH}/timeline`, []);
  await renderClaimTab(buildOpenedClaim(), 'Timeline');

  await pressButton('Send the counter');

  expect(screen.getByRole('tab', { name: 'Send' })).toBeSelected();
});

test('a reply opens with its whole text', async () => {
  await renderClaimTab(CLAIM, 'Timeline');

  await pressButton(/Insurer replied/);

  expect(screen.getByText(/shows both stories\.$/)).toBeOnTheScreen();
});

test('a reply that arrives while the timeline is shown updates the claim', async () => {
  stubResponse('GET', `${PATH}/timeline`, []);
  await renderClaimTab({ ...CLAIM, status: 'sent' }, 'Timeline');
  await screen.findByText('Send the counter');

  stubResponse('GET', `${PATH}/timeline`, [REPLY]);
  stubClaims([CLAIM]);

  const timeout = 2 * IDLE_POLL_INTERVAL_MS;
  expect(await screen.findByText('Awaiting', {}, { timeout })).toBeOnTheScreen();
});

test('viewing the timeline marks a new reply as read', async () => {
  await renderClaimTab({ ...CLAIM, has_unread_reply: true }, 'Timeline');

  await waitFor(() => expect(listRequestBodies('POST', `${PATH}/timeline/read`)).toHaveLength(1));
});

test('a reply stays unread while only the stored timeline is shown', async () => {
  const services = await renderClaimTab(CLAIM, 'Timeline');
  await screen.findByText('Insurer replied');
  await screen.unmount();
  stubNoResponse('GET', `${PATH}/timeline`);
  const repliedClaim = { ...CLAIM, has_unread_reply: true, claim_number: '43-K812' };

  await renderClaimTab(repliedClaim, 'Timeline', services);

  await screen.findByText(repliedClaim.claim_number);
  expect(listRequestBodies('POST', `${PATH}/timeline/read`)).toEqual([]);
});

test('a partly approved line shows the granted and the sent quantity', async () => {
  await renderClaimTab(CLAIM, 'Timeline');

  expect(await screen.findByText('10 of 22 LF')).toBeOnTheScreen();
});

test('one tap accepts the proposed status', async () => {
  stubResponse('POST', `${PATH}/status`, undefined);
  await renderClaimTab(CLAIM, 'Timeline');

  await pressButton('Mark as partially approved');

  await waitFor(() =>
    expect(listRequestBodies('POST', `${PATH}/status`)).toEqual([{ status: 'partially_approved' }]),
  );
});

test('a corrected quantity is saved', async () => {
  const path = `${PATH}/comparison/lines/line-1`;
  stubResponse('PUT', path, undefined);
  await renderClaimTab(CLAIM, 'Timeline');
  await pressButton(/Valley metal/);

  await typeInto('Approved quantity', '15,5');
  await pressButton('Save');

  await waitFor(() =>
    expect(listRequestBodies('PUT', path)).toEqual([{ quantity: '15.5', amount: null }]),
  );
});

test('one tap approves a line in full', async () => {
  const path = `${PATH}/comparison/lines/line-1`;
  stubResponse('PUT', path, undefined);
  await renderClaimTab(CLAIM, 'Timeline');
  await pressButton(/Valley metal/);

  await pressButton('Approved in full');

  await waitFor(() => expect(listRequestBodies('PUT', path)).toEqual([{ quantity: '22.00' }]));
});

test.each([
  ['Approved', '22.00'],
  ['Not approved', '0'],
])('one tap marks all unmarked lines as %s', async (label, expectedQuantity) => {
  const [line] = buildComparison().lines;
  const lines = ['line-1', 'line-2'].map(id => ({ ...line, id, grant: null }));
  const paths = lines.map(({ id }) => `${PATH}/comparison/lines/${id}`);
  stubResponse('GET', `${PATH}/comparison`, buildComparison({ lines }));
  paths.forEach(path => stubResponse('PUT', path, undefined));
  await renderClaimTab({ ...CLAIM, status: 'partially_approved' }, 'Timeline');

  await pressButton(`Mark the 2 left as: ${label}`);

  const expectedBody = { quantity: expectedQuantity };
  await waitFor(() =>
    expect(paths.flatMap(path => listRequestBodies('PUT', path))).toEqual([
      expectedBody,
      expectedBody,
    ]),
  );
});

test('a quantity above the sent one is refused beside its field', async () => {
  await renderClaimTab(CLAIM, 'Timeline');
  await pressButton(/Valley metal/);

  await typeInto('Approved quantity', '23');
  await pressButton('Save');

  expect(await screen.findByText('Enter 22 or less.')).toBeOnTheScreen();
});

test('a follow-up is shown for review before it is sent', async () => {
  stubResponse<FollowupDraft>('GET', `${PATH}/followup`, {
    recipient: 'adjuster@loneprairie.example',
    subject: 'Re: 43-K812',
    text: 'We are checking in.',
    in_reply_to: '<1@example>',
  });
  await renderClaimTab({ ...CLAIM, has_due_followup: true }, 'Timeline');

  await pressButton('Prepare a follow-up');

  expect(await screen.findByText('We are checking in.')).toBeOnTheScreen();
  expect(listRequestBodies('POST', `${PATH}/followup`)).toEqual([]);
});

test('a recorded follow-up is confirmed', async () => {
  stubResponse('POST', `${PATH}/followup`, undefined);
  await renderClaimTab({ ...CLAIM, has_due_followup: true }, 'Timeline');

  await pressButton('I already followed up');

  expect(await screen.findByText('Follow-up noted')).toBeOnTheScreen();
});

test('a completed job lists what there is to collect', async () => {
  stubResponse<Collection>('GET', `${PATH}/collection`, {
    total: '3100.00',
    items: [{ kind: 'recoverable_depreciation', description: null, amount: '3100.00' }],
  });

  await renderClaimTab(COMPLETED_CLAIM, 'Timeline');

  expect(await screen.findByText('Recoverable depreciation')).toBeOnTheScreen();
});

test('Mark collected asks to confirm the amount', async () => {
  await renderClaimTab({ ...COMPLETED_CLAIM, collectible_total: '3100.00' }, 'Timeline');

  await pressButton('Mark collected');

  expect(screen.getByText('Did you collect $3,100.00?')).toBeOnTheScreen();
});

test('one tap closes a completed job with nothing to collect', async () => {
  stubResponse('POST', `${PATH}/status`, undefined);
  await renderClaimTab(COMPLETED_CLAIM, 'Timeline');

  await pressButton('Close claim');

  await waitFor(() =>
    expect(listRequestBodies('POST', `${PATH}/status`)).toEqual([{ status: 'closed' }]),
  );
});
