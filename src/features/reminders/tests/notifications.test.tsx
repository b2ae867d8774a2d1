import { act, screen, waitFor } from '@testing-library/react-native';

import { buildOpenedClaim, stubClaims } from '../../../../test/builders/claim';
import { createFakeServices } from '../../../../test/fakes/services';
import { listRequestBodies, stubError, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderApp, renderClaimTab } from '../../../../test/renderApp';

const CLAIM = buildOpenedClaim({ status: 'sent', next_reminder_at: '2100-01-01T00:00:00.5Z' });

function createServices(hasPermission: boolean) {
  const services = createFakeServices();
  services.notifications.hasPermission.mockResolvedValue(hasPermission);
  return services;
}

beforeEach(() => stubClaims([CLAIM]));

test('a reminder is scheduled under the identifier of its push', async () => {
  const { notifications } = await renderApp(createServices(true));

  await waitFor(() =>
    expect(notifications.replaceScheduled).toHaveBeenCalledWith([
      expect.objectContaining({ id: 'followup-claim-1-4102444800' }),
    ]),
  );
});

test('the push token is registered with the server', async () => {
  const services = createServices(true);
  const device = { token: 'a1b2', environment: 'sandbox' };
  services.notifications.getPushDevice.mockResolvedValue(device);

  await renderApp(services);

  await waitFor(() => expect(listRequestBodies('PUT', '/push-device')).toEqual([device]));
});

test('without permission, a due reminder shows only in the app', async () => {
  stubClaims([{ ...CLAIM, has_due_followup: true }]);

  const { notifications } = await renderApp(createServices(false));

  expect(await screen.findByText('Follow up today')).toBeOnTheScreen();
  expect(notifications.replaceScheduled).not.toHaveBeenCalled();
});

describe('turning notifications on from the timeline', () => {
  async function renderTimelineWithoutPermission() {
    const event = { id: 'event-1', at: '2027-01-08T16:00:00Z', type: 'followup', recipient: null };
    stubResponse('GET', `/claims/${CLAIM.id}/timeline`, [event]);
    return renderClaimTab(CLAIM, 'Timeline', createServices(false));
  }

  test('schedules the reminders if the prompt is accepted', async () => {
    const { notifications } = await renderTimelineWithoutPermission();

    await pressButton(/Turn on notifications/);

    await waitFor(() => expect(notifications.replaceScheduled).toHaveBeenCalled());
  });

  test('opens the settings of the phone if the permission stays denied', async () => {
    const { notifications, openPermissionSettings } = await renderTimelineWithoutPermission();
    notifications.requestPermission.mockResolvedValue(false);

    await pressButton(/Turn on notifications/);

    await waitFor(() => expect(openPermissionSettings).toHaveBeenCalled());
  });
});

test('tapping a notification opens the timeline of its claim', async () => {
  const services = await renderApp();
  await screen.findByText('4821 Pecan Hollow Dr');

  await act(() => services.tapNotification(CLAIM.id));

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeSelected();
});

test('the tap that launched the app opens the timeline of its claim', async () => {
  const services = createFakeServices();
  services.notifications.subscribeToTaps.mockImplementationOnce(listener => {
    listener(CLAIM.id);
    return jest.fn();
  });

  await renderApp(services);

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeSelected();
});

test('a tap refetches a claim that is already on screen', async () => {
  const services = await renderClaimTab(CLAIM, 'Timeline');
  stubClaims([{ ...CLAIM, claim_number: '43-K812' }]);

  await act(() => services.tapNotification(CLAIM.id));

  expect(await screen.findByText('43-K812')).toBeOnTheScreen();
});

test('the end of a session cancels its scheduled notifications', async () => {
  stubError('GET', '/claims', 401, { code: 'unauthorized', message: 'Sign in again.' });

  const { notifications } = await renderApp(createServices(true));

  await waitFor(() => expect(notifications.replaceScheduled).toHaveBeenLastCalledWith([]));
});
