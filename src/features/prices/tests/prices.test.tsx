import { screen, userEvent } from '@testing-library/react-native';

import { listRequestBodies, mockApi, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderApp, typeInto } from '../../../../test/renderApp';
import type { PriceList } from '../../../shared/api';

const PRICE_PATH = '/prices/drip_edge';

function buildPriceList(savedDripEdgePrice: string | null): PriceList {
  return {
    prices: [
      {
        key: 'drip_edge',
        name: { en: 'Drip edge', es: 'Borde de goteo' },
        unit: 'LF',
        default_price: '3.50',
        saved_price: savedDripEdgePrice,
      },
      {
        key: 'permit',
        name: { en: 'Building permit', es: 'Permiso de construcción' },
        unit: 'EA',
        default_price: '250.00',
        saved_price: null,
      },
    ],
  };
}

async function renderPrices(savedDripEdgePrice: string | null = null) {
  stubResponse('GET', '/prices', buildPriceList(savedDripEdgePrice));
  await renderApp();
  await userEvent.press(await screen.findByLabelText('Settings'));
  await pressButton(/My prices/);
}

test('a saved price replaces the default in the list', async () => {
  stubResponse('PUT', PRICE_PATH, buildPriceList('4.10'));
  await renderPrices();
  await pressButton(/Drip edge/);

  await typeInto('Your price per linear foot', '4,1');
  await pressButton('Save');

  expect(await screen.findByText('$4.10')).toBeOnTheScreen();
  expect(listRequestBodies('PUT', PRICE_PATH)).toEqual([{ unit_price: '4.1' }]);
});

test('clearing a price restores the default', async () => {
  stubResponse('DELETE', PRICE_PATH, buildPriceList(null));
  await renderPrices('4.10');
  await pressButton(/Drip edge/);

  await pressButton('Use the default, $3.50');

  expect(await screen.findByText('$3.50')).toBeOnTheScreen();
});

test('a failed save keeps the typed price', async () => {
  mockApi.onPut(PRICE_PATH).networkError();
  await renderPrices();
  await pressButton(/Drip edge/);
  await typeInto('Your price per linear foot', '4.10');

  await pressButton('Save');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your price per linear foot')).toHaveDisplayValue('4.10');
});

test('search matches either language without accents', async () => {
  await renderPrices();

  await typeInto('Search prices', 'Construccion');

  expect(screen.getByText('Building permit')).toBeOnTheScreen();
  expect(screen.queryByText('Drip edge')).toBeNull();
});
