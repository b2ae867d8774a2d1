import { screen, waitFor } from '@testing-library/react-native';

import { buildClaim } from '../../../../test/builders/claim';
import {
  buildDocument,
  buildEstimateReview,
  buildReconciliation,
  DOCUMENTS_PATH,
  stubDocuments,
} from '../../../../test/builders/document';
import { listRequestBodies, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderClaimTab, typeInto } from '../../../../test/renderApp';

const PATH = `${DOCUMENTS_PATH}/document-1`;
const DOUBTFUL_DOCUMENT = buildDocument({
  reconciliation: buildReconciliation({ status: 'in_doubt' }),
});

async function renderReview(review = buildEstimateReview(DOUBTFUL_DOCUMENT)) {
  stubDocuments([review.document]);
  stubResponse('GET', `${PATH}/estimate`, review);
  await renderClaimTab(buildClaim(), 'Documents');
  await pressButton(/Estimate.pdf/);
  await pressButton('See the lines we read');
}

async function waitUntilSheetCloses() {
  await waitFor(() => expect(screen.queryByLabelText('Close')).toBeNull());
}

test('the lines and the summary are shown', async () => {
  await renderReview();

  expect(await screen.findByText('40 LF × $7.10')).toBeOnTheScreen();
  expect(screen.getByText('May 14, 2024')).toBeOnTheScreen();
  expect(screen.getByText('$2,500.00')).toBeOnTheScreen();
});

test('an unverified line names its page', async () => {
  await renderReview(buildEstimateReview(DOUBTFUL_DOCUMENT, { is_unverified: true }));

  expect(await screen.findByText('Check this line · Page 2')).toBeOnTheScreen();
});

test('a corrected quantity is saved', async () => {
  stubResponse('PUT', `${PATH}/lines/line-6`, undefined);
  await renderReview();
  await pressButton(/Valley metal/);

  await typeInto('Quantity', '1,040.5');
  await pressButton('Save');

  await waitUntilSheetCloses();
  expect(listRequestBodies('PUT', `${PATH}/lines/line-6`)).toMatchObject([
    { description: 'Valley metal', quantity: '1040.5' },
  ]);
});

test('a line is added to its section', async () => {
  stubResponse('POST', `${PATH}/lines`, undefined);
  await renderReview();
  await pressButton('Add line: Roof');

  await typeInto('Description', 'Drip edge');
  await typeInto('Quantity', '246');
  await typeInto('Unit', 'LF');
  await pressButton('Save');

  await waitUntilSheetCloses();
  expect(listRequestBodies('POST', `${PATH}/lines`)).toMatchObject([
    { section: ['Roof'], description: 'Drip edge', total: null },
  ]);
});

test('a line is deleted after confirmation', async () => {
  stubResponse('DELETE', `${PATH}/lines/line-6`, undefined);
  await renderReview();
  await pressButton(/Valley metal/);
  await pressButton('Delete line');

  await pressButton('Yes, delete');

  await waitUntilSheetCloses();
  expect(listRequestBodies('DELETE', `${PATH}/lines/line-6`)).toHaveLength(1);
});

test('confirming the lines ends the doubt', async () => {
  stubResponse('POST', `${PATH}/confirm`, undefined);
  await renderReview();
  await pressButton('Confirm lines');
  const reconciliation = buildReconciliation({ status: 'confirmed' });
  stubResponse('GET', `${PATH}/estimate`, buildEstimateReview(buildDocument({ reconciliation })));

  await pressButton('Yes, they match');

  expect(await screen.findByText(/You confirmed 31 lines/)).toBeOnTheScreen();
});

test('lines that a sent counter rests on are read-only', async () => {
  await renderReview(buildEstimateReview(buildDocument({ is_frozen: true })));

  expect(await screen.findByRole('button', { name: /Valley metal/ })).toBeDisabled();
  expect(screen.queryByText('Add line')).toBeNull();
});
