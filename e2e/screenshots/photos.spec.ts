import { t } from 'i18next';

import { createLargeClaim } from './support/claims';
import { test } from './support/fixtures';
import { createRoofPhoto } from './support/photos';
import { chooseFiles } from '../support/documents';

const REQUIRED_PHOTO_COUNT = 4;

test.beforeEach(({ api }) => createLargeClaim(api));

test('photos without data', async ({ app }) => {
  await app.captureQueryStates('photos', '**/photos', () => app.loadClaim('Photos'));
});

test('taking photos', async ({ app, page }) => {
  const photo = await createRoofPhoto(page);
  await app.loadClaim('Photos');
  await app.captureState('photos', t('photos:progressHint'));
  for (let takenCount = 1; takenCount <= REQUIRED_PHOTO_COUNT; takenCount++) {
    await chooseFiles(page, t('photos:takePhoto'), photo);
    await page
      .getByText(t('photos:progress', { takenCount, count: REQUIRED_PHOTO_COUNT }))
      .waitFor();
    await page.getByText(t('photos:uploading')).waitFor({ state: 'hidden' });
  }
  await app.captureState('photos-complete', t('photos:progressHint'));
  await app.pressButton(t('photos:done'));
  await app.captureState('photos-viewer', t('photos:retake'));
  await app.pressButton(t('photos:remove.action'));
  await app.captureState('photos-remove', t('photos:remove.title'));
});

test('photos that have not uploaded', async ({ app, page, context }) => {
  const photo = await createRoofPhoto(page);
  await app.loadClaim('Photos');
  await chooseFiles(page, t('photos:takePhoto'), { ...photo, buffer: Buffer.from('Not a PNG') });
  await app.captureState('photos-refused', t('photos:refused'));
  await page.route('**/api/files', () => {});
  await chooseFiles(page, t('photos:takePhoto'), photo);
  await app.captureState('photos-uploading', t('photos:uploading'));
  await context.setOffline(true);
  await app.captureState('photos-offline', t('needsConnection'));
});

test('denied permissions', async ({ app }) => {
  await app.loadClaim('Photos');
  await app.denyPermissions();
  await app.pressButton(t('photos:takePhoto'));
  await app.captureState('photos-camera-denied', t('permission.camera'));
  await app.pressButton(t('photos:attach'));
  await app.captureState('photos-library-denied', t('permission.photos'));
});
