import { act, screen, waitFor } from '@testing-library/react-native';

import { buildOpenedClaim } from '../../../../test/builders/claim';
import { buildPhotoRequirement } from '../../../../test/builders/photos';
import { createFakeServices } from '../../../../test/fakes/services';
import { listRequestBodies, mockApi, stubError, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderApp, renderClaimTab } from '../../../../test/renderApp';
import type { PhotoRequirement, PhotoRequirementList } from '../../../shared/api';
import { PermissionDeniedError } from '../../../shared/services';

const CLAIM = buildOpenedClaim();
const PHOTOS_PATH = `/claims/${CLAIM.id}/photos`;
const VALLEY_PATH = `${PHOTOS_PATH}/valley`;
const PHOTO = { uri: 'file:///IMG_0142.jpg', name: 'IMG_0142.jpg', type: 'image/jpeg' };
const NEEDED_VALLEY = buildPhotoRequirement();
const DONE_VALLEY = buildPhotoRequirement({ done: true, file_id: 'photo-1' });

function stubRequirements(requirements: PhotoRequirement[]) {
  stubResponse<PhotoRequirementList>('GET', PHOTOS_PATH, { requirements });
}

function stubUpload() {
  stubResponse('POST', '/files', { id: 'upload-1' });
  stubResponse('PUT', VALLEY_PATH, undefined);
}

function renderPhotos(requirements: PhotoRequirement[]) {
  stubRequirements(requirements);
  const services = createFakeServices();
  services.filePicker.takePhoto.mockResolvedValue([PHOTO]);
  return renderClaimTab(CLAIM, 'Photos', services);
}

async function takePhotoOffline() {
  const services = await renderPhotos([NEEDED_VALLEY]);
  mockApi.onPost('/files').networkError();
  await act(() => services.setOnline(false));
  await pressButton(/^Take photo/);
  await screen.findByText(/Saved on this phone/);
  return services;
}

async function takeRefusedPhoto() {
  stubError('PUT', VALLEY_PATH, 415, { code: 'image_unreadable', message: 'Take it again.' });
  await renderPhotos([NEEDED_VALLEY]);
  await pressButton(/^Take photo/);
  await screen.findByRole('alert');
}

function expectAttachment() {
  return waitFor(() =>
    expect(listRequestBodies('PUT', VALLEY_PATH)).toEqual([{ file_id: 'upload-1' }]),
  );
}

beforeEach(stubUpload);

test('a needed shot shows its instruction and the amount that it supports', async () => {
  await renderPhotos([NEEDED_VALLEY]);

  expect(await screen.findByText('Run the tape the full length.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Supports $156.20')).toBeOnTheScreen();
});

test('a counter without shots says that none is needed', async () => {
  await renderPhotos([]);

  expect(await screen.findByText('No photos needed')).toBeOnTheScreen();
});

test('a taken photo completes its shot', async () => {
  await renderPhotos([NEEDED_VALLEY]);
  await screen.findByText('0 of 1 photo');
  stubRequirements([DONE_VALLEY]);

  await pressButton(/^Take photo/);

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 photo')).toBeOnTheScreen();
});

test('an uploaded photo is deleted from the phone', async () => {
  const { filePicker, fileSystem } = await renderPhotos([NEEDED_VALLEY]);
  filePicker.pickPhotos.mockResolvedValue([PHOTO]);

  await pressButton(/^Attach/);

  await waitFor(() => expect(fileSystem.deleteFile).toHaveBeenCalledWith(PHOTO));
});

test('a done shot can be retaken', async () => {
  await renderPhotos([DONE_VALLEY]);
  await pressButton(/Valley with tape measure/);

  await pressButton(/^Retake/);

  await expectAttachment();
});

test('a removed photo is needed again', async () => {
  stubResponse('DELETE', VALLEY_PATH, undefined);
  await renderPhotos([DONE_VALLEY]);
  await pressButton(/Valley with tape measure/);
  await pressButton('Remove photo');
  stubRequirements([NEEDED_VALLEY]);

  await pressButton('Yes, remove');

  expect(await screen.findByText('0 of 1 photo')).toBeOnTheScreen();
});

test('a denied camera falls back to the file picker', async () => {
  const { filePicker } = await renderPhotos([NEEDED_VALLEY]);
  filePicker.takePhoto.mockRejectedValue(new PermissionDeniedError('camera'));
  filePicker.pickFiles.mockResolvedValue([PHOTO]);
  await pressButton(/^Take photo/);
  await screen.findByText('Eavemark can’t use the camera');

  await pressButton('Choose from files');

  await expectAttachment();
});

test('a refused photo shows the cause', async () => {
  await takeRefusedPhoto();

  expect(screen.getByText('Take it again.')).toBeOnTheScreen();
});

test('a refused photo does not count as taken', async () => {
  await takeRefusedPhoto();

  expect(screen.getByText('0 of 1 photo')).toBeOnTheScreen();
});

test('a photo taken offline shows that it needs a connection', async () => {
  await takePhotoOffline();

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a photo taken offline uploads when the connection returns', async () => {
  const services = await takePhotoOffline();
  stubUpload();

  await act(() => services.setOnline(true));

  await expectAttachment();
});

test('a photo taken offline uploads after a restart', async () => {
  const services = await takePhotoOffline();
  await screen.unmount();
  stubUpload();

  await renderApp(services);

  await expectAttachment();
});
