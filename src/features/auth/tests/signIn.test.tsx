import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/builders/user';
import { listRequestBodies, mockApi, stubError, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderApp, renderSignedOutApp, typeInto } from '../../../../test/renderApp';
import type { Session } from '../../../shared/api';

async function submitEmail(email: string) {
  await typeInto('Work email', email);
  await pressButton('Email me a code');
}

async function renderCodeScreen() {
  stubResponse('POST', '/auth/code', undefined);
  stubResponse<Session>('POST', '/auth/verify', { token: 'new-token', user: buildUser() });
  const services = await renderSignedOutApp();
  await submitEmail('office@ridgeline.example');
  return services;
}

test('signing in stores the token in the keychain', async () => {
  const { keychain } = await renderCodeScreen();

  await typeInto('6-digit code', '123456');

  await screen.findByText('No claims yet');
  expect(await keychain.loadSession()).toMatchObject({ token: 'new-token' });
});

test('a pasted code is sent without its spaces', async () => {
  await renderCodeScreen();

  await typeInto('6-digit code', '123 456');

  await screen.findByText('No claims yet');
  expect(listRequestBodies('POST', '/auth/verify')).toMatchObject([{ code: '123456' }]);
});

test('a malformed email is refused without a request', async () => {
  await renderSignedOutApp();

  await submitEmail('office@ridgeline');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email like name@company.com.',
  );
  expect(mockApi.history.post).toEqual([]);
});

test('a wrong code shows the message of the server', async () => {
  await renderCodeScreen();
  stubError('POST', '/auth/verify', 400, { code: 'wrong_code', message: 'That code isn’t right.' });

  await typeInto('6-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent('That code isn’t right.');
});

test('a timeout shows "Needs connection"', async () => {
  mockApi.onPost('/auth/code').timeout();
  await renderSignedOutApp();

  await submitEmail('office@ridgeline.example');

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
});

test('the language can be switched before signing in', async () => {
  await renderSignedOutApp();

  await pressButton('Español');

  expect(await screen.findByRole('button', { name: 'Enviarme un código' })).toBeOnTheScreen();
});

test('a 401 returns to Sign in', async () => {
  stubError('GET', '/claims', 401, { code: 'unauthorized', message: 'Sign in again.' });

  await renderApp();

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});
