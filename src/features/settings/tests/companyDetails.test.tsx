import { screen, waitFor } from '@testing-library/react-native';

import { renderSettings } from './renderSettings';
import { buildUser } from '../../../../test/builders/user';
import { listRequestBodies, mockApi, stubResponse } from '../../../../test/mockApi';
import { pressButton, typeInto } from '../../../../test/renderApp';
import type { StoredFile } from '../../../shared/api';
import { PermissionDeniedError } from '../../../shared/services';

async function renderCompanyDetails() {
  const services = await renderSettings();
  await pressButton(/Ridgeline Roofing/);
  services.filePicker.pickPhotos.mockResolvedValue([
    { uri: 'file:///logo.png', name: 'logo.png', type: 'image/png' },
  ]);
  return services;
}

beforeEach(() => {
  const file: StoredFile = { id: 'file-1', file_type: 'png', name: 'logo.png', size_bytes: 900 };
  stubResponse('POST', '/files', file);
  stubResponse('PUT', '/account/logo', buildUser({ logo_file_id: 'logo-1' }));
});

test('saving sends the details and goes back', async () => {
  stubResponse('PATCH', '/account', buildUser({ company_name: 'Summit Roofing' }));
  await renderCompanyDetails();
  await typeInto('Company name', ' Summit Roofing ');
  await typeInto('License number', '03-1187');

  await pressButton('Save');

  await screen.findByRole('button', { name: /Summit Roofing/ });
  expect(listRequestBodies('PATCH', '/account')).toEqual([
    { company_name: 'Summit Roofing', company_phone: '(555) 010-0177', license_number: '03-1187' },
  ]);
});

test('the company name is required', async () => {
  await renderCompanyDetails();
  await typeInto('Company name', ' ');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
});

test('a failed save keeps the typed text', async () => {
  mockApi.onPatch('/account').networkError();
  await renderCompanyDetails();
  await typeInto('Company name', 'Summit Roofing');

  await pressButton('Save');

  await screen.findByText('Needs connection');
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Summit Roofing');
});

test('going back with unsaved text asks first', async () => {
  await renderCompanyDetails();
  await typeInto('Company name', 'Summit Roofing');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('a picked photo becomes the logo', async () => {
  await renderCompanyDetails();

  await pressButton('Photos');

  await screen.findByRole('img', { name: 'Company logo' });
  expect(listRequestBodies('PUT', '/account/logo')).toEqual([{ file_id: 'file-1' }]);
});

test('changing the logo keeps the typed text', async () => {
  await renderCompanyDetails();
  await typeInto('Company name', 'Summit Roofing');

  await pressButton('Photos');

  await screen.findByRole('img', { name: 'Company logo' });
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Summit Roofing');
});

test('Remove logo deletes it', async () => {
  stubResponse('GET', '/account', buildUser({ logo_file_id: 'logo-1' }));
  stubResponse('DELETE', '/account/logo', buildUser());
  await renderCompanyDetails();

  await pressButton('Remove logo');

  await waitFor(() => expect(screen.queryByRole('img', { name: 'Company logo' })).toBeNull());
});

test('denied photo access offers the file picker', async () => {
  const { filePicker } = await renderCompanyDetails();
  filePicker.pickPhotos.mockRejectedValue(new PermissionDeniedError('photos'));
  await pressButton('Photos');

  await pressButton('Choose from files');

  expect(filePicker.pickFiles).toHaveBeenCalledWith({ allowsPdf: false, allowsMultiple: false });
});
