import { screen, waitFor } from '@testing-library/react-native';

import { buildClaim } from '../../../../test/builders/claim';
import { buildDocument, DOCUMENTS_PATH, stubDocuments } from '../../../../test/builders/document';
import { listRequestBodies, mockApi, stubError, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderClaimTab } from '../../../../test/renderApp';
import { PermissionDeniedError } from '../../../shared/services';

const PDF = { uri: 'file:///Estimate.pdf', name: 'Estimate.pdf', type: 'application/pdf' };
const PHOTOS = ['a.jpg', 'b.jpg'].map(name => ({
  uri: `file:///${name}`,
  name,
  type: 'image/jpeg',
}));

async function renderAddSheet() {
  stubDocuments([]);
  stubResponse('POST', DOCUMENTS_PATH, buildDocument({ parse_status: 'pending' }));
  const services = await renderClaimTab(buildClaim(), 'Documents');
  services.filePicker.pickFiles.mockResolvedValue([PDF]);
  services.filePicker.pickPhotos.mockResolvedValue(PHOTOS);
  await pressButton(/From files or the camera roll/);
  return services;
}

function stubFileIds(...fileIds: string[]) {
  fileIds.forEach(id => mockApi.onPost('/files').replyOnce(201, { id }));
}

async function expectOneDocument(fileIds: string[]) {
  await waitFor(() =>
    expect(listRequestBodies('POST', DOCUMENTS_PATH)).toEqual([{ file_ids: fileIds }]),
  );
  await screen.findByText('Add the insurer’s estimate');
}

test('a picked PDF is uploaded at once', async () => {
  stubFileIds('file-1');
  await renderAddSheet();

  await pressButton(/Choose a file/);

  await expectOneDocument(['file-1']);
});

test('a duplicate upload shows a toast', async () => {
  stubFileIds('file-1');
  await renderAddSheet();
  stubResponse('POST', DOCUMENTS_PATH, buildDocument());

  await pressButton(/Choose a file/);

  expect(await screen.findByText('This claim already has that document')).toBeOnTheScreen();
});

test('several camera shots become one document', async () => {
  stubFileIds('file-1', 'file-2');
  const { filePicker } = await renderAddSheet();
  PHOTOS.forEach(photo => filePicker.takePhoto.mockResolvedValueOnce([photo]));

  await pressButton(/Take photos/);
  await pressButton('Take the next page');
  await pressButton('Upload 2 pages');

  await expectOneDocument(['file-1', 'file-2']);
});

test('reordered pages are uploaded in their new order', async () => {
  stubFileIds('file-1', 'file-2');
  const { fileSystem } = await renderAddSheet();
  const createPart = jest.spyOn(fileSystem, 'createFormDataPart');
  await pressButton(/Camera roll/);

  await pressButton('Move page 2 up');
  await pressButton('Upload 2 pages');

  await expectOneDocument(['file-1', 'file-2']);
  expect(createPart.mock.calls).toEqual([[PHOTOS[1]], [PHOTOS[0]]]);
});

test('a retry resumes at the page that lost its connection', async () => {
  stubFileIds('file-1');
  mockApi.onPost('/files').networkErrorOnce();
  stubFileIds('file-2');
  await renderAddSheet();
  await pressButton(/Camera roll/);
  await pressButton('Upload 2 pages');
  await screen.findByText('Needs connection');

  await pressButton('Retry');

  await expectOneDocument(['file-1', 'file-2']);
});

test('a failed upload persists after leaving the claim', async () => {
  mockApi.onPost('/files').networkError();
  await renderAddSheet();
  await pressButton(/Choose a file/);
  await screen.findByText('Needs connection');

  await pressButton('Back');
  await pressButton(/4821 Pecan Hollow Dr/);

  expect(await screen.findByText('Estimate.pdf')).toBeOnTheScreen();
});

test('a refused file shows the failure with the server’s cause', async () => {
  stubError('POST', '/files', 415, { code: 'file_empty', message: 'The file is empty.' });
  await renderAddSheet();

  await pressButton(/Choose a file/);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /We couldn't read this estimate.*The file is empty/,
  );
});

test('a denied camera falls back to the file picker', async () => {
  stubFileIds('file-1');
  const { filePicker } = await renderAddSheet();
  filePicker.takePhoto.mockRejectedValue(new PermissionDeniedError('camera'));

  await pressButton(/Take photos/);
  await pressButton('Choose from files');

  await expectOneDocument(['file-1']);
});
