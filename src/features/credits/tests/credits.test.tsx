import { act, screen, userEvent } from '@testing-library/react-native';

import { buildPurchase, stubCredits } from '../../../../test/builders/credits';
import { buildUser } from '../../../../test/builders/user';
import type { FakeOutcome } from '../../../../test/fakes/FakeStore';
import { createFakeServices } from '../../../../test/fakes/services';
import { listRequestBodies, mockApi, stubError, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderApp } from '../../../../test/renderApp';

const BUY_LABEL = 'Buy 5 credits for $119.99';
const REFUSAL = {
  code: 'receipt_of_other_account',
  message: 'This purchase belongs to another account.',
};

async function renderCredits(nextOutcome: FakeOutcome = 'succeeded') {
  const services = createFakeServices();
  services.billing.nextOutcome = nextOutcome;
  await renderApp(services);
  await userEvent.press(await screen.findByLabelText('Credits'));
  return services;
}

async function startPendingPurchase() {
  stubResponse('POST', '/purchases', buildPurchase({ status: 'pending' }));
  const services = await renderCredits('pending');
  await pressButton(BUY_LABEL);
  await screen.findByText('Confirming your payment');
  return services;
}

beforeEach(() => {
  stubCredits();
  stubResponse('POST', '/purchases', buildPurchase());
});

test('a pack shows its price per credit', async () => {
  await renderCredits();

  expect(await screen.findByText('$24.00 each')).toBeOnTheScreen();
});

test('the history lists refunds, spends and purchases', async () => {
  const purchase = buildPurchase();
  const { created_at } = purchase;
  stubCredits([
    { kind: 'refund', id: 'refund-1', purchase_id: purchase.id, deducted_count: 4, created_at },
    {
      kind: 'spend',
      id: 'spend-1',
      claim_id: 'claim-1',
      claim_address: '117 Cedar Bluff Ct, Moore, OK',
      created_at,
    },
    { kind: 'purchase', ...purchase },
  ]);

  await renderCredits();

  const [refundRow, spendRow, purchaseRow] = await screen.findAllByRole('listitem');
  expect(refundRow).toHaveTextContent(/Purchase refunded.*−4/);
  expect(spendRow).toHaveTextContent(/Opened 117 Cedar Bluff Ct.*−1/);
  expect(purchaseRow).toHaveTextContent(/5 credits.*\$119\.99.*Succeeded/);
});

test('a succeeded purchase shows the new balance', async () => {
  await renderCredits();
  await screen.findByLabelText(BUY_LABEL);
  stubResponse('GET', '/account', buildUser({ credit_balance: 10 }));

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('10 credits')).toBeOnTheScreen();
});

test('a purchase submits a receipt bound to the user', async () => {
  await renderCredits();

  await pressButton(BUY_LABEL);

  await screen.findByText('5 credits added');
  expect(listRequestBodies('POST', '/purchases')).toEqual([
    { provider: 'app_store', product_id: 'credits_5', receipt: expect.stringContaining('user-1') },
  ]);
});

test('a succeeded purchase is finished in the store', async () => {
  const { billing } = await renderCredits();

  await pressButton(BUY_LABEL);

  await screen.findByText('5 credits added');
  expect(billing.unfinishedTransactions).toEqual([]);
});

test('a pending purchase shows a spinner', async () => {
  await startPendingPurchase();

  expect(screen.getByLabelText(BUY_LABEL)).toBeBusy();
});

test('a pending purchase stays unfinished', async () => {
  const { billing } = await startPendingPurchase();

  expect(billing.unfinishedTransactions).toHaveLength(1);
});

test('a pending purchase is polled until it succeeds', async () => {
  await startPendingPurchase();

  stubResponse('POST', '/purchases', buildPurchase());

  expect(await screen.findByText('5 credits added')).toBeOnTheScreen();
});

test('a failed purchase shows the message of the provider', async () => {
  const purchase = buildPurchase({ status: 'failed', failure_message: 'Your card has expired.' });
  stubResponse('POST', '/purchases', purchase);
  await renderCredits('failed');

  await pressButton(BUY_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Your card has expired\./);
});

test('a refused receipt shows the reason', async () => {
  stubError('POST', '/purchases', 409, REFUSAL);
  await renderCredits();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(REFUSAL.message)).toBeOnTheScreen();
});

test('a refused receipt stays unfinished', async () => {
  stubError('POST', '/purchases', 409, REFUSAL);
  const { billing } = await renderCredits();

  await pressButton(BUY_LABEL);

  await screen.findByRole('alert');
  expect(billing.unfinishedTransactions).toHaveLength(1);
});

test('a server outage after payment shows the purchase as pending', async () => {
  stubError('POST', '/purchases', 500, { code: 'internal', message: 'Something went wrong.' });
  await renderCredits();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
});

test('a rate limit after payment shows the purchase as pending', async () => {
  stubError('POST', '/purchases', 429, { code: 'too_many_pending_purchases', message: 'Wait.' });
  await renderCredits();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
});

test('a connection failure after payment keeps the purchase', async () => {
  mockApi.onPost('/purchases').networkError();
  const { billing } = await renderCredits();

  await pressButton(BUY_LABEL);

  await screen.findByText(/Your purchase is saved/);
  expect(billing.unfinishedTransactions).toHaveLength(1);
});

test('a pack whose receipt has not reached the server cannot be bought again', async () => {
  mockApi.onPost('/purchases').networkError();
  await renderCredits();

  await pressButton(BUY_LABEL);

  await screen.findByText(/Your purchase is saved/);
  expect(screen.getByLabelText(BUY_LABEL)).toBeDisabled();
});

test.each([
  ['canceled', 'Purchase canceled'],
  ['deferred', 'Sent for approval'],
] as const)('a %s purchase submits no receipt', async (outcome, expectedTitle) => {
  await renderCredits(outcome);

  await pressButton(BUY_LABEL);

  await screen.findByText(expectedTitle);
  expect(listRequestBodies('POST', '/purchases')).toEqual([]);
});

test('leaving the tab clears the result of a purchase', async () => {
  await renderCredits('canceled');
  await pressButton(BUY_LABEL);
  await screen.findByText('Purchase canceled');

  await userEvent.press(screen.getByLabelText('Claims'));
  await userEvent.press(screen.getByLabelText('Credits'));

  await screen.findByLabelText(BUY_LABEL);
  expect(screen.queryByText('Purchase canceled')).toBeNull();
});

test('Retry loads the packs after the store was unavailable', async () => {
  const { billing } = await renderCredits('unavailable');
  await screen.findByText('The store isn’t available');
  billing.nextOutcome = 'succeeded';

  await pressButton('Retry');

  expect(await screen.findByLabelText(BUY_LABEL)).toBeOnTheScreen();
});

test('a server error in place of the packs shows the message of the server', async () => {
  stubError('GET', '/credits/packs', 500, { code: 'internal', message: 'Our server failed.' });

  await renderCredits();

  expect(await screen.findByText('Our server failed.')).toBeOnTheScreen();
});

test('buying needs a connection', async () => {
  const services = await renderCredits();
  await screen.findByLabelText(BUY_LABEL);

  await act(() => services.setOnline(false));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText(BUY_LABEL)).toBeDisabled();
});
