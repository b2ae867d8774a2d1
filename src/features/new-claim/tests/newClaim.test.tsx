import { screen } from '@testing-library/react-native';

import { buildClaim } from '../../../../test/builders/claim';
import { listRequestBodies, mockApi, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderApp, typeInto } from '../../../../test/renderApp';
import type { AddressSuggestion, SatelliteImage } from '../../../shared/api';

const CLAIM = buildClaim();
const SUGGESTION: AddressSuggestion = {
  address: CLAIM.address,
  lat: 33.07,
  lng: -96.78,
  is_exact: true,
};

beforeEach(() => {
  stubResponse('GET', '/address/suggest', [SUGGESTION]);
  stubResponse<SatelliteImage>('GET', '/address/satellite', {
    url: 'https://maps.example',
    map_size: 400,
  });
  stubResponse('POST', '/claims', CLAIM);
  stubResponse('GET', `/claims/${CLAIM.id}`, CLAIM);
});

async function typeAddress(address: string) {
  await renderApp();
  await pressButton('New claim');
  await typeInto('Property address', address);
}

async function saveClaim(buttonLabel: string) {
  await pressButton('Continue');
  await pressButton(buttonLabel);
  await screen.findByRole('tab', { name: 'Documents' });
  return listRequestBodies('POST', '/claims')[0];
}

test('confirming the satellite view saves the coordinates as confirmed', async () => {
  await typeAddress('4821 Pec');
  await pressButton(/4821 Pecan Hollow Dr/);

  const body = await saveClaim('This is the property');

  expect(body).toMatchObject({ lat: 33.07, lng: -96.78, property_confirmed: true });
});

test('a failed lookup still allows a typed address, unconfirmed', async () => {
  mockApi.onGet('/address/suggest').networkError();
  await typeAddress('12 Elm St');
  await screen.findByText('Address search isn’t available');

  const body = await saveClaim('Save claim');

  expect(body).toMatchObject({ address: '12 Elm St', property_confirmed: false });
});

test('a failed satellite image leaves the property unconfirmed', async () => {
  mockApi.onGet('/address/satellite').networkError();
  await typeAddress('4821 Pec');
  await pressButton(/4821 Pecan Hollow Dr/);

  const body = await saveClaim('Save claim');

  expect(body).toMatchObject({ property_confirmed: false });
});

test('the center of a ZIP code is not saved as the location', async () => {
  stubResponse('GET', '/address/suggest', [{ ...SUGGESTION, is_exact: false }]);
  await typeAddress('4821 Pec');
  await pressButton(/4821 Pecan Hollow Dr/);

  expect(await saveClaim('Save claim')).not.toHaveProperty('lat');
});

test('going back with a typed address asks first', async () => {
  await typeAddress('4821 Pec');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
