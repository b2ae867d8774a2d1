import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOpenedClaim } from '../../../../test/builders/claim';
import { buildCounter, buildCounterLine } from '../../../../test/builders/counter';
import { buildPhotoRequirement } from '../../../../test/builders/photos';
import {
  listRequestBodies,
  mockApi,
  stubError,
  stubNoResponse,
  stubResponse,
} from '../../../../test/mockApi';
import { pressButton, renderClaimTab, typeInto } from '../../../../test/renderApp';
import type { Counter, CounterLine } from '../../../shared/api';

const CLAIM = buildOpenedClaim();
const COUNTER_PATH = `/claims/${CLAIM.id}/counter`;
const LINES_PATH = `${COUNTER_PATH}/lines`;
const LINE_PATH = `${LINES_PATH}/line-1`;
const MANUAL_LINE: Partial<CounterLine> = { rule: null, finding_key: null, price_key: null };

function renderCounter(line?: Partial<CounterLine>) {
  stubResponse('GET', COUNTER_PATH, buildCounter({ lines: [buildCounterLine(line)] }));
  return renderClaimTab(CLAIM, 'Counter');
}

async function renderEditor(line?: Partial<CounterLine>) {
  await renderCounter(line);
  await pressButton('Edit Drip edge');
}

/** Stubs a write, and the refetch that follows it. */
function stubWrite(method: 'POST' | 'PATCH' | 'DELETE', path: string, result?: Partial<Counter>) {
  stubResponse(method, path, buildCounter(result));
  stubResponse('GET', COUNTER_PATH, buildCounter(result));
}

async function pressSwitch(name: string) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

async function saveLine(method: 'POST' | 'PATCH', path: string) {
  stubWrite(method, path);
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Description')).toBeNull());
  return listRequestBodies(method, path)[0];
}

test('a toggle switches before the server responds', async () => {
  stubNoResponse('PATCH', LINE_PATH);
  await renderCounter();

  await pressSwitch('Include Drip edge');

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('excluding a line shows the total that the server returns', async () => {
  await renderCounter();
  await screen.findByText('1 of 1 line included');
  stubWrite('PATCH', LINE_PATH, { included_count: 0, recoverable_total: '0.00' });

  await pressSwitch('Include Drip edge');

  expect(await screen.findByText('$0.00')).toBeOnTheScreen();
  expect(listRequestBodies('PATCH', LINE_PATH)).toEqual([{ included: false }]);
});

test('a toggle reverts when its write fails', async () => {
  mockApi.onPatch(LINE_PATH).networkError();
  await renderCounter();

  await pressSwitch('Include Drip edge');

  await screen.findByText('Needs connection');
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('the counter is read-only without a connection', async () => {
  const services = await renderCounter();
  await screen.findByRole('switch');

  await act(() => services.setOnline(false));

  expect(screen.getByText('The estimate lists no drip edge.')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.getByRole('button', { name: 'Add line' })).toBeDisabled();
});

test.each([
  { done: false, expectedTab: 'Photos' },
  { done: true, expectedTab: 'Send' },
])(
  'Next leads to $expectedTab when the only shot has done=$done',
  async ({ done, expectedTab }) => {
    stubResponse('GET', `/claims/${CLAIM.id}/photos`, {
      requirements: [buildPhotoRequirement({ done })],
    });
    await renderCounter();

    await pressButton(`Next: ${expectedTab.toLowerCase()}`);

    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
  },
);

test('a line that was created excluded gives the reason', async () => {
  await renderCounter({ included: false, exclusion_reason: 'counted_in_waste' });

  expect(await screen.findByText(/counts this in the shingle waste/)).toBeOnTheScreen();
});

test('an edited line that the analysis no longer finds has a warning', async () => {
  await renderCounter({ included: false, review_reason: 'no_longer_found' });

  expect(await screen.findByText(/doesn’t call for this line/)).toBeOnTheScreen();
});

test('a changed price can be saved for other claims', async () => {
  await renderEditor();

  await typeInto('Unit price', '$4,10');
  await pressSwitch('Save this price');

  expect(await saveLine('PATCH', LINE_PATH)).toEqual({
    unit_price: '4.10',
    save_price: true,
    description: {},
    justification: {},
  });
});

test('a price without a key is not offered for saving', async () => {
  await renderEditor({ price_key: null });

  await typeInto('Unit price', '4.10');

  expect(screen.queryByText('Save this price')).toBeNull();
});

test('one save carries the justification of both languages', async () => {
  await renderEditor();

  await typeInto('Justification', 'The eaves have none.');
  await userEvent.press(screen.getByRole('radio', { name: 'Español' }));
  await typeInto('Justification', 'Los aleros no tienen.');

  expect(await saveLine('PATCH', LINE_PATH)).toMatchObject({
    justification: { en: 'The eaves have none.', es: 'Los aleros no tienen.' },
  });
});

test('refused wording is shown with the typed text still in place', async () => {
  stubError('PATCH', LINE_PATH, 400, {
    code: 'forbidden_line_wording',
    message: 'Remove “demand”.',
  });
  await renderEditor();
  await typeInto('Justification', 'We demand it.');

  await pressButton('Save');

  expect(await screen.findByText('Remove “demand”.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Justification')).toHaveDisplayValue('We demand it.');
});

test('a changed quantity announces an update of the generated justification', async () => {
  await renderEditor();

  await typeInto('Quantity to add', '260');

  expect(screen.getByText(/^We’ll update the justification/)).toBeOnTheScreen();
});

test('a changed quantity asks to check an edited justification', async () => {
  await renderEditor({ edited_languages: ['en'] });

  await typeInto('Quantity to add', '260');

  expect(screen.getByText(/^Make sure the justification matches/)).toBeOnTheScreen();
});

test('a quantity of 0 is refused beside its field', async () => {
  await renderEditor();
  await typeInto('Quantity to add', '0');

  await pressButton('Save');

  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
});

test('a manual line is added in the current language', async () => {
  await renderCounter();
  await pressButton('Add line');

  await typeInto('Description', 'Fascia');
  await typeInto('Quantity to add', '24');
  await userEvent.press(screen.getByRole('radio', { name: 'Linear ft' }));
  await typeInto('Unit price', '8');
  await typeInto('Justification', 'The fascia is split.');

  expect(await saveLine('POST', LINES_PATH)).toMatchObject({
    description: { en: 'Fascia', es: '' },
    quantity: '24',
    unit: 'LF',
    unit_price: '8',
  });
});

test('a reset line shows its generated values again', async () => {
  await renderEditor({ is_edited: true, unit_price: '9.00' });
  stubWrite('POST', `${LINE_PATH}/reset`);

  await pressButton('Reset to original');
  await pressButton('Reset');

  expect(await screen.findByText('RFG DRIP · 246 LF × $3.50')).toBeOnTheScreen();
});

test('deleting the only line shows the empty state', async () => {
  await renderEditor(MANUAL_LINE);
  stubWrite('DELETE', LINE_PATH, { lines: [] });

  await pressButton('Delete line');
  await pressButton('Delete');

  expect(await screen.findByText('No lines yet')).toBeOnTheScreen();
});
