import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { PREFILL_PATH, renderQuestions, REQUIRED_ANSWERS, saveAnswers } from './support';
import { buildPrefill } from '../../../../test/builders/roofProfile';
import { listRequestBodies, mockApi, stubResponse } from '../../../../test/mockApi';
import { pressButton, typeInto } from '../../../../test/renderApp';
import type { Prefill } from '../../../shared/api';

function stubPrefill(prefill: Prefill) {
  stubResponse('POST', PREFILL_PATH, prefill);
}

async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('the first save includes the prefilled answers', async () => {
  stubPrefill(buildPrefill(REQUIRED_ANSWERS));
  await renderQuestions();
  await screen.findByDisplayValue('28.40');

  expect(await saveAnswers()).toEqual(REQUIRED_ANSWERS);
});

test('editing a prefilled answer removes its source', async () => {
  stubPrefill(buildPrefill({ squares: '28.40' }));
  await renderQuestions();
  await screen.findByText('from estimate');

  await typeInto('Squares', '31');

  expect(screen.queryByText('from estimate')).toBeNull();
});

test('a late prefill fills only the answers that were not typed', async () => {
  const services = await renderQuestions();
  await typeInto('Squares', '31');
  stubPrefill(buildPrefill({ squares: '28.40', valley_lf: '40' }));

  await act(() => services.setOnline(false));
  await act(() => services.setOnline(true));

  expect(await screen.findByDisplayValue('40')).toBeOnTheScreen();
  expect(screen.getByLabelText('Squares')).toHaveDisplayValue('31');
});

test('clearing a prefilled answer saves null', async () => {
  stubPrefill(buildPrefill({ valley_lf: '40' }));
  await renderQuestions({ answers: REQUIRED_ANSWERS });
  await screen.findByDisplayValue('40');

  await userEvent.clear(screen.getByLabelText('Valleys'));

  expect(await saveAnswers()).toEqual({ valley_lf: null });
});

test('a prefill does not restore a cleared answer', async () => {
  stubPrefill(buildPrefill({ valley_lf: '40', gutters_lf: '64' }));

  await renderQuestions({ answers: { valley_lf: null } });

  await screen.findByDisplayValue('64');
  expect(screen.getByLabelText('Valleys')).toHaveDisplayValue('');
});

test('answers that are prefilled after a save show a notice', async () => {
  stubPrefill(buildPrefill({ eave_lf: '142' }, 'report'));

  await renderQuestions({ answers: REQUIRED_ANSWERS });

  expect(await screen.findByText(/Save to use them/)).toBeOnTheScreen();
});

test('a report replaces a saved answer only on request', async () => {
  stubPrefill(buildPrefill({ squares: '31.20' }, 'report'));
  await renderQuestions({ answers: REQUIRED_ANSWERS, prefilled_fields: ['squares'] });

  await pressButton('Use 31.2 from the report');

  expect(await saveAnswers()).toEqual({ squares: '31.20' });
});

test('typing squares without a connection keeps the prefilled answers', async () => {
  stubPrefill(buildPrefill(REQUIRED_ANSWERS));
  await renderQuestions();
  await screen.findByDisplayValue('28.40');
  mockApi.onPost(PREFILL_PATH).networkError();

  await typeInto('Squares', '31');
  await waitFor(() =>
    expect(listRequestBodies('POST', PREFILL_PATH).at(-1)).toMatchObject({ squares: '31' }),
  );

  expect(await saveAnswers()).toEqual({ ...REQUIRED_ANSWERS, squares: '31' });
});

test('selecting another roof replaces the prefilled answers and keeps the typed ones', async () => {
  const roofs = [
    { section: ['Dwelling'], name: 'Dwelling', squares: '28.40' },
    { section: ['Garage'], name: 'Garage', squares: '6.10' },
  ];
  stubPrefill({ ...buildPrefill({ squares: '28.40', vents: 4 }), roofs });
  await renderQuestions({
    answers: { ...REQUIRED_ANSWERS, vents: 4 },
    prefilled_fields: ['squares', 'vents'],
  });
  await screen.findByText('Which roof?');
  stubPrefill({ ...buildPrefill({ squares: '6.10', pitch_rise: 10 }), roofs });

  await selectOption('Garage · 6.1 SQ');

  const changes = await saveAnswers();
  expect(changes).toMatchObject({ roof_section: ['Garage'], squares: '6.10', vents: null });
  expect(changes).not.toHaveProperty('pitch_rise');
});

test('a reason for replacing a repaired roof prefills the whole roof', async () => {
  stubPrefill({ ...buildPrefill({ squares: '4.00' }), is_repair: true });
  await renderQuestions();
  await screen.findByDisplayValue('4.00');
  stubPrefill({ ...buildPrefill({ squares: '27.63' }), is_repair: true });

  await selectOption('Yes: repair test failed');

  expect(await screen.findByDisplayValue('27.63')).toBeOnTheScreen();
});
