import { screen, userEvent } from '@testing-library/react-native';

import {
  CLAIM,
  PROFILE_PATH,
  renderQuestions,
  REQUIRED_ANSWERS,
  SAVE_LABEL,
  saveAnswers,
} from './support';
import { listRequestBodies, mockApi, stubError } from '../../../../test/mockApi';
import { pressButton, renderClaimTab, typeInto } from '../../../../test/renderApp';

async function saveValleysOffline() {
  const services = await renderQuestions({ answers: REQUIRED_ANSWERS });
  mockApi.onPatch(PROFILE_PATH).networkError();
  await typeInto('Valleys', '62');
  await saveAnswers();
  await screen.findByText('Needs connection');
  return services;
}

test('saving sends only the changed answers, as plain numbers', async () => {
  await renderQuestions({ answers: REQUIRED_ANSWERS });

  await typeInto('Squares', '28,4');
  await typeInto('Gutters', ' 1,250 ');

  expect(await saveAnswers()).toEqual({ gutters_lf: '1250' });
});

test('saving leads to the findings', async () => {
  await renderQuestions({ answers: REQUIRED_ANSWERS });

  await saveAnswers();

  expect(await screen.findByText('$3,047.80')).toBeOnTheScreen();
});

test('a missing required answer is named and nothing is sent', async () => {
  await renderQuestions();

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('Set the pitch.')).toBeOnTheScreen();
  expect(listRequestBodies('PATCH', PROFILE_PATH)).toEqual([]);
});

test('an error expands the collapsed group of its field', async () => {
  await renderQuestions({ answers: { ...REQUIRED_ANSWERS, steep_squares: '20' } });
  await typeInto('Squares', '15');

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('This can’t be more than the roof’s squares.')).toBeOnTheScreen();
});

test('selecting an extra item reveals its question', async () => {
  await renderQuestions({ answers: REQUIRED_ANSWERS });
  await pressButton(/Also on this roof/);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Chimneys' }));
  await pressButton('Increase Chimneys');

  expect(await saveAnswers()).toEqual({ chimney_count: 2 });
});

test('leaving with an unsaved answer asks first', async () => {
  await renderQuestions();
  await typeInto('Valleys', '62');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('leaving after a save does not ask', async () => {
  await renderQuestions({ answers: REQUIRED_ANSWERS });
  await typeInto('Valleys', '62');
  await saveAnswers();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'New claim' })).toBeOnTheScreen();
});

test('a refused save shows the cause and keeps the answer', async () => {
  await renderQuestions({ answers: REQUIRED_ANSWERS });
  stubError('PATCH', PROFILE_PATH, 400, { code: 'roof_answer_invalid', message: 'Valleys: no.' });
  await typeInto('Valleys', '62');

  await saveAnswers();

  expect(await screen.findByText('Valleys: no.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Valleys')).toHaveDisplayValue('62');
});

test('a queued answer is shown after a restart', async () => {
  const services = await saveValleysOffline();

  await screen.unmount();
  await renderClaimTab(CLAIM, 'Roof', services);

  expect(await screen.findByLabelText('Valleys')).toHaveDisplayValue('62');
});

test('a second save includes the answers that are still queued', async () => {
  await saveValleysOffline();
  await userEvent.press(screen.getByRole('tab', { name: /^Roof/ }));

  await typeInto('Gutters', '80');

  expect(await saveAnswers()).toEqual({ valley_lf: '62', gutters_lf: '80' });
});
