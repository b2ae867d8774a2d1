import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPurchase } from '../../../../test/builders/credits';
import { createFakeServices } from '../../../../test/fakes/services';
import { listRequestBodies, stubResponse } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';

async function renderLaunchedApp(services = createFakeServices()) {
  await renderApp(services);
  await screen.findByText('No claims yet');
  return services;
}

beforeEach(() => stubResponse('POST', '/purchases', buildPurchase()));

test('a purchase interrupted by a crash is submitted and finished at launch', async () => {
  const services = createFakeServices();
  await services.billing.purchaseProduct('credits_5', 'user-1');

  await renderApp(services);

  await waitFor(() => expect(services.billing.unfinishedTransactions).toEqual([]));
  expect(listRequestBodies('POST', '/purchases')).toMatchObject([{ product_id: 'credits_5' }]);
});

test('an unfinished purchase is finished on foreground', async () => {
  const { billing } = await renderLaunchedApp();
  await act(() => focusManager.setFocused(false));
  await billing.purchaseProduct('credits_5', 'user-1');

  await act(() => focusManager.setFocused(true));

  await waitFor(() => expect(billing.unfinishedTransactions).toEqual([]));
});

test('an unfinished purchase is finished when the connection returns', async () => {
  const { billing, setOnline } = await renderLaunchedApp();
  await act(() => setOnline(false));
  await billing.purchaseProduct('credits_5', 'user-1');

  await act(() => setOnline(true));

  await waitFor(() => expect(billing.unfinishedTransactions).toEqual([]));
});

test('a purchase approved while the app is open is finished', async () => {
  const { billing } = await renderLaunchedApp();

  await act(() => billing.deliverTransaction('credits_5', 'user-1'));

  await waitFor(() => expect(billing.unfinishedTransactions).toEqual([]));
});

describe('after the server has failed a transaction', () => {
  async function renderWithFailedTransaction() {
    stubResponse('POST', '/purchases', buildPurchase({ status: 'failed' }));
    const services = createFakeServices();
    await services.billing.purchaseProduct('credits_5', 'user-1');
    await renderLaunchedApp(services);
    await waitFor(() => expect(listRequestBodies('POST', '/purchases')).toHaveLength(1));
    stubResponse('POST', '/purchases', buildPurchase());
    return services;
  }

  test('a foreground submits only the other transactions', async () => {
    const { billing } = await renderWithFailedTransaction();
    await act(() => focusManager.setFocused(false));
    await billing.purchaseProduct('credits_1', 'user-1');

    await act(() => focusManager.setFocused(true));

    await waitFor(() =>
      expect(listRequestBodies('POST', '/purchases')).toMatchObject([
        { product_id: 'credits_5' },
        { product_id: 'credits_1' },
      ]),
    );
  });

  test('the next launch can still credit it', async () => {
    const services = await renderWithFailedTransaction();
    await screen.unmount();

    await renderApp(services);

    await waitFor(() => expect(services.billing.unfinishedTransactions).toEqual([]));
    expect(listRequestBodies('POST', '/purchases')).toHaveLength(2);
  });
});
