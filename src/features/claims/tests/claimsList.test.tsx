import { screen, userEvent } from '@testing-library/react-native';

import { buildClaim, stubClaims } from '../../../../test/builders/claim';
import { mockApi } from '../../../../test/mockApi';
import { pressButton, renderApp, typeInto } from '../../../../test/renderApp';

const DRAFT_CLAIM = buildClaim({ id: 'draft', address: '117 Cedar Bluff Ct, Moore, OK 73160' });
const SENT_CLAIM = buildClaim({
  id: 'sent',
  status: 'sent',
  client_name: 'Inés Quintana',
  recoverable_total: '4644.50',
});

test('a card shows the recoverable amount', async () => {
  stubClaims([SENT_CLAIM]);

  await renderApp();

  expect(await screen.findByRole('button', { name: /Pecan Hollow/ })).toHaveTextContent(
    /\$4,644\.50/,
  );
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
