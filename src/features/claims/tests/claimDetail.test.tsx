import { screen, waitFor } from '@testing-library/react-native';

import { buildClaim, stubClaims } from '../../../../test/builders/claim';
import { listRequestBodies, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderClaimTab, typeInto } from '../../../../test/renderApp';

const CLAIM = buildClaim();
const CLAIM_PATH = `/claims/${CLAIM.id}`;

test('a locked tab explains what opening the claim gives', async () => {
  await renderClaimTab(CLAIM, 'Counter');

  expect(await screen.findByText(/quantity, price and justification/)).toBeOnTheScreen();
});

test('a corrected claim number is saved', async () => {
  stubResponse('PATCH', CLAIM_PATH, CLAIM);
  await renderClaimTab(CLAIM, 'Counter');
  await pressButton('Claim details');

  await typeInto('Claim number', '43-K812');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Claim number')).toBeNull());
  expect(listRequestBodies('PATCH', CLAIM_PATH)).toMatchObject([{ claim_number: '43-K812' }]);
});

test('closing an edited form asks first', async () => {
  await renderClaimTab(CLAIM, 'Counter');
  await pressButton('Claim details');
  await typeInto('Claim number', '43');

  await pressButton('Close');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

async function deleteClaim() {
  stubResponse('DELETE', CLAIM_PATH, undefined);
  await pressButton('Claim details');
  await pressButton('Delete claim');
  stubClaims([]);
  await pressButton('Yes, delete');
}

test('deleting a claim returns to the list without it', async () => {
  await renderClaimTab(CLAIM, 'Counter');

  await deleteClaim();

  expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
});

test('an unsaved roof answer does not keep a deleted claim on screen', async () => {
  await renderClaimTab(CLAIM, 'Roof');
  await typeInto('Valleys', '62');

  await deleteClaim();

  expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
});
