import { screen, waitFor } from '@testing-library/react-native';

import { buildClaim, buildOpenedClaim, stubClaims } from '../../../test/builders/claim';
import { buildCounter } from '../../../test/builders/counter';
import { listRequestBodies, mockApi, stubResponse } from '../../../test/mockApi';
import { pressButton, renderApp } from '../../../test/renderApp';

const CLAIM = buildOpenedClaim({ recoverable_total: buildCounter().recoverable_total });
/** Claims are prefetched in order, so its request follows those of the claims before it. */
const LAST_CLAIM = buildOpenedClaim({ id: 'last-claim' });

function listCounterRequests(claimId: string) {
  return listRequestBodies('GET', `/claims/${claimId}/counter`);
}

async function prefetchCounterAndUnmount() {
  stubClaims([CLAIM]);
  stubResponse('GET', `/claims/${CLAIM.id}/counter`, buildCounter());
  const services = await renderApp();
  const storage = services.openStorage('user-user-1');
  await waitFor(async () =>
    expect(await storage.getAllKeys()).toContainEqual(expect.stringContaining('counter')),
  );
  await screen.unmount();
  mockApi.resetHistory();
  return services;
}

test('a counter never viewed on this phone opens without a connection', async () => {
  const services = await prefetchCounterAndUnmount();
  mockApi.reset();
  mockApi.onAny().networkError();
  await renderApp(services);

  await pressButton(/4821 Pecan Hollow Dr/);

  expect(await screen.findByText('The estimate lists no drip edge.')).toBeOnTheScreen();
});

test('a stored counter is fetched again when its total has changed', async () => {
  const services = await prefetchCounterAndUnmount();
  stubClaims([{ ...CLAIM, recoverable_total: '900.00' }]);

  await renderApp(services);

  await waitFor(() => expect(listCounterRequests(CLAIM.id)).toHaveLength(1));
});

test('a stored counter with the same total is not fetched again', async () => {
  const services = await prefetchCounterAndUnmount();
  stubClaims([CLAIM, LAST_CLAIM]);

  await renderApp(services);

  await waitFor(() => expect(listCounterRequests(LAST_CLAIM.id)).toHaveLength(1));
  expect(listCounterRequests(CLAIM.id)).toEqual([]);
});

test('the counter of an unopened claim is not requested', async () => {
  const unopenedClaim = buildClaim();
  stubClaims([unopenedClaim, LAST_CLAIM]);

  await renderApp();

  await waitFor(() => expect(listCounterRequests(LAST_CLAIM.id)).toHaveLength(1));
  expect(listCounterRequests(unopenedClaim.id)).toEqual([]);
});
