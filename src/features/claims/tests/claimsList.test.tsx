import { screen, userEvent } from '@testing-library/react-native';

import { buildClaim, stubClaims } from '../../../../test/builders/claim';
import { mockApi } from '../../../../test/mockApi';
import { pressButton, renderApp, typeInto } from '../../../../test/renderApp';
import type { ClaimDetail } from '../../../shared/api';

const DRAFT_CLAIM = buildClaim({ id: 'draft', address: '117 Cedar Bluff Ct, Moore, OK 73160' });
const SENT_CLAIM = buildClaim({ id: 'sent', status: 'sent', client_name: 'Inés Quintana' });

test.each<[string, Partial<ClaimDetail>]>([
  ['$4,644.50', { status: 'opened', recoverable_total: '4644.50' }],
  ['$861.00', { status: 'sent', recoverable_total: '4644.50', ungranted_total: '861.00' }],
  ['$3,783.50', { status: 'approved', recoverable_total: '4644.50', approved_total: '3783.50' }],
  ['Add the estimate', { status: 'draft' }],
  ['Answer the roof questions', { status: 'draft', baseline_document_id: 'document-1' }],
  ['5 findings', { status: 'analyzed', finding_count: 5 }],
  ['Follow up May 14, 2024', { status: 'sent', next_reminder_at: '2024-05-14T12:00:00' }],
  ['Follow up today', { status: 'sent', has_due_followup: true }],
  ['New reply', { status: 'awaiting_response', has_due_followup: true, has_unread_reply: true }],
  ['$250.00 on completion', { status: 'approved', collectible_total: '250.00' }],
])('a card shows "%s" for %j', async (expectedText, overrides) => {
  stubClaims([buildClaim(overrides)]);

  await renderApp();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a status filter hides the other claims', async () => {
  stubClaims([DRAFT_CLAIM, SENT_CLAIM]);
  await renderApp();

  await userEvent.press(await screen.findByRole('radio', { name: 'Draft 1' }));

  expect(screen.getByText('117 Cedar Bluff Ct')).toBeOnTheScreen();
  expect(screen.queryByText('4821 Pecan Hollow Dr')).toBeNull();
});

test('search ignores case and accents', async () => {
  stubClaims([DRAFT_CLAIM, SENT_CLAIM]);
  await renderApp();
  await pressButton('Search claims');

  await typeInto('Search claims', 'INES');

  expect(screen.getByText('4821 Pecan Hollow Dr')).toBeOnTheScreen();
  expect(screen.queryByText('117 Cedar Bluff Ct')).toBeNull();
});

test('a search hides the totals', async () => {
  stubClaims([DRAFT_CLAIM]);
  await renderApp();
  await screen.findByText('Still to recover');

  await pressButton('Search claims');

  expect(screen.queryByText('Still to recover')).toBeNull();
});

test('Retry loads the list after a connection failure', async () => {
  mockApi.onGet('/claims').networkError();
  await renderApp();
  await screen.findByText('Needs connection');
  stubClaims([DRAFT_CLAIM]);

  await pressButton('Retry');

  expect(await screen.findByText('117 Cedar Bluff Ct')).toBeOnTheScreen();
});

test('the list opens from storage after a restart without a connection', async () => {
  stubClaims([DRAFT_CLAIM]);
  const services = await renderApp();
  await screen.findByText('117 Cedar Bluff Ct');
  await screen.unmount();
  mockApi.onGet('/claims').networkError();

  await renderApp(services);

  await screen.findByText(/No connection/);
  expect(screen.getByText('117 Cedar Bluff Ct')).toBeOnTheScreen();
});

test('another account on the same phone does not see the stored list', async () => {
  stubClaims([DRAFT_CLAIM]);
  const services = await renderApp();
  await screen.findByText('117 Cedar Bluff Ct');
  await screen.unmount();
  mockApi.onGet('/claims').networkError();
  await services.keychain.saveSession({ userId: 'other-user', token: 'other-token' });

  await renderApp(services);

  await screen.findByText('Needs connection');
  expect(screen.queryByText('117 Cedar Bluff Ct')).toBeNull();
});
