import { screen, waitFor } from '@testing-library/react-native';

import { PDF_PATH, renderSendTab, stubSendAndPdf } from './support';
import { buildUser } from '../../../../test/builders/user';
import { listRequestBodies, stubNoResponse, stubResponse } from '../../../../test/mockApi';
import { pressButton, typeInto } from '../../../../test/renderApp';

beforeEach(stubSendAndPdf);

test('the PDF card shows the name, pages, language and size', async () => {
  await renderSendTab();

  expect(await screen.findByText('3 pages · English · 1.4 MB')).toBeOnTheScreen();
  expect(screen.getByText('Supplement 43-K812.pdf')).toBeOnTheScreen();
});

test('the full-screen preview shares the PDF', async () => {
  const { sharing } = await renderSendTab();
  await pressButton('Preview PDF');

  await pressButton('Share PDF');

  expect(sharing.shareFile.mock.calls).toMatchObject([[{ name: 'Supplement 43-K812.pdf' }]]);
});

test('returning to the tab does not download the PDF again', async () => {
  await renderSendTab();
  await screen.findByText(/^3 pages/);
  await pressButton('Preview PDF');

  await pressButton('Back');

  await screen.findByText(/^3 pages/);
  expect(listRequestBodies('GET', PDF_PATH)).toHaveLength(1);
});

test('the PDF is downloaded again after the company details change', async () => {
  stubResponse('PATCH', '/account', buildUser({ company_name: 'Summit Roofing' }));
  await renderSendTab({ is_company_missing: true });
  await screen.findByText(/^3 pages/);
  await pressButton('Add company details');

  await typeInto('Company name', 'Summit Roofing');
  await pressButton('Save');

  await waitFor(() => expect(listRequestBodies('GET', PDF_PATH)).toHaveLength(2));
});

test('a download in progress restarts after the company details change', async () => {
  stubResponse('PATCH', '/account', buildUser({ company_name: 'Summit Roofing' }));
  stubNoResponse('GET', PDF_PATH);
  await renderSendTab({ is_company_missing: true });
  await pressButton('Add company details');

  await typeInto('Company name', 'Summit Roofing');
  await pressButton('Save');

  await waitFor(() => expect(listRequestBodies('GET', PDF_PATH)).toHaveLength(2));
});
