import { screen, waitFor } from '@testing-library/react-native';

import { buildClaim, buildOpenedClaim, stubClaims } from '../../../../test/builders/claim';
import { buildCounter, buildFindings } from '../../../../test/builders/counter';
import { listRequestBodies, mockApi, stubError, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderClaimTab } from '../../../../test/renderApp';
import type { Findings, SavedRoofProfile } from '../../../shared/api';

const CLAIM = buildOpenedClaim({ status: 'analyzed', opened_at: null });
const CLAIM_PATH = `/claims/${CLAIM.id}`;
const OPEN_PATH = `${CLAIM_PATH}/open`;
const OPEN_LABEL = 'Open claim (1 credit)';

function stubFindings(overrides?: Partial<Findings>) {
  stubResponse('GET', `${CLAIM_PATH}/findings`, buildFindings(overrides));
}

function renderFindings(overrides?: Partial<Findings>, claim = CLAIM) {
  stubFindings(overrides);
  return renderClaimTab(claim, 'Findings');
}

test('the total is compared with what the carrier allowed', async () => {
  await renderFindings();

  expect(await screen.findByText('$3,047.80')).toBeOnTheScreen();
  expect(screen.getByText('Carrier allowed $14,862.10')).toBeOnTheScreen();
  expect(screen.getByText('+21%')).toBeOnTheScreen();
});

test('missing roof answers lead to the questions', async () => {
  await renderFindings({ blocker: 'roof_profile_missing' }, buildClaim());

  await pressButton('Answer the roof questions');

  expect(await screen.findByText('Prior roof covering')).toBeOnTheScreen();
});

test('the findings and the status update once a pending estimate has been read', async () => {
  await renderFindings({ blocker: 'estimate_pending' }, buildClaim());
  await screen.findByText('Reading the estimate');

  stubFindings();
  stubClaims([CLAIM]);

  expect(await screen.findByText('Drip edge')).toBeOnTheScreen();
  expect(await screen.findByText('Analyzed')).toBeOnTheScreen();
});

test('unconfirmed lines replace the Open button with their review', async () => {
  await renderFindings({ blocker: 'lines_unconfirmed' });

  expect(await screen.findByRole('button', { name: 'Check the lines' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: OPEN_LABEL })).toBeNull();
});

test('checking the lines leads to the estimate review', async () => {
  await renderFindings({ blocker: 'lines_unconfirmed' });

  await pressButton('Check the lines');

  expect(await screen.findByRole('heading', { name: 'What we read' })).toBeOnTheScreen();
});

test('opening the claim shows its counter', async () => {
  await renderFindings();
  stubResponse('POST', OPEN_PATH, buildOpenedClaim());
  stubResponse('GET', `${CLAIM_PATH}/counter`, buildCounter());
  stubClaims([buildOpenedClaim()]);

  await pressButton(OPEN_LABEL);

  expect(await screen.findByText('The estimate lists no drip edge.')).toBeOnTheScreen();
});

test('a claim without findings is opened only after a warning', async () => {
  await renderFindings({ finding_count: 0, categories: [], recoverable_total: '0.00' });
  await pressButton(OPEN_LABEL);
  expect(listRequestBodies('POST', OPEN_PATH)).toHaveLength(0);

  await pressButton('Open anyway (1 credit)');

  await waitFor(() => expect(listRequestBodies('POST', OPEN_PATH)).toHaveLength(1));
});

test('a 402 leads to the credit packs', async () => {
  stubError('POST', OPEN_PATH, 402, { code: 'no_credits', message: 'You need 1 credit.' });
  await renderFindings();

  await pressButton(OPEN_LABEL);

  expect(await screen.findByRole('heading', { name: 'Credits' })).toBeOnTheScreen();
});

test('the claim is not opened while its roof answers cannot be sent', async () => {
  stubFindings();
  stubResponse<SavedRoofProfile>('GET', `${CLAIM_PATH}/roof-profile`, {
    answers: { prior_covering: 'tile', pitch_rise: 4, stories: 1, squares: '9', drip_edge_lf: '0' },
    prefilled_fields: [],
  });
  mockApi.onPatch(`${CLAIM_PATH}/roof-profile`).networkError();
  await renderClaimTab(CLAIM, 'Roof');
  await pressButton('Save and find what’s missing');

  await pressButton(OPEN_LABEL);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(listRequestBodies('POST', OPEN_PATH)).toHaveLength(0);
});

test('an opened claim offers its counter instead of another spend', async () => {
  await renderFindings({}, buildOpenedClaim());

  expect(await screen.findByRole('button', { name: 'Review the counter' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: OPEN_LABEL })).toBeNull();
});
