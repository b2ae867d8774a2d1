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

const DOCUMENT_PATH = `${DOCUMENTS_PATH}/document-1`;
const UNRECONCILED_DOCUMENT = buildDocument({
  reconciliation: buildReconciliation({ status: 'in_doubt' }),
});

async function renderReview(review = buildEstimateReview(UNRECONCILED_DOCUMENT)) {
  stubDocuments([review.document]);
  stubResponse('GET', `${DOCUMENT_PATH}/estimate`, review);
  await renderClaimTab(buildClaim(), 'Documents');
  await pressButton(/Estimate.pdf/);
  await pressButton('See the lines we read');
}

async function waitUntilSheetCloses() {
  await waitFor(() => expect(screen.queryByLabelText('Close')).toBeNull());
}

test('a line shows its quantity and unit price', async () => {
  await renderReview();

  expect(await screen.findByText('40 LF × $7.10')).toBeOnTheScreen();
});

test('the summary shows the printed values', async () => {
  await renderReview();

  expect(await screen.findByText('May 14, 2024')).toBeOnTheScreen();
  expect(screen.getByText('$2,500.00')).toBeOnTheScreen();
});

test('an unverified line names its page', async () => {
  await renderReview(buildEstimateReview(UNRECONCILED_DOCUMENT, { is_unverified: true }));

  expect(await screen.findByText('Check this line · Page 2')).toBeOnTheScreen();
});

test('a corrected quantity is saved', async () => {
  stubResponse('PUT', `${DOCUMENT_PATH}/lines/line-6`, undefined);
  await renderReview();
  await pressButton(/Valley metal/);

  await typeInto('Quantity', '1,040.5');
  await pressButton('Save');

  await waitUntilSheetCloses();
  expect(listRequestBodies('PUT', `${DOCUMENT_PATH}/lines/line-6`)).toMatchObject([
    { description: 'Valley metal', quantity: '1040.5' },
  ]);
});

test('a line is added to its section', async () => {
  stubResponse('POST', `${DOCUMENT_PATH}/lines`, undefined);
  await renderReview();
  await pressButton('Add line: Roof');

  await typeInto('Description', 'Drip edge');
  await typeInto('Quantity', '246');
  await typeInto('Unit', 'LF');
  await pressButton('Save');

  await waitUntilSheetCloses();
  expect(listRequestBodies('POST', `${DOCUMENT_PATH}/lines`)).toMatchObject([
    { section: ['Roof'], description: 'Drip edge', total: null },
  ]);
});

test('a line is deleted after confirmation', async () => {
  stubResponse('DELETE', `${DOCUMENT_PATH}/lines/line-6`, undefined);
  await renderReview();
  await pressButton(/Valley metal/);
  await pressButton('Delete line');

  await pressButton('Yes, delete');

  await waitUntilSheetCloses();
  expect(listRequestBodies('DELETE', `${DOCUMENT_PATH}/lines/line-6`)).toHaveLength(1);
});

test('confirming the lines marks the estimate as confirmed', async () => {
  stubResponse('POST', `${DOCUMENT_PATH}/confirm`, undefined);
  await renderReview();
  await pressButton('Confirm lines');
  const reconciliation = buildReconciliation({ status: 'confirmed' });
  stubResponse(
    'GET',
    `${DOCUMENT_PATH}/estimate`,
    buildEstimateReview(buildDocument({ reconciliation })),
  );

  await pressButton('Yes, they match');

  expect(await screen.findByText(/You confirmed 31 lines/)).toBeOnTheScreen();
});

test('the lines of a frozen estimate are read-only', async () => {
  await renderReview(buildEstimateReview(buildDocument({ is_frozen: true })));

  expect(await screen.findByRole('button', { name: /Valley metal/ })).toBeDisabled();
  expect(screen.queryByText('Add line')).toBeNull();
});
