import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderSettings } from './renderSettings';
import { buildUser } from '../../../../test/builders/user';
import { createFakeServices } from '../../../../test/fakes/services';
import { listRequestBodies, mockApi, stubResponse } from '../../../../test/mockApi';
import { pressButton } from '../../../../test/renderApp';
import { WriteQueue } from '../../../shared/offline/WriteQueue';

describe('preferences', () => {
  async function selectSpanish() {
    await pressButton(/^Language/);
    stubResponse('PATCH', '/account', buildUser({ language: 'es' }));
    stubResponse('GET', '/account', buildUser({ language: 'es' }));
    await fireEvent(screen.getByLabelText('Language'), 'valueChange', 'es');
    await pressButton('Save');
  }

  test('selecting Spanish translates the app', async () => {
    await renderSettings();

    await selectSpanish();

    expect(await screen.findByText('Mis precios')).toBeOnTheScreen();
  });

  test('the selected language is saved to the account', async () => {
    await renderSettings();

    await selectSpanish();

    await screen.findByText('Mis precios');
    expect(listRequestBodies('PATCH', '/account')).toEqual([{ language: 'es' }]);
  });

  test('the stepper changes the reminder interval', async () => {
    stubResponse('PATCH', '/account', buildUser({ followup_days: 8 }));
    await renderSettings();
    await pressButton(/^Remind me after/);

    await pressButton('Increase Days');
    await pressButton('Save');

    await waitFor(() => expect(screen.queryByText('Days')).toBeNull());
    expect(listRequestBodies('PATCH', '/account')).toEqual([{ followup_days: 8 }]);
  });

  test.each([
    ['3 days', 'Decrease Days'],
    ['30 days', 'Increase Days'],
  ])('the reminder interval stops at %s', async (limit, buttonName) => {
    await renderSettings();
    await pressButton(/^Remind me after/);

    await userEvent.press(screen.getByRole('radio', { name: limit }));

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });
});

test('the licenses link to the terms of Google Maps', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderSettings();
  await pressButton('Data and licenses');

  await pressButton('Google Maps terms');

  expect(openUrl).toHaveBeenCalledWith('https://maps.google.com/help/terms_maps/');
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton(/^Sign out/);
    await pressButton('Sign out of this phone');
    await screen.findByLabelText('Work email');
  }

  beforeEach(() => stubResponse('DELETE', '/auth/session', undefined));

  test('revokes the token', async () => {
    await renderSettings();

    await signOut();

    expect(listRequestBodies('DELETE', '/auth/session')).toHaveLength(1);
  });

  test('removes the cache, files and notifications from the phone', async () => {
    const services = await renderSettings();
    services.notifications.replaceScheduled.mockClear();

    await signOut();

    expect(await services.openStorage('user-user-1').getAllKeys()).toEqual([]);
    expect(services.fileSystem.deleteUserFiles).toHaveBeenCalledWith('user-1');
    expect(services.notifications.replaceScheduled).toHaveBeenLastCalledWith([]);
  });

  test('works without a connection or a cached account', async () => {
    mockApi.onGet('/account').networkError();
    mockApi.onDelete('/auth/session').networkError();
    const { keychain } = await renderSettings();

    await signOut();

    expect(await keychain.loadSession()).toBeNull();
  });

  test('warns of edits that have not synced', async () => {
    const services = createFakeServices();
    const sendWrite = jest.fn().mockRejectedValue(new Error('Network Error'));
    const queue = new WriteQueue(services.openStorage('user-user-1'), sendWrite);
    await queue.submitWrite({ kind: 'edit', claimId: 'claim-1', targetId: 'pitch', payload: {} });
    await renderSettings(services);

    await pressButton(/^Sign out/);

    expect(screen.getByText(/^1 edit or photo on this phone hasn’t synced/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('states the credits forfeited', async () => {
    await renderSettings();

    await pressButton('Delete account');

    expect(await screen.findByText('You will lose 5 unused credits')).toBeOnTheScreen();
  });

  test('ends the session', async () => {
    stubResponse('DELETE', '/account', undefined);
    const { keychain } = await renderSettings();
    await pressButton('Delete account');

    await pressButton('Delete permanently');

    await screen.findByLabelText('Work email');
    expect(await keychain.loadSession()).toBeNull();
  });

  test('keeps the session when the server is unreachable', async () => {
    mockApi.onDelete('/account').networkError();
    const { keychain } = await renderSettings();
    await pressButton('Delete account');

    await pressButton('Delete permanently');

    await screen.findByText('Needs connection');
    expect(await keychain.loadSession()).not.toBeNull();
  });
});
